import {
  compileTemplate,
  getField,
  getReferencedFieldIds,
  getReferencedOptions,
  isNumericField,
  validateCondition,
  type CompiledTemplate,
  type Field,
  type TableColumn,
} from '@triplicate/form-engine';
import type { Database } from '../database/connection';
import { getFormatFieldUsages } from '../outputs';
import { listRouteReferences, type RouteReference } from '../workflows/routeReferences';
import { findTemplateVersion } from './queries';
import type { FieldUsage } from './schemas';
import type { TemplateRow } from './tables';
import { listFollowUpSources } from './usages';

type Reference = Pick<FieldUsage, 'kind' | 'name' | 'fieldId'> & {
  columnId?: string | null;
  optionValue?: string;
};

interface VersionChange {
  published: CompiledTemplate;
  next: CompiledTemplate;
}

function findInput(
  template: CompiledTemplate,
  { fieldId, columnId }: Reference,
): Field | TableColumn | undefined {
  const field = getField(template, fieldId);
  return columnId ? field?.columns?.find(column => column.id === columnId) : field;
}

function isReferenceBroken({ published, next }: VersionChange, reference: Reference): boolean {
  const { fieldId, columnId, optionValue } = reference;
  const publishedInput = findInput(published, reference);
  const nextInput = findInput(next, reference);
  const isNumeric = (template: CompiledTemplate): boolean =>
    isNumericField(template, fieldId, columnId ?? undefined);
  if (!nextInput) {
    return true;
  }
  if (optionValue !== undefined) {
    return !nextInput.options?.some(option => option.value === optionValue);
  }
  return (
    publishedInput !== undefined &&
    (publishedInput.type !== nextInput.type || isNumeric(published) !== isNumeric(next))
  );
}

function findBrokenRouteReferences(change: VersionChange, route: RouteReference): Reference[] {
  const source = { kind: 'route', name: route.routeName } as const;
  const fieldIds = new Set([
    ...getReferencedFieldIds(change.published, route.condition),
    ...route.recipientFieldIds,
  ]);
  const brokenReferences = [
    ...[...fieldIds].map(fieldId => ({ ...source, fieldId })),
    ...getReferencedOptions(change.published, route.condition)
      .filter(({ fieldId }) => getField(change.next, fieldId))
      .map(({ fieldId, value }) => ({ ...source, fieldId, optionValue: value })),
  ].filter(reference => isReferenceBroken(change, reference));

  // Catches the rest, such as a removed table column, by the name that no longer compiles.
  const issue = validateCondition(change.next, route.condition);
  if (brokenReferences.length > 0 || !issue || !route.condition) {
    return brokenReferences;
  }
  const [fieldId, columnId] = route.condition
    .slice(issue.position, issue.position + issue.length)
    .split('.');
  return [{ ...source, fieldId, columnId }];
}

/** What routes, invoices and other templates' follow-ups read and a valid working copy breaks. */
export async function findBrokenUsages(db: Database, template: TemplateRow): Promise<FieldUsage[]> {
  const next = compileTemplate(template.definition);
  const version = await findTemplateVersion(db, template.orgId, template.id, 'latest');
  const change = { next, published: version ? compileTemplate(version.definition) : next };

  const routes = await listRouteReferences(db, template.id);
  const formatReferences = (await getFormatFieldUsages(db, template.id)).map<Reference>(
    ({ formatName, ...input }) => ({ kind: 'outputFormat', name: formatName, ...input }),
  );
  const followUpReferences = (await listFollowUpSources(db, template)).flatMap(
    ({ name, prefillMap }) =>
      Object.values(prefillMap ?? {}).map<Reference>(fieldId => ({
        kind: 'followUp',
        name,
        fieldId,
      })),
  );
  return [
    ...routes.flatMap(route => findBrokenRouteReferences(change, route)),
    ...[...formatReferences, ...followUpReferences].filter(reference =>
      isReferenceBroken(change, reference),
    ),
  ].map(reference => ({
    ...reference,
    fieldLabel: findInput(change.published, reference)?.label ?? reference.fieldId,
    columnId: reference.columnId ?? null,
    optionValue: reference.optionValue ?? null,
  }));
}
