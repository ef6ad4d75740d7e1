import { describeCondition, hasValue, isLockable, type Field } from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { setPageRect } from '../../../utils/paperEdits';
import {
  changeFieldType,
  deleteInput,
  duplicateField,
  setFieldLocked,
} from '../../../utils/templateEdits/fieldEdits';
import { findUsages } from '../../../utils/templateEdits/references';
import { findSectionOfField, getInputName } from '../../../utils/templateEdits/selection';
import { SelectField, SwitchRow, TextField } from '../../base';
import { ConditionEditor } from '../../conditions';
import { PageRectControls } from '../../paper/PageRectControls';
import { useBuilder } from '../BuilderContext';
import { FIELD_TYPES } from '../paletteItems';
import { ItemActions } from './controls';
import { DefaultValueField } from './DefaultValueField';
import { Disclosure } from './Disclosure';
import { InputSettings } from './InputSettings';
import { InspectorFrame } from './InspectorFrame';
import { PositionControls } from './PositionControls';
import { useInputEditor } from './useInputEditor';

const MAX_HELP_TEXT_LENGTH = 1000;
const TYPE_OPTIONS = FIELD_TYPES.map(type => ({ value: type, ...FIELD_TYPE_APPEARANCES[type] }));

function LockSwitch({ field }: { field: Field }): React.JSX.Element {
  const { template, editDefinition } = useBuilder(state => state);
  const isListed = template.definition.signLockedFieldIds.includes(field.id);
  const isImplied = !isListed && template.lockedFieldIds.has(field.id);
  return (
    <SwitchRow
      label="Lock after the customer signs"
      description={
        isImplied ? 'Locked because a locked field or a signature depends on it.' : undefined
      }
      value={isListed || isImplied}
      disabled={isImplied}
      onChange={isLocked =>
        editDefinition(definition => setFieldLocked(definition, field.id, isLocked))
      }
    />
  );
}

export function FieldInspector({ field }: { field: Field }): React.JSX.Element {
  const { template, editDraft, editDefinition } = useBuilder(state => state);
  const path = { fieldId: field.id };
  const { setProperties, typeProperties } = useInputEditor(path);
  const { label: typeLabel, icon } = FIELD_TYPE_APPEARANCES[field.type];
  const name = getInputName(field);
  const page = findSectionOfField(template.definition, field.id)?.page;
  const canBeRequired = hasValue(field) && field.type !== 'calculated';

  function addCopy(): void {
    const { definition, fieldId } = duplicateField(template.definition, field);
    editDraft({ definition }, { selection: { kind: 'field', fieldId } });
  }

  return (
    <InspectorFrame
      icon={icon}
      title={name}
      subtitle={hasValue(field) ? `${typeLabel} field` : 'Note'}
      actions={
        <ItemActions
          name={name}
          onDuplicate={addCopy}
          getUsages={() => findUsages(template.definition, [path])}
          onDelete={() =>
            editDefinition(definition => deleteInput(definition, path), { selection: null })
          }
        />
      }
    >
      <InputSettings input={field} path={path} />
      {canBeRequired && (
        <SwitchRow
          label="Required"
          value={field.required ?? false}
          onChange={required => setProperties({ required, requiredIf: null })}
        />
      )}
      {isLockable(field) && <LockSwitch field={field} />}
      {canBeRequired && !field.required && (
        <Disclosure
          title="Required only if"
          summary={field.requiredIf ? describeCondition(template, field.requiredIf) : undefined}
          isInitiallyOpen={Boolean(field.requiredIf)}
        >
          <ConditionEditor
            template={template}
            value={field.requiredIf}
            emptyText="It can always be left empty."
            isInputExcluded={candidate => candidate.input === field}
            onChange={requiredIf => typeProperties({ requiredIf })}
          />
        </Disclosure>
      )}
      <Disclosure title="Position and size">
        {page && field.pageRect ? (
          <PageRectControls
            rect={field.pageRect}
            page={page}
            onChange={rect => editDefinition(definition => setPageRect(definition, field.id, rect))}
          />
        ) : (
          <PositionControls field={field} />
        )}
      </Disclosure>
      <Disclosure title="More settings" summary="Help text, starting value, type">
        <TextField
          label="Help text"
          hint="Shown under the label while the form is filled in."
          maxLength={MAX_HELP_TEXT_LENGTH}
          value={field.helpText ?? ''}
          onChangeText={text => typeProperties({ helpText: text || null })}
        />
        <DefaultValueField input={field} path={path} />
        <SelectField
          label="Type"
          options={TYPE_OPTIONS.filter(({ value }) => !page || value !== 'table')}
          value={field.type}
          onChange={type =>
            type !== field.type &&
            editDefinition(definition => changeFieldType(definition, field.id, type))
          }
        />
      </Disclosure>
    </InspectorFrame>
  );
}
