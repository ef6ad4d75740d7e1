import { evaluateForm, getSubmittedValues, type FormValues } from '@triplicate/form-engine';
import { and, eq, inArray, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { forms } from '../forms/tables';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { users } from '../users/tables';
import type { Report } from './resolveReport';
import type { ReportStatus } from './schemas';

export interface ReportForm {
  id: string;
  version: number;
  status: ReportStatus;
  submittedAt: Date;
  submittedBy: string;
  values: FormValues;
}

const BATCH_SIZE = 500;

export const isReturned = sql`(${forms.status} in ('assigned', 'rejected'))`;

/** Null for a dismissed duplicate, which no report includes. */
const reportStatus = sql<ReportStatus>`case
  when ${forms.duplicateStatus} = 'dismissed' then null
  when ${forms.duplicateStatus} = 'held' then 'possibleDuplicate'
  when ${isReturned} then 'returned'
  when ${forms.status} in ('submitted', 'awaitingApproval') then 'awaitingApproval'
  when ${forms.status} in ('approved', 'distributed') then 'completed' end`;

function isFormInPeriod({
  templateId,
  range,
  organisation: { timeZone },
}: Report): SQL | undefined {
  return and(
    eq(forms.templateId, templateId),
    isNotNull(forms.submittedAt),
    not(forms.deleted),
    range.from
      ? sql`${forms.submittedAt} >= ${range.from}::timestamp at time zone ${timeZone}`
      : undefined,
    range.to
      ? sql`${forms.submittedAt} < (${range.to}::date + 1)::timestamp at time zone ${timeZone}`
      : undefined,
  );
}

export function isFormInReport(report: Report): SQL | undefined {
  return and(isFormInPeriod(report), inArray(reportStatus, report.statuses));
}

/** A returned form keeps the values of hidden fields until it is submitted again. */
async function omitHiddenValues(
  db: Database,
  report: Report,
  form: ReportForm,
): Promise<FormValues> {
  const { organisation, templateId } = report;
  const version = { orgId: organisation.id, templateId, templateVersion: form.version };
  return getSubmittedValues(evaluateForm(await getCompiledTemplate(db, version), form.values));
}

async function selectForms(
  db: Database,
  report: Report,
  condition: SQL | undefined,
  limit: number,
): Promise<ReportForm[]> {
  const reportForms = await db
    .select({
      id: forms.id,
      version: forms.templateVersion,
      status: reportStatus,
      submittedAt: sql`${forms.submittedAt}`.mapWith(forms.submittedAt),
      submittedBy: sql<string>`(select ${users.displayName} from ${users} where ${users}.id = ${forms.submittedById})`,
      values: forms.values,
    })
    .from(forms)
    .where(condition)
    .orderBy(forms.submittedAt, forms.id)
    .limit(limit);
  for (const form of reportForms.filter(({ status }) => status === 'returned')) {
    form.values = await omitHiddenValues(db, report, form);
  }
  return reportForms;
}

export function selectFirstForms(
  db: Database,
  report: Report,
  limit: number,
): Promise<ReportForm[]> {
  return selectForms(db, report, isFormInReport(report), limit);
}

/** Holds no connection between batches, so a slow download cannot exhaust the pool. */
export async function* readFormBatches(
  db: Database,
  report: Report,
  condition?: SQL,
): AsyncGenerator<ReportForm[]> {
  // A form that is resubmitted during the export would otherwise be read twice.
  const { rows } = await db.execute<{ startedAt: string }>(
    sql`select clock_timestamp()::text as "startedAt"`,
  );
  const isBeforeStart = sql`${forms.submittedAt} <= ${rows[0].startedAt}::timestamptz(3)`;

  let lastForm: ReportForm | undefined;
  do {
    const isAfterLastForm =
      lastForm &&
      sql`(${forms.submittedAt}, ${forms.id}) > (${lastForm.submittedAt.toISOString()}, ${lastForm.id})`;
    const batch = await selectForms(
      db,
      report,
      and(isFormInPeriod(report), condition, isBeforeStart, isAfterLastForm),
      BATCH_SIZE,
    );
    // The planner cannot estimate a condition on `reportStatus`, and with one it may sort all
    // remaining forms for every batch instead of reading the index in order.
    yield batch.filter(form => report.statuses.includes(form.status));
    lastForm = batch.at(BATCH_SIZE - 1);
  } while (lastForm);
}

/** Returns the number of forms per submit day, in day order. */
export function countFormsByDay(
  db: Database,
  report: Report,
): Promise<{ day: string; formCount: number }[]> {
  return db
    .select({
      day: sql<string>`(${forms.submittedAt} at time zone ${report.organisation.timeZone})::date`,
      formCount: sql<number>`count(*)::int`,
    })
    .from(forms)
    .where(isFormInReport(report))
    .groupBy(sql`1`)
    .orderBy(sql`1`);
}
