import { formatISO } from 'date-fns';
import { usePlatform } from '../../hooks/usePlatform';
import { IconButton, type IconName } from '../base';
import { InputFrame } from './InputFrame';
import type { FormInput } from './useFormInput';
import { getDisplayText, ValueText } from './ValueText';

export function ClearButton({ input }: { input: FormInput }): React.ReactNode {
  return (
    input.value !== null && (
      <IconButton
        icon="close"
        label={`Clear ${input.label}`}
        color="muted"
        onPress={() => input.commitValue(null)}
      />
    )
  );
}

interface TapInputProps {
  input: FormInput;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** An input whose whole box is a button that sets the value. */
export function TapInput({ input, placeholder, icon, onPress }: TapInputProps): React.JSX.Element {
  // An option is cleared in its picker.
  const canClear = input.value !== null && !input.isRequired && input.definition.type !== 'option';
  return (
    <InputFrame
      input={input}
      control={{ 'aria-label': `${input.label}: ${getDisplayText(input, placeholder)}`, onPress }}
      accessory={canClear && <ClearButton input={input} />}
      showsMissing
    >
      <ValueText input={input} placeholder={placeholder} icon={canClear ? undefined : icon} />
    </InputFrame>
  );
}

export function useDateEntry(input: FormInput): () => Promise<void> {
  const { datePicker } = usePlatform();
  return async () => {
    input.endTyping();
    const date = await datePicker.pickDate({
      title: input.definition.label,
      initialDate: input.text ? (input.value as string) : null,
    });
    if (date !== null) {
      input.commitValue(date);
    }
  };
}

export function DateInput({ input }: { input: FormInput }): React.JSX.Element {
  const pickDate = useDateEntry(input);
  return <TapInput input={input} placeholder="Choose" icon="event" onPress={pickDate} />;
}

/** A recorded time must be cleared before it is set again, so a stray tap cannot replace it. */
export function TimestampInput({ input }: { input: FormInput }): React.JSX.Element {
  if (input.value !== null) {
    return (
      <InputFrame input={input} accessory={<ClearButton input={input} />}>
        <ValueText input={input} placeholder="" />
      </InputFrame>
    );
  }
  return (
    <TapInput
      input={input}
      placeholder="Record the time"
      icon="schedule"
      onPress={() => input.commitValue(formatISO(new Date()))}
    />
  );
}
