import type { Dependencies } from '../dependencies';
import { UnprocessableError } from '../http/errors';
import { findOrganisationLogo } from '../organisations/queries';
import type { Report } from './resolveReport';
import { summarizeReport } from './summary';

/** Larger reports are unreadable on paper; CSV has no limit. */
const PDF_LIMITS = { maxLineCount: 2000, maxColumnCount: 12 };

export async function exportPdf(
  { db, workerPool }: Dependencies,
  report: Report,
  title: string,
): Promise<Uint8Array> {
  const { maxLineCount, maxColumnCount } = PDF_LIMITS;
  if (report.columns.length > maxColumnCount) {
    throw new UnprocessableError(
      'reportTooWide',
      `A PDF report has at most ${maxColumnCount} columns, not ${report.columns.length}`,
      { limit: maxColumnCount },
    );
  }
  const summary = await summarizeReport(db, report, maxLineCount);
  if (summary.lineCount > maxLineCount) {
    throw new UnprocessableError(
      'reportTooLong',
      `A PDF report has at most ${maxLineCount} lines, not ${summary.lineCount}`,
      { limit: maxLineCount },
    );
  }
  const logo = await findOrganisationLogo(db, report.organisation.id);
  return workerPool.run('renderReportPdf', {
    title,
    organisation: { ...report.organisation, logo },
    statuses: report.statuses,
    summary,
  });
}
