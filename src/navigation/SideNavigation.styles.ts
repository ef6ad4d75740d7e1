import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: 22,
    paddingBottom: spacing.lg,
  },
  productName: { fontSize: 20 },
  text: { flex: 1 },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  activeItem: { backgroundColor: colors.surface },
  label: { flex: 1, fontWeight: '600' },
  activeLabel: { fontWeight: '700' },
  groupTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  spacer: { flex: 1 },
  user: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colors.drawerDivider,
  },
});
