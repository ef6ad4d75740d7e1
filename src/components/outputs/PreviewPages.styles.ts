import { Platform, StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';

export const codeFont = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 13,
  lineHeight: 19,
};

export const styles = StyleSheet.create({
  pages: { gap: spacing.md },
  outdated: { opacity: 0.55 },
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.surface, boxShadow: shadows.sheet },
  image: { width: '100%', height: '100%', borderRadius: radii.sheet },
  placeholder: {
    aspectRatio: 210 / 297,
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 120,
  },
  textSheet: { padding: spacing.lg },
  code: codeFont,
  caption: { textAlign: 'center' },
});
