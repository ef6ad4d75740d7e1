import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sidePane: { maxWidth: 500, borderRightWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: { flexGrow: 1, flexBasis: 180 },
});
