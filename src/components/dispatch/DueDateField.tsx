import { addDays, format } from 'date-fns';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../config/theme';
import { DateField, PillGroup } from '../base';

interface DueDateFieldProps {
  value: string | null;
  onChange: (dueDate: string | null) => void;
  style?: StyleProp<ViewStyle>;
}

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

export function DueDateField({ value, onChange, style }: DueDateFieldProps): React.JSX.Element {
  const options = SHORTCUTS.map(({ label, dayCount }) => ({
    label,
    value: format(addDays(new Date(), dayCount), 'yyyy-MM-dd'),
  }));
  return (
    <View style={[styles.field, style]}>
      <DateField
        label="Due date"
        placeholder="No due date"
        isClearable
        value={value}
        onChange={onChange}
      />
      <PillGroup label="Due date shortcuts" options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
