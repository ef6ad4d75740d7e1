import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** `box` has the corners of an input, for a choice inside a form. */
  shape?: 'pill' | 'box';
  /** A lighter selected state, for a filter that stands under a row of tabs. */
  isSubtle?: boolean;
  disabled?: boolean;
}

export function Pill({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  shape = 'pill',
  isSubtle = false,
  disabled,
}: PillProps): React.JSX.Element {
  const selectedColor = isSubtle ? 'primary' : 'onPrimary';
  const color = isSelected ? selectedColor : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.pill,
        shape === 'box' && styles.box,
        isSelected && (isSubtle ? styles.subtleSelected : styles.selected),
      ]}
    >
      {icon && <Icon name={icon} size={18} color={colors[color]} />}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  box: { borderRadius: radii.input, borderColor: colors.inputBorder },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  subtleSelected: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1, fontWeight: '600' },
});
