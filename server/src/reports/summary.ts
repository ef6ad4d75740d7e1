import type { Database } from '../database/connection';
import { buildChart } from './chart';
import { describeColumn } from './columns';
import { createCellFormatter } from './formatCell';
import { countFormsByDay, selectFirstForms } from './formQueries';
import { buildLines } from './lines';
import type { Report } from './resolveReport';
import type { ReportPreview } from './schemas';
import { computeTotals } from './totals';

/** Reads the first `maxLineCount` lines, the totals and the chart from one database snapshot. */
export async function summarizeReport(
  db: Database,
  report: Report,
  maxLineCount: number,
): Promise<ReportPreview> {
  const { dayCounts, lineCount, totals, firstForms } = await db.transaction(
    async transaction => ({
      dayCounts: await countFormsByDay(transaction, report),
      ...(await computeTotals(transaction, report)),
      firstForms: await selectFirstForms(transaction, report, maxLineCount),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const { columns } = report;
  const formatCell = createCellFormatter(report.organisation);
  const lines = firstForms.flatMap(form => buildLines(report, form)).slice(0, maxLineCount);
  return {
    ...report.range,
    formCount: dayCounts.reduce((sum, { formCount }) => sum + formCount, 0),
    lineCount,
    columns: columns.map(describeColumn),
    lines: lines.map(line => line.map((cell, index) => formatCell(cell, columns[index]))),
    totals: totals.map((total, index) => total && formatCell(total, columns[index])),
    chart: buildChart(dayCounts, report.range),
  };
}
