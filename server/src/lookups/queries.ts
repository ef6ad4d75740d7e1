import type { LookupBinding } from '@triplicate/form-engine';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { isOpenForm } from '../forms/tables';
import { NotFoundError } from '../http/errors';
import type { LookupListUsage } from './schemas';
import { lookupLists } from './tables';

const { rowsJson: _rowsJson, orgId: _orgId, ...summaryColumns } = getTableColumns(lookupLists);

export const LOOKUP_LIST_SUMMARY = summaryColumns;

export type LookupListSummary = Omit<typeof lookupLists.$inferSelect, 'rowsJson' | 'orgId'>;
export type StoredLookupContent = Pick<
  typeof lookupLists.$inferSelect,
  'contentHash' | 'columns' | 'rowsJson'
>;

export async function listLookupLists(db: Database, orgId: string): Promise<LookupListSummary[]> {
  return db
    .select(LOOKUP_LIST_SUMMARY)
    .from(lookupLists)
    .where(eq(lookupLists.orgId, orgId))
    .orderBy(sql`lower(${lookupLists.name})`);
}

export async function getLookupList(
  db: Database,
  orgId: string,
  listId: string,
): Promise<LookupListSummary> {
  const [list] = await db
    .select(LOOKUP_LIST_SUMMARY)
    .from(lookupLists)
    .where(and(eq(lookupLists.id, listId), eq(lookupLists.orgId, orgId)));
  if (!list) {
    throw new NotFoundError(`Lookup list ${listId} does not exist`);
  }
  return list;
}

export async function getLookupContent(
  db: Database,
  orgId: string,
  listId: string,
): Promise<StoredLookupContent> {
  const { id } = await getLookupList(db, orgId, listId);
  const { contentHash, columns, rowsJson } = lookupLists;
  const [content] = await db
    .select({ contentHash, columns, rowsJson })
    .from(lookupLists)
    .where(eq(lookupLists.id, id));
  return content;
}

/** Finds bindings in working copies, in published versions and in versions that open forms use. */
export async function findLookupListUsages(
  db: Database,
  orgId: string,
  listId: string,
): Promise<LookupListUsage[]> {
  const { rows } = await db.execute<{ name: string; bindings: LookupBinding[] }>(sql`
    select template.name, jsonb_agg(distinct binding) as bindings
    from templates template
    cross join lateral (
      select template.definition
      union all
      select version.definition from template_versions version
      where version.template_id = template.id and (
        version.version = template.latest_version or exists (
          select from forms
          where template_id = template.id and template_version = version.version and ${isOpenForm}))
    ) used
    cross join lateral jsonb_path_query(
      used.definition, 'strict $.**.lookup ? (@.listId == $id)', jsonb_build_object('id', ${listId}::text), true) binding
    where template.org_id = ${orgId}
    group by template.id
    order by template.name`);
  return rows.map(({ name, bindings }) => ({
    templateName: name,
    columnNames: [
      ...new Set(
        bindings.flatMap(binding => [
          binding.valueColumn,
          ...binding.fills.map(fill => fill.column),
        ]),
      ),
    ],
  }));
}
