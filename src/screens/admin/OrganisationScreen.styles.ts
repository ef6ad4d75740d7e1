import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  rowField: { flexGrow: 1, flexBasis: 260 },
  logoRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  logoFrame: {
    width: 168,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
  },
  emptyLogoFrame: { borderStyle: 'dashed', backgroundColor: colors.surfaceMuted },
  logo: { width: '100%', height: '100%' },
  logoControls: { flexGrow: 1, flexBasis: 260, gap: spacing.sm },
});
