import type { OrganisationRow } from '../organisations/queries';
import { drawLetterhead } from '../pdf/letterhead';
import { PageFlow } from '../pdf/PageFlow';
import { drawTable } from '../pdf/table';
import { createSpacerBlock, createTextBlocks } from '../pdf/text';
import { TEXT_STYLES } from '../pdf/theme';
import { createCellFormatter } from './formatCell';
import { STATUS_LABELS } from './lines';
import type { ReportPreview, ReportStatus } from './schemas';

export interface ReportPdfInput {
  title: string;
  organisation: OrganisationRow & { logo: Uint8Array | null };
  statuses: ReportStatus[];
  summary: ReportPreview;
}

const MAX_PORTRAIT_COLUMN_COUNT = 5;

function describePeriod({ organisation, summary }: ReportPdfInput): string {
  const formatCell = createCellFormatter(organisation);
  const [from, to] = [summary.from, summary.to].map(
    day => day && formatCell(day, { type: 'date', isCurrency: false }),
  );
  if (from && to) {
    return `Submitted ${from} to ${to}`;
  }
  return (from && `Submitted from ${from}`) ?? (to && `Submitted until ${to}`) ?? 'All dates';
}

function getTotalRows(totals: (string | null)[]): string[][] {
  const firstTotalIndex = totals.findIndex(total => total !== null);
  return firstTotalIndex === -1
    ? []
    : [totals.map((total, index) => total ?? (index === firstTotalIndex - 1 ? 'Total' : ''))];
}

/** Runs in a worker process. */
export function renderReportPdf(input: ReportPdfInput): Promise<Buffer> {
  const { title, organisation, statuses, summary } = input;
  const flow = new PageFlow({
    title,
    author: organisation.name,
    layout: summary.columns.length > MAX_PORTRAIT_COLUMN_COUNT ? 'landscape' : 'portrait',
  });
  const selection = `${describePeriod(input)} · ${statuses.map(status => STATUS_LABELS[status]).join(', ')}`;
  flow.footerText = `${title} · ${selection}`;
  flow.addPage();
  drawLetterhead(flow, {
    organisation,
    title,
    reference: { label: 'Forms', text: summary.formCount.toLocaleString(organisation.locale) },
  });
  flow.drawBlocks([
    ...createTextBlocks(flow.pdf, selection, TEXT_STYLES.value, flow.width),
    createSpacerBlock(8),
  ]);
  drawTable(flow, {
    columns: summary.columns.map(({ label, type }) =>
      type === 'number' ? { label, align: 'right', weight: 0.6 } : { label },
    ),
    rows: summary.lines,
    totalRows: getTotalRows(summary.totals),
    textStyle: TEXT_STYLES.smallValue,
  });
  return flow.finish();
}
