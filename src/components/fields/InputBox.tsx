import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../base';
import { isEnteredByUser } from '../form/inputs';
import { RuledBox } from '../sheet/RuledBox';
import { CheckboxInput } from './CheckboxInput';
import { LocationInput } from './LocationInput';
import { OptionInput } from './OptionInput';
import { PhotoInput } from './PhotoInput';
import { LockedInput, ReadOnlyInput } from './ReadOnlyInput';
import { SignatureInput } from './SignatureInput';
import { DateInput, TimestampInput } from './TapInputs';
import { TypedInput } from './TypedInput';
import {
  type FormInput,
  type FormInputProps,
  type InputStatus,
  useFormInput,
  useInputStatus,
} from './useFormInput';

/** A box that is tapped rather than typed in. All of it renders when its value changes. */
type TapControl = React.ComponentType<{ input: FormInput }>;

function isEditable({ access, definition }: InputStatus): boolean {
  return access === 'editable' && isEnteredByUser(definition);
}

function findTapControl(input: InputStatus): TapControl | null {
  switch (input.definition.type) {
    case 'checkbox':
      return CheckboxInput;
    case 'photo':
      return PhotoInput;
    case 'signature':
      return SignatureInput;
    case 'gps':
      return LocationInput;
  }
  if (!isEditable(input)) {
    return input.access === 'locked' ? LockedInput : null;
  }
  switch (input.definition.type) {
    case 'date':
      return DateInput;
    case 'timestamp':
      return TimestampInput;
    case 'option':
      return OptionInput;
    default:
      return null;
  }
}

interface InputBoxProps extends FormInputProps {
  /** The part of the row's width that the box has. */
  widthFraction?: number;
}

/** The box of one field or table cell. A table's own box is `TableFooter`. */
export const InputBox = memo(function InputBoxBase({
  widthFraction = 1,
  ...props
}: InputBoxProps): React.ReactNode {
  const input = useInputStatus(props);
  if (!input) {
    return null;
  }
  const { definition } = input;
  if ('staticText' in definition && definition.staticText) {
    return (
      <RuledBox style={styles.staticBox}>
        <AppText color="label">{definition.staticText}</AppText>
      </RuledBox>
    );
  }
  const Control = findTapControl(input);
  if (Control) {
    return <TapControlBox status={input} Control={Control} />;
  }
  return isEditable(input) ? (
    <TypedInput input={input} widthFraction={widthFraction} />
  ) : (
    <ReadOnlyInput input={input} />
  );
});

function TapControlBox({
  status,
  Control,
}: {
  status: InputStatus;
  Control: TapControl;
}): React.JSX.Element {
  return <Control input={useFormInput(status)} />;
}

const styles = StyleSheet.create({
  staticBox: { minHeight: 0, justifyContent: 'center', paddingVertical: 10 },
});
