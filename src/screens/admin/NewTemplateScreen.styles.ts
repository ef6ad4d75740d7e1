import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
