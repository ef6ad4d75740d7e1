import type { TimestampTrigger } from '@triplicate/form-engine';
import { relabelInput } from '../../../utils/templateEdits/fieldEdits';
import { SelectField, SwitchRow, TextField } from '../../base';
import { useBuilderContext } from '../BuilderContext';
import { TIMESTAMP_TRIGGER_LABELS } from '../describeField';
import { FormulaSettings, NumberSettings } from './NumberSettings';
import { OptionSettings } from './OptionSettings';
import { TableSettings } from './TableSettings';
import { TextSettings } from './TextSettings';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const MAX_LABEL_LENGTH = 500;

const TRIGGER_OPTIONS = Object.entries(TIMESTAMP_TRIGGER_LABELS).map(([value, label]) => ({
  value: value as TimestampTrigger,
  label,
}));

function TypeSettings({ input, path }: InputSettingsProps): React.ReactNode {
  const { setProperties } = useInputEditor(path);
  switch (input.type) {
    case 'text':
      return 'layout' in input && <TextSettings input={input} path={path} />;
    case 'number':
      return <NumberSettings input={input} path={path} />;
    case 'calculated':
      return <FormulaSettings input={input} path={path} />;
    case 'option':
      return <OptionSettings input={input} path={path} />;
    case 'table':
      return <TableSettings input={input} path={path} />;
    case 'timestamp':
      return (
        <SelectField
          label="Record the time"
          options={TRIGGER_OPTIONS}
          value={input.timestampTrigger ?? 'tap'}
          onChange={timestampTrigger => setProperties({ timestampTrigger })}
        />
      );
    case 'signature':
      return (
        <SwitchRow
          label="Signing locks the form"
          description="Fields marked with a lock can then no longer be changed."
          value={input.locksForm !== false}
          onChange={locksForm => setProperties({ locksForm })}
        />
      );
    default:
      return null;
  }
}

/** The label and the type's own settings, for a field or a table column. */
export function InputSettings({ input, path }: InputSettingsProps): React.JSX.Element {
  const { store } = useBuilderContext();

  function changeLabel(label: string): void {
    // The id can change with each keystroke, so the path is read from the store, not from props.
    const { draft, savedDefinition, selection, editDraft } = store.getState();
    const currentPath = selection?.kind === 'field' ? selection : path;
    const result = relabelInput(draft.definition, currentPath, label, savedDefinition);
    editDraft(
      { definition: result.definition },
      { mergeKey: 'label', selection: { ...result.path, kind: 'field' } },
    );
  }

  return (
    <>
      <TextField
        label="Label"
        maxLength={MAX_LABEL_LENGTH}
        value={input.label}
        onChangeText={changeLabel}
      />
      <TypeSettings input={input} path={path} />
    </>
  );
}
