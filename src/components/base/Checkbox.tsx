import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isLabelHidden?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  isLabelHidden = false,
  value,
  onChange,
  disabled,
}: CheckboxProps): React.JSX.Element {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isLabelHidden && styles.centered]}
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={value ? colors.primary : colors.muted}
      />
      {!isLabelHidden && (
        <AppText variant="value" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
