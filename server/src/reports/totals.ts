import { isDecimalString } from '@triplicate/form-engine';
import Big from 'big.js';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { forms } from '../forms/tables';
import type { SourcedColumn } from './columns';
import { isFormInReport, isReturned, readFormBatches } from './formQueries';
import { buildLines, type Line } from './lines';
import type { Report } from './resolveReport';

export type ReportTotals = {
  lineCount: number;
  /** Per column: a decimal string, or null if the column has no total or holds no number. */
  totals: (string | null)[];
};

/** A submitted value has passed validation, so a number is a decimal string. */
function getFormSum(column: SourcedColumn, rows: SQL): SQL {
  const { inputId, inputsByVersion, tableFieldId } = column;
  const hasColumn = sql`${forms.templateVersion} = any(${sql.param([...inputsByVersion.keys()])}::int[])`;
  let value = sql`(answers ->> ${inputId}::text)::numeric`;
  if (tableFieldId !== null) {
    value = sql`(select sum((line -> 'cells' ->> ${inputId}::text)::numeric) from jsonb_array_elements(${rows}) line)`;
  } else if ([...inputsByVersion.values()][0].type === 'photo') {
    value = sql`jsonb_array_length(answers -> ${inputId}::text)`;
  }
  return sql`sum(case when ${hasColumn} then ${value} end)::text`;
}

/** Sums in PostgreSQL's exact `numeric` type. */
async function sumSubmittedForms(db: Database, report: Report): Promise<ReportTotals> {
  const tableValue = sql`answers -> ${report.tableFieldId}::text`;
  const rows = sql`case when jsonb_typeof(${tableValue}) = 'array' then ${tableValue} end`;
  const sums = report.columns.map(column =>
    report.totalColumnKeys.has(column.key) ? getFormSum(column, rows) : sql`null`,
  );
  // Concatenation decompresses the values once per form; each operator on the column would again.
  const result = await db.execute<ReportTotals>(sql`
    select coalesce(sum(greatest(jsonb_array_length(${rows}), 1)), 0)::int as "lineCount",
      array[${sql.join(sums, sql`, `)}]::text[] as totals
    from ${forms}, jsonb_concat(${forms.values}, '{}') answers
    where ${isFormInReport(report)} and not ${isReturned}`);
  return result.rows[0];
}

/** Keeps trailing zeros, as PostgreSQL's `numeric` does. */
function addDecimals(first: string, second: string): string {
  const scales = [first, second].map(decimal => decimal.split('.').at(1)?.length ?? 0);
  return new Big(first).plus(second).toFixed(Math.max(...scales));
}

function addLine(report: Report, { lineCount, totals }: ReportTotals, line: Line): ReportTotals {
  return {
    lineCount: lineCount + 1,
    totals: totals.map((total, index) =>
      report.totalColumnKeys.has(report.columns[index].key) && isDecimalString(line[index])
        ? addDecimals(line[index], total ?? '0')
        : total,
    ),
  };
}

export async function computeTotals(db: Database, report: Report): Promise<ReportTotals> {
  let result = await sumSubmittedForms(db, report);
  // Only the engine can tell which values of a returned form are hidden or invalid.
  if (report.statuses.includes('returned')) {
    for await (const batch of readFormBatches(db, report, isReturned)) {
      for (const line of batch.flatMap(form => buildLines(report, form))) {
        result = addLine(report, result, line);
      }
    }
  }
  return result;
}
