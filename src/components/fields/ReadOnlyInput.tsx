import type { TimestampTrigger } from '@triplicate/form-engine';
import type { TouchableProps } from '../base/Touchable';
import { InputFrame } from './InputFrame';
import type { FormInput } from './useFormInput';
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

function getPlaceholder({ definition, access }: FormInput): string {
  const trigger = definition.type === 'timestamp' && definition.timestampTrigger;
  return (access === 'editable' && trigger && PENDING_TIMESTAMP_TEXTS[trigger]) || EMPTY_MARK;
}

/** A value that is calculated, set automatically, locked, or in a read-only form. */
export function ReadOnlyInput({ input }: { input: FormInput }): React.JSX.Element {
  return (
    <InputFrame input={input} control={getLockControl(input)} showsMissing>
      <ValueText input={input} placeholder={getPlaceholder(input)} />
    </InputFrame>
  );
}
