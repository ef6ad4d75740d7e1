import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  accountText: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row' },
});
