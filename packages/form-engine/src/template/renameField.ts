import { findNameTokens } from '../expressionEditing';
import { isValidName, quoteText } from '../expressions/tokenize';
import type { Field, InputDefinition, Section, TemplateDefinition } from '../types';
import { areValuesEqual } from '../values/records';
import { getFields } from './fields';

type NameMapper = (name: string) => string;

function replaceNames(source: string, mapName: NameMapper): string {
  return findNameTokens(source).reduceRight(
    (text, name) => text.slice(0, name.start) + mapName(name.value) + text.slice(name.end),
    source,
  );
}

function rewriteInput<T extends InputDefinition>(
  input: T,
  mapName: NameMapper,
  mapId: NameMapper,
): T {
  const options = input.options?.map(option =>
    option.showIf ? { ...option, showIf: replaceNames(option.showIf, mapName) } : option,
  );
  const lookup = input.lookup && {
    ...input.lookup,
    fills: input.lookup.fills.map(fill => ({ ...fill, targetId: mapId(fill.targetId) })),
  };
  return {
    ...input,
    id: mapId(input.id),
    ...(input.formula && { formula: replaceNames(input.formula, mapName) }),
    ...(options && { options }),
    ...(lookup && { lookup }),
  };
}

const keepName: NameMapper = name => name;

/** Applies `mapName` to the field names in expressions, and `mapId` to field ids elsewhere. */
function rewriteField(field: Field, mapName: NameMapper, mapId: NameMapper): Field {
  const columnIds = new Set(field.columns?.map(column => column.id));
  const columns = field.columns?.map(column =>
    rewriteInput(column, name => (columnIds.has(name) ? name : mapName(name)), keepName),
  );
  const rewrittenField = {
    ...rewriteInput(field, mapName, mapId),
    ...(field.requiredIf && { requiredIf: replaceNames(field.requiredIf, mapName) }),
    ...(columns && { columns }),
  };
  return areValuesEqual(rewrittenField, field) ? field : rewrittenField;
}

/** Sections and fields that do not change keep their identity. */
function rewriteSection(section: Section, mapName: NameMapper, mapId: NameMapper): Section {
  const rewrittenSection = {
    ...section,
    ...(section.showIf && { showIf: replaceNames(section.showIf, mapName) }),
    fields: section.fields.map(field => rewriteField(field, mapName, mapId)),
  };
  return areValuesEqual(rewrittenSection, section) ? section : rewrittenSection;
}

function createFieldNameMapper(mapId: NameMapper): NameMapper {
  return name => name.replace(/^[^.]+/, mapId);
}

/** Gives the fields of a section the ids in `newIds`, also where the section refers to them. */
export function remapSectionIds(section: Section, newIds: ReadonlyMap<string, string>): Section {
  const mapId: NameMapper = id => newIds.get(id) ?? id;
  return rewriteSection(section, createFieldNameMapper(mapId), mapId);
}

/** Every id that a new field or column must not take. */
export function getUsedIds(definition: TemplateDefinition): Set<string> {
  return new Set(
    getFields(definition).flatMap(field => [field, ...(field.columns ?? [])].map(({ id }) => id)),
  );
}

function assertIdAvailable(definition: TemplateDefinition, newId: string): void {
  if (getUsedIds(definition).has(newId) || !isValidName(newId)) {
    throw new RangeError(`newId "${newId}" is in use or is not a valid name`);
  }
}

/** Quotes the bare option value `newId`, which would otherwise become a reference. */
function protectOptionValue(
  definition: TemplateDefinition,
  newId: string,
  mapName: NameMapper,
): NameMapper {
  const isOptionValue =
    /^(yes|no)$/i.test(newId) ||
    getFields(definition)
      .flatMap(field => [field, ...(field.columns ?? [])])
      .some(input => input.options?.some(option => option.value === newId));
  return name => (isOptionValue && name === newId ? quoteText(name) : mapName(name));
}

/** Changes a field's id and every reference to it. */
export function renameField(
  definition: TemplateDefinition,
  oldId: string,
  newId: string,
): TemplateDefinition {
  if (oldId === newId) {
    return definition;
  }
  assertIdAvailable(definition, newId);
  const mapId: NameMapper = id => (id === oldId ? newId : id);
  const mapName = protectOptionValue(definition, newId, createFieldNameMapper(mapId));
  const { titleFieldId, workOrderFieldId, prefillMap, prefillTemplateId } = definition;
  const prefillEntries = Object.entries(prefillMap ?? {}).map(([sourceId, targetId]) => [
    mapId(sourceId),
    prefillTemplateId ? targetId : mapId(targetId),
  ]);
  return {
    ...definition,
    sections: definition.sections.map(section => rewriteSection(section, mapName, mapId)),
    signLockedFieldIds: definition.signLockedFieldIds.map(mapId),
    ...(titleFieldId && { titleFieldId: mapId(titleFieldId) }),
    ...(workOrderFieldId && { workOrderFieldId: mapId(workOrderFieldId) }),
    ...(prefillMap && { prefillMap: Object.fromEntries(prefillEntries) }),
  };
}

/** Changes a column's id and every reference to it. */
export function renameColumn(
  definition: TemplateDefinition,
  tableId: string,
  oldId: string,
  newId: string,
): TemplateDefinition {
  if (oldId === newId) {
    return definition;
  }
  assertIdAvailable(definition, newId);
  const mapId: NameMapper = id => (id === oldId ? newId : id);
  const mapRowName = protectOptionValue(definition, newId, mapId);
  const mapName: NameMapper = name =>
    name === `${tableId}.${oldId}` ? `${tableId}.${newId}` : name;
  const rewriteTable = (table: Field): Field => ({
    ...table,
    columns: table.columns?.map(column => rewriteInput(column, mapRowName, mapId)),
  });
  const sections = definition.sections.map(section => {
    const fields = section.fields.map(field =>
      field.id === tableId ? rewriteTable(field) : field,
    );
    const hasTable = section.fields.some(field => field.id === tableId);
    return rewriteSection(hasTable ? { ...section, fields } : section, mapName, keepName);
  });
  return { ...definition, sections };
}
