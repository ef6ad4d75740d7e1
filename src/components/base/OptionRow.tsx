import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an Avatar. */
  leading?: React.ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One row of a picker or menu. */
export function OptionRow({
  label,
  description,
  icon,
  leading,
  role = 'button',
  isSelected = false,
  isDestructive = false,
  disabled,
  onPress,
}: OptionRowProps): React.JSX.Element {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {role === 'checkbox' && <Icon name={isSelected ? 'check-box' : 'check-box-outline-blank'} />}
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? colors.danger : colors.primary} />}
      <View style={styles.text}>
        <AppText variant="value" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {role === 'radio' && isSelected && <Icon name="check" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.tint },
  text: { flex: 1 },
});
