import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../base';
import { isEnteredByUser } from '../form/inputs';
import { RuledBox } from '../sheet/RuledBox';
import { CheckboxInput } from './CheckboxInput';
import { LocationInput } from './LocationInput';
import { OptionInput } from './OptionInput';
import { PhotoInput } from './PhotoInput';
import { ReadOnlyInput } from './ReadOnlyInput';
import { SignatureInput } from './SignatureInput';
import { DateInput, TimestampInput } from './TapInputs';
import { TypedInput } from './TypedInput';
import { type FormInputProps, useFormInput } from './useFormInput';

/** The box of one field or table cell. A table's own box is `TableFooter`. */
export const InputBox = memo(function InputBoxBase(props: FormInputProps): React.ReactNode {
  const input = useFormInput(props);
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
  switch (definition.type) {
    case 'checkbox':
      return <CheckboxInput input={input} />;
    case 'photo':
      return <PhotoInput input={input} />;
    case 'signature':
      return <SignatureInput input={input} />;
    case 'gps':
      return <LocationInput input={input} />;
  }
  if (input.access !== 'editable' || !isEnteredByUser(definition)) {
    return <ReadOnlyInput input={input} />;
  }
  switch (definition.type) {
    case 'date':
      return <DateInput input={input} />;
    case 'timestamp':
      return <TimestampInput input={input} />;
    case 'option':
      return <OptionInput input={input} />;
    default:
      return <TypedInput input={input} />;
  }
});

const styles = StyleSheet.create({
  staticBox: { minHeight: 0, justifyContent: 'center', paddingVertical: 10 },
});
