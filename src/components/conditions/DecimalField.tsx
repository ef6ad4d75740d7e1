import { parseNumberInput } from '@triplicate/form-engine';
import { useState } from 'react';
import { Platform } from 'react-native';
import { decimalSeparator } from '../../utils/decimalSeparator';
import { TextField, type TextFieldProps } from '../base';

interface DecimalFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** A decimal string, or empty. */
  value: string;
  /** Called with an empty string while the text is blank or not a number. */
  onChange: (value: string) => void;
}

// The decimal keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function DecimalField({
  value,
  onChange,
  error,
  ...fieldProps
}: DecimalFieldProps): React.JSX.Element {
  const [entry, setEntry] = useState({ text: '', value: '', isMalformed: false });
  // The typed text is shown for as long as it stands for `value`.
  const isEntryCurrent =
    entry.value === '' || value === '' ? entry.value === value : +entry.value === +value;

  function changeText(text: string): void {
    const number = parseNumberInput(text, decimalSeparator) ?? '';
    const newValue = typeof number === 'string' ? number : '';
    setEntry({ text, value: newValue, isMalformed: typeof number !== 'string' });
    onChange(newValue);
  }

  return (
    <TextField
      keyboardType={KEYBOARD_TYPE}
      value={isEntryCurrent ? entry.text : value.replace('.', decimalSeparator)}
      onChangeText={changeText}
      error={
        isEntryCurrent && entry.isMalformed
          ? `Enter a number such as 1250${decimalSeparator}5.`
          : error
      }
      {...fieldProps}
    />
  );
}
