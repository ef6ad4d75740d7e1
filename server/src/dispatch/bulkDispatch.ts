import { randomUUID } from 'node:crypto';
import { type Field, formatFieldValue, getFields } from '@triplicate/form-engine';
import { eq, sql } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import { type Database, runInTransaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { createAssignedForms } from '../forms/assignments';
import { ConflictError, NotFoundError } from '../http/errors';
import { getLookupContent, listLookupLists, type StoredLookupContent } from '../lookups/queries';
import { getOrganisation } from '../organisations/queries';
import { MAX_LISTED_PROBLEM_COUNT } from '../spreadsheets/schemas';
import { checkFormatsDecided } from '../spreadsheets/spreadsheetErrors';
import { getSpreadsheetSource } from '../spreadsheets/uploads';
import { assertActiveRecipients } from '../users/queries';
import { users } from '../users/tables';
import type {
  BulkDispatch,
  BulkDispatchConfirmation,
  BulkDispatchPreview,
  Repeat,
} from './bulkSchemas';
import { getPublishedVersion } from './getPublishedVersion';
import { getToday } from './getToday';
import { getFieldTargetKey } from './matchColumns';
import type { Job, JobSheet } from './readJobs';
import { findRepeats } from './repeats';
import { dispatchBatches, dispatchedRows } from './tables';

interface PreparedDispatch {
  sheet: JobSheet;
  templateVersion: number;
  describeJob(job: Job): BulkDispatchPreview['sampleJobs'][number];
}

const SAMPLE_JOB_COUNT = 20;
/** Other requests are served between two chunks. */
const JOBS_PER_CHUNK = 250;

async function loadBoundLists(
  db: Database,
  orgId: string,
  fields: Field[],
): Promise<Map<string, StoredLookupContent>> {
  const lists = await listLookupLists(db, orgId);
  const boundLists = lists.filter(list => fields.some(field => field.lookup?.listId === list.id));
  return new Map(
    await Promise.all(
      boundLists.map(async ({ id }) => [id, await getLookupContent(db, orgId, id)] as const),
    ),
  );
}

async function prepareDispatch(
  { db, workerPool }: Dependencies,
  user: SessionUser,
  request: BulkDispatch,
): Promise<PreparedDispatch> {
  const { orgId } = user;
  const { templateId, columns, defaultAssigneeId, defaultDueDate } = request;
  const { version, definition } = await getPublishedVersion(db, orgId, templateId);
  if (defaultAssigneeId) {
    await assertActiveRecipients(db, orgId, [defaultAssigneeId]);
  }
  const organisation = await getOrganisation(db, orgId);
  const fields = getFields(definition);
  const { id, email, displayName, active } = users;
  const people = await db
    .select({ id, email, displayName, active })
    .from(users)
    .where(eq(users.orgId, orgId));

  const sheet = await workerPool.run('readJobs', {
    source: await getSpreadsheetSource(db, user.id, request.spreadsheet),
    lookupListsById: await loadBoundLists(db, orgId, fields),
    clock: { now: new Date().toISOString(), today: getToday(organisation) },
    ...{ templateId, definition, columns, defaultAssigneeId, defaultDueDate, people },
  });

  const filledFields = fields.filter(field =>
    sheet.columns.some(column => column.targetKey === getFieldTargetKey(field)),
  );
  return {
    sheet,
    templateVersion: version,
    describeJob: job => ({
      rowNumber: job.rowNumber,
      assigneeName: people.find(person => person.id === job.assigneeId)?.displayName ?? '',
      dueDate: job.dueDate,
      values: filledFields.map(field => ({
        label: field.label,
        text: formatFieldValue(field, job.values[field.id], organisation),
      })),
    }),
  };
}

function selectJobs(jobs: Job[], repeats: Repeat[], { includesRepeats }: BulkDispatch): Job[] {
  const skippedRowNumbers = new Set(includesRepeats ? [] : repeats.map(repeat => repeat.rowNumber));
  return jobs.filter(job => !skippedRowNumbers.has(job.rowNumber));
}

export async function previewBulkDispatch(
  dependencies: Dependencies,
  user: SessionUser,
  request: BulkDispatch,
): Promise<BulkDispatchPreview> {
  const { sheet, describeJob } = await prepareDispatch(dependencies, user, request);
  const { jobs, problems, ...layoutAndColumns } = sheet;
  const repeats = await findRepeats(dependencies.db, user.orgId, request.templateId, jobs);
  const selectedJobs = selectJobs(jobs, repeats, request);
  return {
    ...layoutAndColumns,
    jobCount: selectedJobs.length,
    sampleJobs: selectedJobs.slice(0, SAMPLE_JOB_COUNT).map(describeJob),
    problemRowCount: new Set(problems.map(problem => problem.rowNumber)).size,
    problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    repeatCount: repeats.length,
    repeats: repeats.slice(0, MAX_LISTED_PROBLEM_COUNT),
  };
}

async function findBatchJobCount(
  db: Database,
  orgId: string,
  batchId: string,
): Promise<number | null> {
  const [batch] = await db.select().from(dispatchBatches).where(eq(dispatchBatches.id, batchId));
  if (batch && batch.orgId !== orgId) {
    throw new NotFoundError(`Batch ${batchId} does not exist`);
  }
  return batch?.jobCount ?? null;
}

/** Creates all the jobs of a preview or none, and returns their number. */
export async function confirmBulkDispatch(
  dependencies: Dependencies,
  user: SessionUser,
  request: BulkDispatchConfirmation,
): Promise<number> {
  const { orgId } = user;
  const { batchId, templateId, expectedJobCount } = request;
  const earlierJobCount = await findBatchJobCount(dependencies.db, orgId, batchId);
  if (earlierJobCount !== null) {
    return earlierJobCount;
  }
  const { sheet, templateVersion } = await prepareDispatch(dependencies, user, request);
  checkFormatsDecided(sheet.columns);

  return runInTransaction(dependencies.pool, async transaction => {
    // Concurrent confirmations take turns, so that each sees the jobs of the one before it.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`dispatch ${orgId}`}, 0))`,
    );
    const concurrentJobCount = await findBatchJobCount(transaction, orgId, batchId);
    if (concurrentJobCount !== null) {
      return concurrentJobCount;
    }
    const jobs = selectJobs(
      sheet.jobs,
      await findRepeats(transaction, orgId, templateId, sheet.jobs),
      request,
    );
    if (jobs.length !== expectedJobCount) {
      throw new ConflictError(
        'previewOutdated',
        `expectedJobCount is ${expectedJobCount}, but the file now yields ${jobs.length} jobs`,
      );
    }

    // Lists order simultaneous forms by id, so ascending ids keep the order of the file.
    const formIds = jobs.map(() => randomUUID()).sort();
    for (let start = 0; start < jobs.length; start += JOBS_PER_CHUNK) {
      const chunk = jobs
        .slice(start, start + JOBS_PER_CHUNK)
        .map((job, index) => ({ ...job, id: formIds[start + index] }));
      await createAssignedForms(transaction, user, { templateId, templateVersion }, chunk);
      await transaction
        .insert(dispatchedRows)
        .values(chunk.map(({ id, fingerprint }) => ({ formId: id, fingerprint })));
    }
    await transaction.insert(dispatchBatches).values({ id: batchId, orgId, jobCount: jobs.length });
    return jobs.length;
  });
}
