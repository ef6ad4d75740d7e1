import { ExpressionError } from '../expressions/ExpressionError';
import { parseExpression } from '../expressions/parseExpression';
import { findNodes } from '../expressions/syntax';
import { isValidName, quoteText } from '../expressions/tokenize';
import type { Field, InputDefinition, TemplateDefinition } from '../types';
import { getFields } from './fields';

type NameMapper = (name: string) => string;

/** Rewrites each name in an expression. An expression with a syntax error is left as it is. */
export function replaceNames(source: string, mapName: NameMapper): string {
  const syntax = parseExpression(source);
  if (syntax instanceof ExpressionError) {
    return source;
  }
  return findNodes(syntax, 'name').reduceRight(
    (text, name) => text.slice(0, name.start) + mapName(name.value) + text.slice(name.end),
    source,
  );
}

function rewriteInput<T extends InputDefinition>(input: T, mapName: NameMapper): T {
  const options = input.options?.map(option =>
    option.showIf ? { ...option, showIf: replaceNames(option.showIf, mapName) } : option,
  );
  return {
    ...input,
    ...(input.formula && { formula: replaceNames(input.formula, mapName) }),
    ...(options && { options }),
  };
}

/** Renames the fields that `newIds` maps, in one field's id, expressions and lookup targets. */
export function remapFieldIds(field: Field, newIds: ReadonlyMap<string, string>): Field {
  const mapName = createNameMapper(newIds);
  const mapId = (id: string): string => newIds.get(id) ?? id;
  const columnIds = new Set(field.columns?.map(column => column.id));
  const columns = field.columns?.map(column =>
    rewriteInput(column, name => (columnIds.has(name) ? name : mapName(name))),
  );
  const lookup = field.lookup && {
    ...field.lookup,
    fills: field.lookup.fills.map(fill => ({ ...fill, targetId: mapId(fill.targetId) })),
  };
  return {
    ...rewriteInput(field, mapName),
    id: mapId(field.id),
    ...(field.requiredIf && { requiredIf: replaceNames(field.requiredIf, mapName) }),
    ...(columns && { columns }),
    ...(lookup && { lookup }),
  };
}

function createNameMapper(newIds: ReadonlyMap<string, string>): NameMapper {
  const introducedIds = new Set(newIds.values());
  return name => {
    const [fieldId = name, ...columnIds] = name.split('.');
    const newId = newIds.get(fieldId);
    if (newId !== undefined) {
      return [newId, ...columnIds].join('.');
    }
    // A bare option value would otherwise become a reference to the renamed field.
    return introducedIds.has(name) ? quoteText(name) : name;
  };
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
  const isTaken = getFields(definition).some(
    field => field.id === newId || field.columns?.some(column => column.id === newId),
  );
  if (isTaken || !isValidName(newId)) {
    throw new RangeError(`newId "${newId}" is in use or is not a valid name`);
  }
  const newIds = new Map([[oldId, newId]]);
  const mapId = (id: string): string => newIds.get(id) ?? id;
  const { titleFieldId, workOrderFieldId, prefillMap, prefillTemplateId } = definition;
  const prefillEntries = Object.entries(prefillMap ?? {}).map(([sourceId, targetId]) => [
    mapId(sourceId),
    prefillTemplateId ? targetId : mapId(targetId),
  ]);
  return {
    ...definition,
    sections: definition.sections.map(section => ({
      ...section,
      ...(section.showIf && { showIf: replaceNames(section.showIf, createNameMapper(newIds)) }),
      fields: section.fields.map(field => remapFieldIds(field, newIds)),
    })),
    signLockedFieldIds: definition.signLockedFieldIds.map(mapId),
    ...(titleFieldId && { titleFieldId: mapId(titleFieldId) }),
    ...(workOrderFieldId && { workOrderFieldId: mapId(workOrderFieldId) }),
    ...(prefillMap && { prefillMap: Object.fromEntries(prefillEntries) }),
  };
}
