import { canNameForm, isLockable } from '@triplicate/form-engine';
import { View } from 'react-native';
import type { Schemas } from '../../../services/api/apiTypes';
import { formatCount, formatDateTime, joinDetails } from '../../../utils/format';
import { lockAllFields } from '../../../utils/templateEdits/fieldEdits';
import { AppText, Button, MultiSelectField, SelectField, TextField } from '../../base';
import { useBuilder } from '../BuilderContext';
import { Disclosure } from './Disclosure';
import { toFieldOptions } from './fieldOptions';
import { FollowUpSettings } from './FollowUpSettings';
import { InspectorFrame } from './InspectorFrame';

export const MAX_TEMPLATE_NAME_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 1000;

function describeFieldCount(count: number): string {
  return count === 0 ? 'No fields' : formatCount(count, 'field');
}

export function TemplateInspector({ record }: { record: Schemas['Template'] }): React.JSX.Element {
  const { draft, template, editDraft, editDefinition } = useBuilder(state => state);
  const { definition } = draft;
  const mappedCount = Object.keys(definition.prefillMap ?? {}).length;

  const renderFieldSelect = (
    property: 'titleFieldId' | 'workOrderFieldId',
    label: string,
    hint: string,
  ): React.JSX.Element => (
    <SelectField<string | null>
      label={label}
      hint={hint}
      options={[
        { value: null, label: 'None' },
        ...toFieldOptions(template.fields.filter(canNameForm)),
      ]}
      value={definition[property] ?? null}
      onChange={fieldId => editDefinition(current => ({ ...current, [property]: fieldId }))}
    />
  );

  return (
    <InspectorFrame icon="tune" title="Form settings" subtitle="Select a field to change it">
      <TextField
        label="Name"
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        value={draft.name}
        error={draft.name.trim() === '' ? 'Enter a name.' : null}
        onChangeText={name => editDraft({ name }, { mergeKey: 'name' })}
      />
      <TextField
        label="Description"
        placeholder="When to use this form"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={draft.description}
        onChangeText={description => editDraft({ description }, { mergeKey: 'description' })}
      />
      {renderFieldSelect(
        'titleFieldId',
        'Name in lists',
        'Its answer names each form, such as the customer.',
      )}
      {renderFieldSelect(
        'workOrderFieldId',
        'Work order',
        'Used to search for forms and to merge outputs.',
      )}
      <Disclosure
        title="Locked by signing"
        summary={describeFieldCount(template.lockedFieldIds.size)}
      >
        <MultiSelectField
          label="Locked fields"
          hint="The fields that these depend on are locked too."
          placeholder="None"
          options={toFieldOptions(template.fields.filter(isLockable))}
          values={definition.signLockedFieldIds}
          onChange={ids => {
            const signLockedFieldIds = template.fields
              .map(({ id }) => id)
              .filter(id => ids.includes(id));
            editDefinition(current => ({ ...current, signLockedFieldIds }));
          }}
        />
        <Button
          variant="secondary"
          icon="lock"
          label="Lock every field"
          onPress={() => editDefinition(lockAllFields)}
        />
      </Disclosure>
      <Disclosure title="Follow-up form" summary={`${describeFieldCount(mappedCount)} copied`}>
        <FollowUpSettings templateId={record.id} />
      </Disclosure>
      {record.versions.length > 0 && (
        <Disclosure
          title="Published versions"
          summary={formatCount(record.versions.length, 'version')}
        >
          {record.versions.map(({ version, publishedAt, publishedByName }) => (
            <View key={version}>
              <AppText variant="bodyStrong">Version {version}</AppText>
              <AppText color="muted">
                {joinDetails(formatDateTime(publishedAt), publishedByName)}
              </AppText>
            </View>
          ))}
        </Disclosure>
      )}
    </InspectorFrame>
  );
}
