import {
  canPrefill,
  getFields,
  type TemplateDefinition,
  type TemplateIssue,
} from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { findSectionsWithoutPage } from '../documents/queries';
import { lookupLists } from '../lookups/tables';
import { findTemplateVersion } from './queries';
import type { TemplateRow } from './tables';

async function findLookupIssues(
  db: Database,
  orgId: string,
  definition: TemplateDefinition,
): Promise<TemplateIssue[]> {
  const lists = await db
    .select({ id: lookupLists.id })
    .from(lookupLists)
    .where(eq(lookupLists.orgId, orgId));
  const listIds = new Set(lists.map(list => list.id));
  return getFields(definition).flatMap(field =>
    [field, ...(field.columns ?? [])]
      .filter(input => input.type === 'option' && input.lookup && !listIds.has(input.lookup.listId))
      .map(input => ({
        code: 'invalidLookup' as const,
        message: `Lookup list ${input.lookup?.listId} does not exist`,
        fieldId: field.id,
        columnId: input === field ? undefined : input.id,
        property: 'lookup',
      })),
  );
}

async function findPageIssues(
  db: Database,
  orgId: string,
  definition: TemplateDefinition,
): Promise<TemplateIssue[]> {
  const sectionIds = await findSectionsWithoutPage(db, orgId, definition);
  return sectionIds.map(sectionId => ({
    code: 'invalidReference',
    message: `The imported page of section ${sectionId} does not exist`,
    sectionId,
    property: 'page',
  }));
}

async function findFollowUpIssues(
  db: Database,
  { id, orgId, definition }: TemplateRow,
): Promise<TemplateIssue[]> {
  const { prefillTemplateId, prefillMap = {} } = definition;
  if (!prefillTemplateId || prefillTemplateId === id) {
    return [];
  }
  const target = await findTemplateVersion(db, orgId, prefillTemplateId, 'latest');
  if (!target) {
    const message = `Template ${prefillTemplateId} does not exist or was never published`;
    return [{ code: 'invalidReference', message, property: 'prefillTemplateId' }];
  }
  const sourceFields = new Map(getFields(definition).map(field => [field.id, field]));
  const targetFields = new Map(getFields(target.definition).map(field => [field.id, field]));
  return Object.entries(prefillMap)
    .filter(([sourceId, targetId]) => {
      const sourceField = sourceFields.get(sourceId);
      const targetField = targetFields.get(targetId);
      return sourceField && !(targetField && canPrefill(sourceField, targetField));
    })
    .map(([sourceId, targetId]) => ({
      code: 'invalidReference',
      message: `Field ${sourceId} cannot pre-fill ${targetId} of template ${prefillTemplateId}`,
      property: 'prefillMap',
    }));
}

/** Checks the ids in a definition that point outside it, which the engine cannot do. */
export async function findReferenceIssues(
  db: Database,
  template: TemplateRow,
): Promise<TemplateIssue[]> {
  return [
    ...(await findLookupIssues(db, template.orgId, template.definition)),
    ...(await findPageIssues(db, template.orgId, template.definition)),
    ...(await findFollowUpIssues(db, template)),
  ];
}
