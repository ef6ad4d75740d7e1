import { canPrefill, getField, getFields, type Field } from '@triplicate/form-engine';
import { useTemplateVersion } from '../../../hooks/templates/useTemplateQueries';
import { useAccount } from '../../../hooks/useWorkspaceState';
import { AppText, QueryView, SelectField } from '../../base';
import { useBuilder } from '../BuilderContext';
import { toFieldOptions } from './fieldOptions';
import { PairList } from './PairList';

function FollowUpMapping({ targetFields }: { targetFields: readonly Field[] }): React.JSX.Element {
  const { template, editDefinition } = useBuilder(state => state);
  const fieldIds = template.fields.map(field => field.id);
  // The database does not keep the order of the map's keys.
  const entries = Object.entries(template.definition.prefillMap ?? {}).sort(
    ([firstId], [secondId]) => fieldIds.indexOf(firstId) - fieldIds.indexOf(secondId),
  );
  return (
    <PairList
      pairs={entries.map(([source, target]) => ({ source, target }))}
      sources={toFieldOptions(template.fields)}
      getTargets={sourceId => {
        const source = getField(template, sourceId);
        const targets = targetFields.filter(target => source && canPrefill(source, target));
        return toFieldOptions(targets, source?.label);
      }}
      addLabel="Copy a field"
      onChange={pairs => {
        const prefillMap = Object.fromEntries(pairs.map(pair => [pair.source, pair.target]));
        editDefinition(definition => ({ ...definition, prefillMap }));
      }}
    />
  );
}

function OtherTemplateMapping(target: { id: string; version: number }): React.JSX.Element {
  return (
    <QueryView query={useTemplateVersion(target.id, target.version)} isInline>
      {({ definition }) => <FollowUpMapping targetFields={getFields(definition)} />}
    </QueryView>
  );
}

/** Chooses the template of a follow-up form and the answers that it starts with. */
export function FollowUpSettings({ templateId }: { templateId: string }): React.JSX.Element {
  const { template, editDefinition } = useBuilder(state => state);
  const otherTemplates = useAccount().templates.filter(({ id }) => id !== templateId);
  const targetId = template.definition.prefillTemplateId ?? null;
  const target = otherTemplates.find(({ id }) => id === targetId);

  function changeTarget(prefillTemplateId: string | null): void {
    if (prefillTemplateId !== targetId) {
      editDefinition(definition => ({ ...definition, prefillTemplateId, prefillMap: {} }));
    }
  }

  return (
    <>
      <AppText color="muted">
        “Create follow-up” on a submitted form starts a new one with these answers filled in.
      </AppText>
      <SelectField<string | null>
        label="Follow-up template"
        options={[
          { value: null, label: 'This template' },
          ...otherTemplates.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={targetId}
        error={targetId && !target ? 'That template is not published. Choose another.' : null}
        onChange={changeTarget}
      />
      {targetId === null && <FollowUpMapping targetFields={template.fields} />}
      {target && <OtherTemplateMapping id={target.id} version={target.version} />}
    </>
  );
}
