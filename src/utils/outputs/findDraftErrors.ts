import type { FieldPath } from 'react-hook-form';
import { parseDecimal, type FormatDraft, type InvoiceDraft, type LineDraft } from './formatDraft';

export interface DraftError {
  path: FieldPath<FormatDraft>;
  message: string;
}

const MAX_PAYMENT_TERM_DAYS = 365;
const PRICE_PATTERN = /^-?\d{1,15}(\.\d{1,6})?$/;
const PERCENTAGE_PATTERN = /^(100|\d{1,2}(\.\d{1,4})?)$/;

const isBlank = (text: string): boolean => text.trim() === '';

function reportIf(isInvalid: boolean, path: DraftError['path'], message: string): DraftError[] {
  return isInvalid ? [{ path, message }] : [];
}

function findLineErrors(line: LineDraft, index: number): DraftError[] {
  const path = `invoice.lines.${index}` as const;
  if (line.kind === 'table') {
    return [
      ...reportIf(!line.tableFieldId, `${path}.tableFieldId`, 'Choose a table.'),
      ...reportIf(!line.descriptionColumnId, `${path}.descriptionColumnId`, 'Choose a column.'),
      ...reportIf(!line.unitPriceColumnId, `${path}.unitPriceColumnId`, 'Choose a column.'),
    ];
  }
  const hasPrice =
    line.unitPriceFieldId !== '' || PRICE_PATTERN.test(parseDecimal(line.fixedUnitPrice) ?? '');
  return [
    ...reportIf(isBlank(line.description), `${path}.description`, 'Describe this charge.'),
    ...reportIf(!hasPrice, `${path}.fixedUnitPrice`, 'Enter a price, such as 45.'),
  ];
}

function findInvoiceErrors(invoice: InvoiceDraft): DraftError[] {
  const { lines, customerNameFieldId, taxRate, currency, paymentTermDays } = invoice;
  return [
    ...reportIf(!customerNameFieldId, 'invoice.customerNameFieldId', 'Choose who is billed.'),
    ...reportIf(lines.length === 0, 'invoice.lines', 'Add at least one charge.'),
    ...lines.flatMap(findLineErrors),
    ...reportIf(
      !isBlank(taxRate) && !PERCENTAGE_PATTERN.test(parseDecimal(taxRate) ?? ''),
      'invoice.taxRate',
      'Enter a rate from 0 to 100.',
    ),
    ...reportIf(
      !/^([a-z]{3})?$/i.test(currency.trim()),
      'invoice.currency',
      'Enter three letters, such as EUR.',
    ),
    ...reportIf(
      !/^\d*$/.test(paymentTermDays.trim()) || Number(paymentTermDays) > MAX_PAYMENT_TERM_DAYS,
      'invoice.paymentTermDays',
      `Enter up to ${MAX_PAYMENT_TERM_DAYS} whole days.`,
    ),
  ];
}

function findExtraDataErrors(extraData: FormatDraft['extraData']): DraftError[] {
  const names = extraData.map(item => item.name.trim());
  return extraData.flatMap(({ name, value }, index) => {
    const path = `extraData.${index}.name` as const;
    return isBlank(name)
      ? reportIf(!isBlank(value), path, 'Enter a name.')
      : reportIf(names.indexOf(name.trim()) < index, path, 'This name is already used.');
  });
}

export function findDraftErrors(draft: FormatDraft): DraftError[] {
  const isInvoice = draft.kind === 'invoice';
  return [
    ...reportIf(isBlank(draft.name), 'name', 'Enter a name.'),
    ...reportIf(isInvoice && !draft.templateId, 'templateId', 'Choose a template.'),
    ...(isInvoice && draft.templateId ? findInvoiceErrors(draft.invoice) : []),
    ...reportIf(
      draft.kind === 'custom' && isBlank(draft.templateText),
      'templateText',
      'Write the layout of the file.',
    ),
    ...findExtraDataErrors(draft.extraData),
  ];
}
