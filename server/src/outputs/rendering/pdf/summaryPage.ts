import { drawLetterhead } from '../../../pdf/letterhead';
import { createTitleRow, drawTable, type Table } from '../../../pdf/table';
import { createTextBlocks } from '../../../pdf/text';
import { TEXT_STYLES } from '../../../pdf/theme';
import { sumAmounts } from '../../invoices/calculateAmounts';
import { formatDate, formatMoney, formatTimestamp } from '../formatting';
import type { RenderRequest } from '../types';
import { SECTION_GAP, type PdfContext } from './context';
import { drawDetailBoxes } from './detailBoxes';
import { getInvoiceNumberText } from './invoicePages';

function getFormTable({ flow, forms, organisation }: PdfContext): Table {
  return {
    headers: [createTitleRow(flow, 'Forms in this document')],
    columns: [
      { label: 'No.', weight: 0.5, align: 'right' },
      { label: 'Form', weight: 2.5 },
      { label: 'Title', weight: 3 },
      { label: 'Submitted by', weight: 2 },
      { label: 'Submitted', weight: 2.4 },
    ],
    rows: forms.map((form, index) => [
      String(index + 1),
      form.templateName,
      form.title ?? '',
      form.submittedBy ?? '',
      form.submittedAt ? formatTimestamp(form.submittedAt, organisation) : '',
    ]),
  };
}

function getInvoiceTable({ flow, forms, organisation }: PdfContext): Table {
  const invoices = forms.flatMap(form => form.invoice ?? []);
  const currencies = [...new Set(invoices.map(invoice => invoice.currency))];
  return {
    headers: [createTitleRow(flow, 'Invoices in this document')],
    columns: [
      { label: 'Invoice number', weight: 2 },
      { label: 'Date', weight: 2 },
      { label: 'Customer', weight: 4 },
      { label: 'Amount invoiced', weight: 2, align: 'right', isShaded: true },
    ],
    rows: invoices.map(invoice => [
      getInvoiceNumberText(invoice),
      formatDate(invoice.issueDate, organisation),
      invoice.customerName,
      formatMoney(invoice.amountDue, { ...organisation, currency: invoice.currency }),
    ]),
    totalRows: currencies.map(currency => {
      const amounts = invoices.filter(invoice => invoice.currency === currency);
      const total = sumAmounts(amounts.map(invoice => invoice.amountDue)).toFixed(2);
      return ['', '', 'Total invoiced', formatMoney(total, { ...organisation, currency })];
    }),
  };
}

/** Draws the first page of an output that is merged by work order. */
export function drawSummaryPage(
  context: PdfContext,
  { workOrder, revision }: NonNullable<RenderRequest['merge']>,
): void {
  const { flow, format, forms, organisation } = context;
  const isInvoice = format.kind === 'invoice';
  flow.addPage();
  drawLetterhead(flow, {
    organisation,
    title: isInvoice ? 'Invoice summary' : 'Work order summary',
    reference: { label: 'Work order', text: workOrder },
  });
  drawDetailBoxes(flow, null, [
    { name: 'Revision', value: String(revision) },
    { name: isInvoice ? 'Invoices' : 'Forms', value: String(forms.length) },
  ]);
  drawTable(flow, isInvoice ? getInvoiceTable(context) : getFormTable(context));
  flow.y += SECTION_GAP;
  const note = isInvoice
    ? 'This summary is not a new invoice. Pay each invoice that follows only once.'
    : 'Each revision contains all the forms of the revisions before it.';
  flow.drawBlocks(createTextBlocks(flow.pdf, note, TEXT_STYLES.note, flow.width));
}
