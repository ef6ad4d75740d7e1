import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  accountText: { flex: 1, gap: spacing.xs },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  heading: { flexGrow: 1 },
});
