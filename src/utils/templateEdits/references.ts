import {
  findNameTokens,
  getFields,
  type Field,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { getInputName, getSectionName, type Input, type InputPath } from './selection';

/** An expression, with the field that holds it and its description for the user. */
interface Rule {
  source: string;
  description: string;
  /** Null for a section's own condition. */
  field: Field | null;
  isRowRule: boolean;
}

function listInputSources(input: Input): [string | null | undefined, string][] {
  const name = `“${getInputName(input)}”`;
  return [
    [input.formula, `The formula of ${name}`],
    ['requiredIf' in input ? input.requiredIf : null, `The rule that makes ${name} required`],
    ...(input.options ?? []).map((option): [string | null | undefined, string] => [
      option.showIf,
      `The option “${option.label}” of ${name}`,
    ]),
  ];
}

function listRules(definition: TemplateDefinition): Rule[] {
  return definition.sections.flatMap(section => {
    const fieldRules = section.fields.flatMap(field =>
      [field, ...(field.columns ?? [])].flatMap(input =>
        listInputSources(input).flatMap(([source, description]) =>
          source ? [{ source, description, field, isRowRule: input !== field }] : [],
        ),
      ),
    );
    const description = `The condition of the section “${getSectionName(section)}”`;
    return section.showIf
      ? [{ source: section.showIf, description, field: null, isRowRule: false }, ...fieldRules]
      : fieldRules;
  });
}

function isReadByRule({ fieldId, columnId }: InputPath, rule: Rule): boolean {
  return findNameTokens(rule.source).some(({ value: name }) => {
    if (rule.isRowRule && rule.field?.columns?.some(column => column.id === name)) {
      return rule.field.id === fieldId && name === columnId;
    }
    return columnId === undefined
      ? name.split('.')[0] === fieldId
      : name === `${fieldId}.${columnId}`;
  });
}

function listSettingUsages(definition: TemplateDefinition, fieldId: string): string[] {
  const { titleFieldId, workOrderFieldId, prefillMap = {}, prefillTemplateId } = definition;
  const mappedIds = prefillTemplateId ? Object.keys(prefillMap) : Object.entries(prefillMap).flat();
  const fillingFields = getFields(definition).filter(field =>
    field.lookup?.fills.some(fill => fill.targetId === fieldId),
  );
  return [
    titleFieldId === fieldId && 'The name of the form in lists',
    workOrderFieldId === fieldId && 'The work order number',
    mappedIds.includes(fieldId) && 'The follow-up form',
    ...fillingFields.map(field => `The lookup list of “${getInputName(field)}”`),
  ].filter(usage => usage !== false);
}

/** Describes what would lose an input if `paths` were deleted together. */
export function findUsages(definition: TemplateDefinition, paths: readonly InputPath[]): string[] {
  const deletedFieldIds = paths.filter(path => !path.columnId).map(path => path.fieldId);
  const ruleUsages = listRules(definition)
    .filter(rule => !rule.field || !deletedFieldIds.includes(rule.field.id))
    .filter(rule => paths.some(path => isReadByRule(path, rule)))
    .map(rule => rule.description);
  const settingUsages = deletedFieldIds.flatMap(id => listSettingUsages(definition, id));
  return [...new Set([...ruleUsages, ...settingUsages])];
}

/** Describes the rules that compare the input at `path` with the option `value`. */
export function findOptionUsages(
  definition: TemplateDefinition,
  path: InputPath,
  value: string,
): string[] {
  const mentionsValue = ({ source }: Rule): boolean =>
    source.split(/["'“”‘’]/).includes(value) || source.split(/[\s=<>(),]/).includes(value);
  return listRules(definition)
    .filter(rule => mentionsValue(rule) && isReadByRule(path, rule))
    .map(rule => rule.description);
}

export function removeLookupTargets<T extends Input>(input: T, ids: ReadonlySet<string>): T {
  const { lookup } = input;
  return lookup?.fills.some(fill => ids.has(fill.targetId))
    ? { ...input, lookup: { ...lookup, fills: lookup.fills.filter(f => !ids.has(f.targetId)) } }
    : input;
}

/** Removes `fieldIds` from the settings. Expressions stay, and show up as problems to correct. */
export function removeReferences(
  definition: TemplateDefinition,
  fieldIds: ReadonlySet<string>,
): TemplateDefinition {
  const keepId = (id: string | null | undefined): string | null =>
    id && !fieldIds.has(id) ? id : null;
  const prefillEntries = Object.entries(definition.prefillMap ?? {}).filter(
    ([sourceId, targetId]) =>
      !fieldIds.has(sourceId) && (definition.prefillTemplateId || !fieldIds.has(targetId)),
  );
  return {
    ...definition,
    sections: definition.sections.map(section =>
      section.fields.some(field => field.lookup)
        ? { ...section, fields: section.fields.map(field => removeLookupTargets(field, fieldIds)) }
        : section,
    ),
    signLockedFieldIds: definition.signLockedFieldIds.filter(id => !fieldIds.has(id)),
    titleFieldId: keepId(definition.titleFieldId),
    workOrderFieldId: keepId(definition.workOrderFieldId),
    prefillMap: Object.fromEntries(prefillEntries),
  };
}
