import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { codeFont } from './PreviewPages.styles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
  rowItem: { flexGrow: 1, flexBasis: 130 },
  group: {
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  inlineButton: { alignSelf: 'flex-start' },
  layoutInput: { ...codeFont, minHeight: 260 },
});
