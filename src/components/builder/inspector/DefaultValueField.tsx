import { hasValue } from '@triplicate/form-engine';
import { MultiSelectField, SelectField, SwitchRow } from '../../base';
import { ConstantField } from '../../conditions/ConstantField';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const LABEL = 'Starting value';

/** Edits what a new form or row starts with, for the types that can have a default. */
export function DefaultValueField({ input, path }: InputSettingsProps): React.ReactNode {
  const { setProperties, typeProperties } = useInputEditor(path);
  const { type, defaultValue } = input;
  const text = typeof defaultValue === 'string' ? defaultValue : '';
  const options = (input.options ?? []).map(({ value, label }) => ({ value, label }));

  if (type === 'checkbox' || type === 'date') {
    const valueIfOn = type === 'date' ? 'today' : true;
    return (
      <SwitchRow
        label={type === 'date' ? 'Start with today’s date' : 'Start ticked'}
        value={defaultValue === valueIfOn}
        onChange={isOn => setProperties({ defaultValue: isOn ? valueIfOn : null })}
      />
    );
  }
  if (type === 'option' && !input.lookup) {
    return 'multiple' in input && input.multiple ? (
      <MultiSelectField
        label={LABEL}
        placeholder="None"
        options={options}
        values={Array.isArray(defaultValue) ? defaultValue : []}
        onChange={values => setProperties({ defaultValue: values })}
      />
    ) : (
      <SelectField
        label={LABEL}
        options={[{ value: '', label: 'None' }, ...options]}
        value={text}
        onChange={value => setProperties({ defaultValue: value || null })}
      />
    );
  }
  return (
    (type === 'number' || (type === 'text' && hasValue(input))) && (
      <ConstantField
        label={LABEL}
        subject={{ type, input }}
        value={text}
        onChange={value => typeProperties({ defaultValue: value || null })}
      />
    )
  );
}
