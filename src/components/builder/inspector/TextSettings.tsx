import { LIMITS, type Field } from '@triplicate/form-engine';
import type { InputChanges } from '../../../utils/templateEdits/fieldEdits';
import { SelectField, TextField, type Option } from '../../base';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

type TextKind = 'line' | 'paragraph' | 'email' | 'phone' | 'note';

const KIND_OPTIONS: Option<TextKind>[] = [
  { value: 'line', label: 'One line', icon: 'short-text' },
  { value: 'paragraph', label: 'Several lines', icon: 'notes' },
  { value: 'email', label: 'Email address', icon: 'alternate-email' },
  { value: 'phone', label: 'Phone number', icon: 'phone' },
  {
    value: 'note',
    label: 'Note',
    description: 'Text to read, with nothing to fill in',
    icon: 'info-outline',
  },
];

function getTextKind({ staticText, textFormat = 'plain', multiline }: Field): TextKind {
  if (typeof staticText === 'string') {
    return 'note';
  }
  if (textFormat !== 'plain') {
    return textFormat;
  }
  return multiline ? 'paragraph' : 'line';
}

function getKindProperties(kind: TextKind, field: Field): InputChanges {
  const properties: InputChanges = {
    multiline: kind === 'paragraph',
    textFormat: kind === 'email' || kind === 'phone' ? kind : 'plain',
    staticText: null,
  };
  const staticText = field.staticText || 'Write your note here.';
  return kind === 'note'
    ? { ...properties, staticText, required: false, requiredIf: null, defaultValue: null }
    : properties;
}

export function TextSettings({ input, path }: InputSettingsProps<Field>): React.JSX.Element {
  const { setProperties, typeProperties } = useInputEditor(path);
  const kind = getTextKind(input);
  return (
    <>
      <SelectField
        label="Kind of text"
        options={KIND_OPTIONS}
        value={kind}
        onChange={newKind => setProperties(getKindProperties(newKind, input))}
      />
      {kind === 'note' && (
        <TextField
          label="Note"
          multiline
          maxLength={LIMITS.textLength}
          value={input.staticText ?? ''}
          hint={input.staticText ? undefined : 'Without a note, this is a box to fill in.'}
          onChangeText={staticText => typeProperties({ staticText })}
        />
      )}
    </>
  );
}
