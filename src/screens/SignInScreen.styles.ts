import { StyleSheet } from 'react-native';
import { colors, spacing } from '../config/theme';

export const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
    marginTop: -spacing.xs,
  },
  server: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  serverButton: { marginRight: -spacing.xs },
  serverName: { flex: 1 },
});
