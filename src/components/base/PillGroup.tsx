import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Option } from './OptionPicker';
import { Pill } from './Pill';

interface PillGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
  shape?: 'pill' | 'box';
}

/** One choice out of a few: filters, tabs, or with `shape="box"` a short option list. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  shape,
}: PillGroupProps<Value>): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          shape={shape}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
