import type { FormValues } from '@triplicate/form-engine';
import { and, eq, inArray, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { forms } from '../forms/tables';
import { users } from '../users/tables';
import type { SourcedColumn } from './columns';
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

export interface ReportTotals {
  lineCount: number;
  /** Per column: a decimal string, or null if the column holds no number. */
  totals: (string | null)[];
}

const BATCH_SIZE = 500;

/** Null for a dismissed duplicate, which no report includes. */
const reportStatus = sql<ReportStatus>`case
  when ${forms.duplicateStatus} = 'dismissed' then null
  when ${forms.duplicateStatus} = 'held' then 'possibleDuplicate'
  when ${forms.status} in ('assigned', 'rejected') then 'returned'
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

function isFormInReport(report: Report): SQL | undefined {
  return and(isFormInPeriod(report), inArray(reportStatus, report.statuses));
}

function selectForms(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<ReportForm[]> {
  return db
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
}

export function selectFirstForms(
  db: Database,
  report: Report,
  limit: number,
): Promise<ReportForm[]> {
  return selectForms(db, isFormInReport(report), limit);
}

/** Holds no connection between batches, so a slow download cannot exhaust the pool. */
export async function* readFormBatches(db: Database, report: Report): AsyncGenerator<ReportForm[]> {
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
      and(isFormInPeriod(report), isBeforeStart, isAfterLastForm),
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
      day: sql<string>`(${forms.submittedAt} at time zone ${report.organisation.timeZone})::date::text`,
      formCount: sql<number>`count(*)::int`,
    })
    .from(forms)
    .where(isFormInReport(report))
    .groupBy(sql`1`)
    .orderBy(sql`1`);
}

function getNumberExpression(column: SourcedColumn): SQL {
  const container =
    column.tableFieldId === null ? sql`${forms.values}` : sql`(line.content -> 'cells')`;
  const isPhotoCount = [...column.inputsByVersion.values()][0].type === 'photo';
  const value = isPhotoCount
    ? sql`jsonb_path_query_first(${container} -> ${column.inputId}::text, '$.size()')::text`
    : sql`${container} ->> ${column.inputId}::text`;
  const hasColumn = sql`${forms.templateVersion} = any(${sql.param([...column.inputsByVersion.keys()])}::int[])`;
  // A field of the form is counted once, on the form's first line.
  const isCounted = column.tableFieldId === null ? sql`coalesce(line.position, 1) = 1` : sql`true`;
  return sql`case when ${isCounted} and ${hasColumn} and ${value} ~ '^-?[0-9]+([.][0-9]+)?$' then (${value})::numeric end`;
}

/** Sums in PostgreSQL's exact `numeric` type. */
export async function computeTotals(db: Database, report: Report): Promise<ReportTotals> {
  const sums = report.columns.map(column =>
    column.type === 'number' ? sql`sum(${getNumberExpression(column)})::text` : sql`null`,
  );
  const tableRows = sql`${forms.values} -> ${report.tableFieldId}::text`;
  const { rows } = await db.execute<{ lineCount: number; totals: (string | null)[] }>(sql`
    select count(*)::int as "lineCount", array[${sql.join(sums, sql`, `)}]::text[] as totals
    from ${forms}
    left join lateral jsonb_array_elements(case when jsonb_typeof(${tableRows}) = 'array' then ${tableRows} end)
      with ordinality line(content, position) on true
    where ${isFormInReport(report)}`);
  return rows[0];
}
