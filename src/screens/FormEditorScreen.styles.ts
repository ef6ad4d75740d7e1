import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  loading: { padding: spacing.lg },
  submitButton: { flexGrow: 3 },
});
