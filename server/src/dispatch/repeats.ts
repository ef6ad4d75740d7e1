import { and, eq, ne, not, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { forms } from '../forms/tables';
import type { Repeat } from './bulkSchemas';
import type { Job } from './readJobs';
import { dispatchedRows } from './tables';

/** A recalled job is a draft again, and no longer counts as dispatched. */
const isLiveForm = and(ne(forms.status, 'draft'), not(forms.deleted));

async function findDispatchedFingerprints(db: Database, jobs: Job[]): Promise<Set<string>> {
  const fingerprints = sql.param(jobs.map(job => job.fingerprint));
  const rows = await db
    .select({ fingerprint: dispatchedRows.fingerprint })
    .from(dispatchedRows)
    .innerJoin(forms, eq(forms.id, dispatchedRows.formId))
    .where(and(sql`${dispatchedRows.fingerprint} = any(${fingerprints}::text[])`, isLiveForm));
  return new Set(rows.map(row => row.fingerprint));
}

async function findExistingWorkOrders(
  db: Database,
  orgId: string,
  templateId: string,
  jobs: Job[],
): Promise<Set<string | null>> {
  const workOrders = sql.param(jobs.flatMap(job => job.workOrder ?? []));
  const { rows } = await db.execute<{ candidate: string }>(sql`
    select candidate from unnest(${workOrders}::text[]) candidate
    where exists (
      select from ${forms}
      where ${forms.orgId} = ${orgId} and ${forms.workOrderKey} = lower(candidate)
        and ${forms.templateId} = ${templateId} and ${isLiveForm})`);
  return new Set(rows.map(row => row.candidate));
}

/** Finds the jobs that look like an earlier row of the file, or like an existing form. */
export async function findRepeats(
  db: Database,
  orgId: string,
  templateId: string,
  jobs: Job[],
): Promise<Repeat[]> {
  const dispatchedFingerprints = await findDispatchedFingerprints(db, jobs);
  const existingWorkOrders = await findExistingWorkOrders(db, orgId, templateId, jobs);
  const seenFingerprints = new Set<string>();

  function getReason({ fingerprint, workOrder }: Job): Repeat['reason'] | null {
    if (dispatchedFingerprints.has(fingerprint)) {
      return 'alreadyDispatched';
    }
    if (existingWorkOrders.has(workOrder)) {
      return 'workOrderExists';
    }
    return seenFingerprints.has(fingerprint) ? 'sameAsEarlierRow' : null;
  }

  return jobs.flatMap(job => {
    const reason = getReason(job);
    seenFingerprints.add(job.fingerprint);
    return reason ? [{ rowNumber: job.rowNumber, title: job.title ?? job.workOrder, reason }] : [];
  });
}
