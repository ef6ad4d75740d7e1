import { randomUUID } from 'node:crypto';
import {
  areValuesEqual,
  diffFormValues,
  getField,
  type CompiledTemplate,
  type FieldChange,
  type FieldValue,
  type FormValues,
  type TableRow,
} from '@triplicate/form-engine';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../database/connection';
import { groupBy } from '../groupBy';
import type { AuditEntryInput } from './schemas';
import { auditEntries } from './tables';

export type NewAuditEntry = Omit<AuditEntryInput, 'kind' | 'sequence'> & {
  kind: (typeof auditEntries.$inferSelect)['kind'];
};

export interface AuditBatch {
  formId: string;
  syncRev: number;
  userId: string;
  /** Stored in this order. */
  entries: NewAuditEntry[];
}

export function createServerEntries(changes: FieldChange[]): NewAuditEntry[] {
  const now = new Date();
  return changes.map(change => ({
    id: randomUUID(),
    kind: 'server',
    at: now.toISOString(),
    lat: null,
    lon: null,
    accuracyM: null,
    ...change,
  }));
}

function indexRows(value: FieldValue | null): Map<string, TableRow> {
  return new Map(((value ?? []) as TableRow[]).map(row => [row.id, row]));
}

/** An entry for a table holds only the rows that changed, so entries are replayed row by row. */
function findUnauditedRows(change: FieldChange, entries: NewAuditEntry[]): FieldChange | null {
  const auditedRows = indexRows(change.oldValue);
  for (const entry of entries) {
    indexRows(entry.oldValue).forEach(row => auditedRows.delete(row.id));
    indexRows(entry.newValue).forEach(row => auditedRows.set(row.id, row));
  }
  const finalRows = indexRows(change.newValue);
  const subtractRows = (
    rows: Map<string, TableRow>,
    otherRows: Map<string, TableRow>,
  ): TableRow[] | null => {
    const differentRows = [...rows.values()].filter(
      row => !areValuesEqual(row, otherRows.get(row.id)),
    );
    return differentRows.length > 0 ? differentRows : null;
  };
  const oldValue = subtractRows(auditedRows, finalRows);
  const newValue = subtractRows(finalRows, auditedRows);
  return oldValue || newValue ? { fieldId: change.fieldId, oldValue, newValue } : null;
}

function findUnauditedValue(change: FieldChange, entries: NewAuditEntry[]): FieldChange | null {
  const lastEntry = entries.at(-1);
  const auditedValue = lastEntry ? lastEntry.newValue : change.oldValue;
  return areValuesEqual(auditedValue, change.newValue)
    ? null
    : { ...change, oldValue: auditedValue };
}

/** The changes from `storedValues` to `values` that `entries`, in order, do not account for. */
export function findUnauditedChanges(
  template: CompiledTemplate,
  storedValues: FormValues,
  values: FormValues,
  entries: NewAuditEntry[],
): FieldChange[] {
  const entriesByField = groupBy(entries, entry => entry.fieldId);
  return diffFormValues(storedValues, values).flatMap(change => {
    const isTable = getField(template, change.fieldId)?.type === 'table';
    const findChange = isTable ? findUnauditedRows : findUnauditedValue;
    return findChange(change, entriesByField.get(change.fieldId) ?? []) ?? [];
  });
}

const selectStoredEntryIds = definePreparedQuery(db =>
  db
    .select({ id: auditEntries.id })
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.formId, sql.placeholder('formId')),
        sql`${auditEntries.id} = any(${sql.placeholder('entryIds')})`,
      ),
    )
    .prepare('select_stored_entry_ids'),
);

/** Drops each entry whose id is stored already or repeated. */
export async function omitKnownEntries(
  db: Database,
  formId: string,
  entries: AuditEntryInput[],
): Promise<AuditEntryInput[]> {
  const entryIds = entries.map(entry => entry.id);
  const rows =
    entryIds.length > 0 ? await selectStoredEntryIds(db).execute({ formId, entryIds }) : [];
  const seenIds = new Set(rows.map(row => row.id));
  return entries.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Entries become arrays, which PostgreSQL parses twice as fast as objects. */
export function serializeAuditBatches(batches: AuditBatch[]): string {
  return JSON.stringify(
    batches.map(({ formId, syncRev, userId, entries }) => ({
      formId,
      syncRev,
      userId,
      entries: entries.map(entry => [
        entry.id,
        entry.kind,
        entry.fieldId,
        entry.at,
        entry.lat,
        entry.lon,
        entry.accuracyM,
        entry.oldValue,
        entry.newValue,
      ]),
    })),
  );
}

/**
 * Inserts the result of `serializeAuditBatches`. It is one parameter, because building a multi-row
 * insert costs Node more than PostgreSQL needs to run it.
 */
export function buildAuditInsert(batchesJson: string | Placeholder): SQL {
  return sql`insert into ${auditEntries} (form_id, sync_rev, sequence, user_id,
      id, kind, field_id, at,
      lat, lon, accuracy_m,
      old_value, new_value)
    select batch."formId", batch."syncRev", sequence, batch."userId",
      (entry ->> 0)::uuid, entry ->> 1, entry ->> 2, (entry ->> 3)::timestamptz,
      (entry ->> 4)::float8, (entry ->> 5)::float8, (entry ->> 6)::float8,
      nullif(entry -> 7, 'null'), nullif(entry -> 8, 'null')
    from jsonb_to_recordset(${batchesJson}) as batch("formId" uuid, "syncRev" integer, "userId" uuid, entries jsonb),
      jsonb_array_elements(batch.entries) with ordinality as elements(entry, sequence)`;
}

export async function insertAuditEntries(db: Database, batches: AuditBatch[]): Promise<void> {
  if (batches.some(batch => batch.entries.length > 0)) {
    await db.execute(buildAuditInsert(serializeAuditBatches(batches)));
  }
}
