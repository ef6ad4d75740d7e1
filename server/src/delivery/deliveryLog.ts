import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import type { Database } from '../database/connection';
import { getVisibleForm } from '../forms/access';
import { forms } from '../forms/tables';
import { outputFormats } from '../outputs/tables';
import { templates } from '../templates/tables';
import { formReferenceColumns } from '../workflows/formReference';
import type { DeliveryJob, DeliveryLogQuery } from './jobSchemas';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import { deliveryJobs, deliveryTargets } from './tables';
import type { TargetKind } from './targetSchemas';

const PAGE_SIZE = 50;
const MAX_JOBS_PER_FORM = 1000;

async function selectJobs(
  db: Database,
  condition: SQL | undefined,
  limit: number,
  order: SQL[] = [desc(deliveryJobs.createdAt), desc(deliveryJobs.id)],
): Promise<DeliveryJob[]> {
  const rows = await db
    .select({
      job: deliveryJobs,
      ...formReferenceColumns,
      targetName: deliveryTargets.name,
      targetKind: sql<TargetKind | null>`${deliveryTargets.config} ->> 'kind'`,
      formatName: outputFormats.name,
    })
    .from(deliveryJobs)
    .innerJoin(forms, eq(forms.id, deliveryJobs.formId))
    .innerJoin(templates, eq(templates.id, forms.templateId))
    .leftJoin(deliveryTargets, eq(deliveryTargets.id, deliveryJobs.targetId))
    .innerJoin(outputFormats, eq(outputFormats.id, deliveryJobs.formatId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ job, ...names }) => ({
    ...names,
    id: job.id,
    targetId: job.targetId,
    formatId: job.formatId,
    recipientAddress: job.recipientAddress,
    status: job.status,
    attempts: Math.min(job.attempts, MAX_ATTEMPT_COUNT),
    maxAttempts: MAX_ATTEMPT_COUNT,
    lastErrorCode: job.lastErrorCode,
    lastError: job.lastError,
    nextAttemptAt: job.status === 'queued' ? job.nextAttemptAt.toISOString() : null,
    finishedAt: job.finishedAt?.toISOString() ?? null,
    createdAt: job.createdAt.toISOString(),
  }));
}

export async function listDeliveries(
  db: Database,
  orgId: string,
  { status, after }: DeliveryLogQuery,
): Promise<{ items: DeliveryJob[]; nextCursor: string | null }> {
  const isBeforeCursor = sql`(${deliveryJobs.createdAt}, ${deliveryJobs.id}) <
    (select created_at, id from ${deliveryJobs} where id = ${after} and org_id = ${orgId})`;
  const condition = and(
    eq(deliveryJobs.orgId, orgId),
    status && eq(deliveryJobs.status, status),
    after ? isBeforeCursor : undefined,
  );
  const jobs = await selectJobs(db, condition, PAGE_SIZE + 1);
  return {
    items: jobs.slice(0, PAGE_SIZE),
    nextCursor: jobs.length > PAGE_SIZE ? jobs[PAGE_SIZE - 1].id : null,
  };
}

export async function listFormDeliveries(
  db: Database,
  user: SessionUser,
  formId: string,
): Promise<DeliveryJob[]> {
  await getVisibleForm(db, user, formId);
  const order = [
    sql`${deliveryTargets.name}, ${deliveryJobs.recipientAddress}, ${outputFormats.name}`,
  ];
  const jobs = await selectJobs(db, eq(deliveryJobs.formId, formId), MAX_JOBS_PER_FORM, order);
  return user.role === 'admin' ? jobs : jobs.map(job => ({ ...job, lastError: null }));
}

export function isAlertOf(orgId: string): SQL | undefined {
  return and(
    eq(deliveryJobs.orgId, orgId),
    eq(deliveryJobs.status, 'failed'),
    isNull(deliveryJobs.alertDismissedAt),
  );
}

/** The latest failure comes first. */
export async function listAlerts(
  db: Database,
  orgId: string,
): Promise<{ items: DeliveryJob[]; totalCount: number }> {
  return {
    items: await selectJobs(db, isAlertOf(orgId), PAGE_SIZE, [desc(deliveryJobs.finishedAt)]),
    totalCount: await db.$count(deliveryJobs, isAlertOf(orgId)),
  };
}
