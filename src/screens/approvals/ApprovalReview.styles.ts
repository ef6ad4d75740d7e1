import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  preview: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
