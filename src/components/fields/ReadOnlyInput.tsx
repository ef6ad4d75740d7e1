import type { TimestampTrigger } from '@triplicate/form-engine';
import type { TouchableProps } from '../base/Touchable';
import { InputFrame } from './InputFrame';
import type { FormInput, InputStatus } from './useFormInput';
import { ValueText } from './ValueText';

const EMPTY_MARK = '–';

const PENDING_TIMESTAMP_TEXTS: Partial<Record<TimestampTrigger, string>> = {
  sign: 'Set on signing',
  submit: 'Set on submit',
};

/** Makes a locked input explain itself when it is tapped. */
export function getLockControl(input: FormInput): TouchableProps | undefined {
  if (input.access !== 'locked') {
    return undefined;
  }
  return {
    'aria-label': `${input.label}: ${input.text || 'empty'}, locked`,
    onPress: () => input.openDialog({ kind: 'locked', fieldId: input.address.fieldId }),
  };
}

function getPlaceholder({ definition, access }: InputStatus): string {
  const trigger = definition.type === 'timestamp' && definition.timestampTrigger;
  return (access === 'editable' && trigger && PENDING_TIMESTAMP_TEXTS[trigger]) || EMPTY_MARK;
}

interface ReadOnlyInputProps {
  input: InputStatus;
  control?: TouchableProps;
}

/** A value that is calculated, set automatically, or in a read-only form. */
export function ReadOnlyInput({ input, control }: ReadOnlyInputProps): React.JSX.Element {
  return (
    <InputFrame input={input} control={control} showsMissing>
      <ValueText input={input} placeholder={getPlaceholder(input)} />
    </InputFrame>
  );
}

export function LockedInput({ input }: { input: FormInput }): React.JSX.Element {
  return <ReadOnlyInput input={input} control={getLockControl(input)} />;
}
