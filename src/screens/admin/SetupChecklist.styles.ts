import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  nextStep: { backgroundColor: colors.tint },
});
