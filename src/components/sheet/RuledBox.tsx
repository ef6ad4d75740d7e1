import { StyleSheet, Text, View, type ViewProps } from 'react-native';
import { colors, spacing, tones } from '../../config/theme';
import { AppText, Icon } from '../base';

export type BoxAppearance = 'plain' | 'muted' | 'error' | 'warning';

export interface RuledBoxProps extends ViewProps {
  appearance?: BoxAppearance;
  isFocused?: boolean;
  ref?: React.Ref<View>;
}

/** One box of the paper grid. Its row draws the rules around it. */
export function RuledBox({
  appearance = 'plain',
  isFocused = false,
  style,
  children,
  ...viewProps
}: RuledBoxProps): React.JSX.Element {
  return (
    <View style={[styles.box, backgroundStyles[appearance], style]} {...viewProps}>
      {children}
      {appearance === 'error' && <View style={styles.errorMarker} />}
      {isFocused && <View style={styles.focusRing} />}
    </View>
  );
}

interface BoxLabelProps {
  label: string;
  isRequired?: boolean;
  hasError?: boolean;
  isLocked?: boolean;
}

export function BoxLabel({
  label,
  isRequired,
  hasError,
  isLocked,
}: BoxLabelProps): React.JSX.Element {
  const labelText = (
    <AppText variant="label" color={hasError ? 'danger' : 'muted'} style={styles.label}>
      {label}
      {isRequired && <RequiredMark />}
    </AppText>
  );
  return isLocked ? (
    <View style={styles.labelRow}>
      {labelText}
      <Icon name="lock" size={14} color={colors.muted} />
    </View>
  ) : (
    labelText
  );
}

export function RequiredMark(): React.JSX.Element {
  return (
    <Text aria-label=", required" style={styles.requiredMark}>
      {'\u00a0*'}
    </Text>
  );
}

const backgroundStyles = StyleSheet.create({
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  error: { backgroundColor: colors.dangerSurface },
  warning: { backgroundColor: tones.warning.background },
});

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 56, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  errorMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.dangerMarker,
  },
  focusRing: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.focus,
    pointerEvents: 'none',
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  requiredMark: { color: colors.danger },
});
