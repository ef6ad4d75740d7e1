import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  lastSync: { paddingTop: spacing.xs, textAlign: 'center' },
});
