import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { formatDate } from '../../utils/format';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { PickerBox } from './PickerBox';

interface DateFieldProps extends FieldFrameProps {
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  placeholder = 'Choose a date',
  isClearable = true,
  ...frameProps
}: DateFieldProps): React.JSX.Element {
  const { datePicker } = usePlatform();
  const { label } = frameProps;

  async function pickDate(): Promise<void> {
    const date = await datePicker.pickDate({ title: label, initialDate: value });
    if (date !== null) {
      onChange(date);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <PickerBox
          label={label}
          isLabelHidden
          icon="event"
          valueText={value && formatDate(value)}
          placeholder={placeholder}
          onPress={pickDate}
          style={styles.box}
        />
        {isClearable && value !== null && (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            color="muted"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flexGrow: 1, flexShrink: 1 },
});
