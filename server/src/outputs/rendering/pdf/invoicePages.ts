import Big from 'big.js';

import { drawLetterhead } from '../../../pdf/letterhead';
import { createTitleRow, drawTable } from '../../../pdf/table';
import {
  createSpacerBlock,
  createTextBlocks,
  drawBlocks,
  getBlocksHeight,
  type Block,
  type TextStyle,
} from '../../../pdf/text';
import { PDF_COLORS, TEXT_STYLES } from '../../../pdf/theme';
import { hasCharges } from '../../invoices/calculateAmounts';
import type { Invoice } from '../../invoices/types';
import { formatDate, formatMoney, formatQuantity, type RegionalSettings } from '../formatting';
import type { OutputForm } from '../types';
import { SECTION_GAP, type PdfContext } from './context';
import { drawDetailBoxes } from './detailBoxes';

const TOTALS_WIDTH = 240;
const TOTALS_PADDING = 7;

export function getInvoiceNumberText(invoice: Invoice): string {
  return invoice.number ?? (hasCharges(invoice) ? 'Preview' : 'Nothing to invoice');
}

function drawCustomer({ flow }: PdfContext, invoice: Invoice): void {
  const width = flow.width * 0.6;
  flow.drawBlocks([
    createSpacerBlock(SECTION_GAP),
    ...createTextBlocks(flow.pdf, 'BILL TO', TEXT_STYLES.sectionTitle, width),
    createSpacerBlock(2),
    ...createTextBlocks(flow.pdf, invoice.customerName, TEXT_STYLES.heading, width),
    ...createTextBlocks(flow.pdf, invoice.customerAddress, TEXT_STYLES.value, width),
    createSpacerBlock(2 * SECTION_GAP),
  ]);
}

function getLineRows(invoice: Invoice, regional: RegionalSettings): string[][] {
  const lines = invoice.lines.filter(line => !(line.isAdjustment && new Big(line.amount).eq(0)));
  const rows = lines.map(({ description, quantity, unitPrice, amount, isAdjustment }) => [
    description,
    isAdjustment ? '' : formatQuantity(quantity, regional),
    isAdjustment ? '' : formatMoney(unitPrice, regional),
    formatMoney(amount, regional),
  ]);
  return new Big(invoice.roundingAmount).eq(0)
    ? rows
    : [...rows, ['Rounding', '', '', formatMoney(invoice.roundingAmount, regional)]];
}

/** Returns one block, so that the totals stay together on a page. */
function createTotalsBlock(
  { flow }: PdfContext,
  invoice: Invoice,
  regional: RegionalSettings,
): Block {
  const { pdf } = flow;
  const textWidth = TOTALS_WIDTH - 2 * TOTALS_PADDING;

  function createTotalLine(label: string, amount: string, style: TextStyle): Block {
    const amountText = formatMoney(amount, regional);
    const labelBlocks = createTextBlocks(pdf, label, { ...style, align: 'left' }, textWidth / 2);
    const amountBlocks = createTextBlocks(pdf, amountText, { ...style, align: 'right' }, textWidth);
    return {
      height: Math.max(getBlocksHeight(labelBlocks), getBlocksHeight(amountBlocks)) + 6,
      draw: (x, y) =>
        [labelBlocks, amountBlocks].forEach(blocks =>
          drawBlocks(blocks, x + TOTALS_PADDING, y + 3),
        ),
    };
  }

  const taxLabel = `${invoice.taxLabel} ${formatQuantity(invoice.taxRate, regional)}%`;
  const taxLines = new Big(invoice.taxRate).eq(0)
    ? []
    : [
        createTotalLine('Total before tax', invoice.total, TEXT_STYLES.value),
        createTotalLine(taxLabel, invoice.taxAmount, TEXT_STYLES.value),
      ];
  const dueStyle = { ...TEXT_STYLES.heading, color: PDF_COLORS.white };
  const dueLine = createTotalLine('Amount due', invoice.amountDue, dueStyle);
  const dueOffset = getBlocksHeight(taxLines) + SECTION_GAP;
  return {
    height: dueOffset + dueLine.height + 8,
    draw: (left, y) => {
      const x = left + flow.width - TOTALS_WIDTH;
      drawBlocks(taxLines, x, y + 6);
      pdf
        .roundedRect(x, y + dueOffset, TOTALS_WIDTH, dueLine.height + 8, 4)
        .fill(PDF_COLORS.primary);
      dueLine.draw(x, y + dueOffset + 4);
    },
  };
}

/** Draws one invoice from a new page. */
export function drawInvoicePages(context: PdfContext, form: OutputForm, invoice: Invoice): void {
  const { flow, format, organisation } = context;
  const regional = { ...organisation, currency: invoice.currency };
  const reference = { label: 'Invoice number', text: getInvoiceNumberText(invoice) };
  flow.addPage();
  drawLetterhead(flow, { organisation, title: 'Invoice', reference });
  drawCustomer(context, invoice);

  const details = [
    { name: 'Invoice date', value: formatDate(invoice.issueDate, regional) },
    { name: 'Due date', value: invoice.dueDate ? formatDate(invoice.dueDate, regional) : '' },
    { name: 'Work order', value: form.workOrder ?? '' },
    { name: 'For', value: form.templateName },
  ].filter(detail => detail.value !== '');
  drawDetailBoxes(flow, null, details, details.length);

  drawTable(flow, {
    headers: [createTitleRow(flow, 'Charges')],
    columns: [
      { label: 'Description', weight: 5 },
      { label: 'Quantity', weight: 1.2, align: 'right' },
      { label: 'Unit price', weight: 1.6, align: 'right' },
      { label: 'Amount', weight: 1.8, align: 'right', isShaded: true },
    ],
    rows: getLineRows(invoice, regional),
  });
  flow.drawBlocks([createTotalsBlock(context, invoice, regional)]);
  flow.y += 2 * SECTION_GAP;

  if (invoice.paymentNote !== '') {
    drawDetailBoxes(flow, 'How to pay', [{ name: '', value: invoice.paymentNote }]);
  }
  drawDetailBoxes(flow, 'Additional information', format.extraData);
}
