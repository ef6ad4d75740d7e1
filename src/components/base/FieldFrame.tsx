import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: React.PropsWithChildren<FieldFrameProps>): React.JSX.Element {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="label">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

/** The outlined box that text, select and date fields share. */
export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.focus, boxShadow: `0px 0px 0px 1px ${colors.focus}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  readOnly: { backgroundColor: colors.surfaceMuted },
});
