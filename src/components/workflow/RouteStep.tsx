import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText, Icon, Touchable, type Option } from '../base';

interface RouteStepProps {
  title: string;
  isInRow: boolean;
  onPress: () => void;
}

/** One of a route's four boxes. Pressing it edits that part of the route. */
export function RouteStep({
  title,
  isInRow,
  onPress,
  children,
}: React.PropsWithChildren<RouteStepProps>): React.JSX.Element {
  return (
    <Touchable onPress={() => onPress()} style={[styles.step, isInRow && styles.inRow]}>
      <View style={styles.header}>
        <AppText variant="overline" color="label">
          {`${title}:`}
        </AppText>
        <Icon name="edit" size={16} color={colors.muted} />
      </View>
      {children}
    </Touchable>
  );
}

export function StepLine({
  leading,
  label,
}: {
  leading: React.ReactNode;
  label: string;
}): React.JSX.Element {
  return (
    <View style={styles.line}>
      {leading}
      <AppText numberOfLines={2} style={styles.lineText}>
        {label}
      </AppText>
    </View>
  );
}

export function OptionListStep({
  options,
  emptyText,
  ...stepProps
}: RouteStepProps & { options: Option[]; emptyText: string }): React.JSX.Element {
  return (
    <RouteStep {...stepProps}>
      {options.length === 0 && <AppText color="muted">{emptyText}</AppText>}
      {options.map(({ value, label, icon }) => (
        <StepLine key={value} label={label} leading={icon && <Icon name={icon} />} />
      ))}
    </RouteStep>
  );
}

const styles = StyleSheet.create({
  step: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  inRow: { flex: 1, minHeight: 116 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
});
