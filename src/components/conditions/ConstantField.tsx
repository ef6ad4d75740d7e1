import type { ExpressionInput } from '@triplicate/form-engine';
import { DateField, SelectField, TextField } from '../base';
import type { FieldFrameProps } from '../base/FieldFrame';
import { DecimalField } from './DecimalField';

interface ConstantFieldProps extends FieldFrameProps {
  subject: Pick<ExpressionInput, 'type' | 'input'>;
  /** Empty if there is none. */
  value: string;
  onChange: (value: string) => void;
}

/** Edits a value of the kind that `subject` holds. */
export function ConstantField({
  subject: { type, input },
  value,
  onChange,
  ...frameProps
}: ConstantFieldProps): React.JSX.Element {
  if (type === 'number') {
    return <DecimalField {...frameProps} placeholder="Number" value={value} onChange={onChange} />;
  }
  if (type === 'date') {
    return (
      <DateField {...frameProps} value={value || null} onChange={date => onChange(date ?? '')} />
    );
  }
  if (input.type === 'option' && !input.lookup) {
    const options = (input.options ?? []).map(({ value: optionValue, label }) => ({
      value: optionValue,
      label,
    }));
    return <SelectField {...frameProps} options={options} value={value} onChange={onChange} />;
  }
  return <TextField {...frameProps} placeholder="Text" value={value} onChangeText={onChange} />;
}
