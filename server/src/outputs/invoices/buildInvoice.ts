import { isDecimalString } from '@triplicate/form-engine';
import { addDays, formatISO, parseISO } from 'date-fns';

import type { InvoiceLineSource, InvoiceMapping } from '../formatSchemas';
import { toZonedDate, type RegionalSettings } from '../rendering/formatting';
import { resolveSections, type Answer } from '../rendering/resolveForm';
import type { OutputForm } from '../rendering/types';
import { calculateAmounts, type BilledItem } from './calculateAmounts';
import type { InvoiceContent } from './types';

function findAnswer(answers: Answer[], fieldId: string | null): Answer | undefined {
  return answers.find(answer => answer.field.id === fieldId);
}

/** Returns null for an empty value, and for a formula that yields text. */
function toDecimal(value: Answer['value'] | undefined): string | null {
  return isDecimalString(value) ? value : null;
}

/** As in a formula, a product with an empty operand is empty, and so is not billed. */
function createItems(
  description: string,
  quantity: string | null,
  unitPrice: string | null,
): BilledItem[] {
  return quantity === null || unitPrice === null ? [] : [{ description, quantity, unitPrice }];
}

export function getBilledItems(source: InvoiceLineSource, answers: Answer[]): BilledItem[] {
  if (source.kind === 'field') {
    const { description, quantityFieldId, unitPriceFieldId, fixedUnitPrice } = source;
    return createItems(
      description,
      quantityFieldId === null ? '1' : toDecimal(findAnswer(answers, quantityFieldId)?.value),
      fixedUnitPrice ?? toDecimal(findAnswer(answers, unitPriceFieldId)?.value),
    );
  }
  return (findAnswer(answers, source.tableFieldId)?.table?.rows ?? []).flatMap(({ cells }) => {
    const findCell = (columnId: string): (typeof cells)[number] | undefined =>
      cells.find(cell => cell.column.id === columnId);
    return createItems(
      findCell(source.descriptionColumnId)?.text ?? '',
      source.quantityColumnId === null ? '1' : toDecimal(findCell(source.quantityColumnId)?.value),
      toDecimal(findCell(source.unitPriceColumnId)?.value),
    );
  });
}

/** A field that is hidden or missing counts as empty; `prepareInvoice` checks that this is right. */
export function buildInvoiceContent(
  form: Pick<OutputForm, 'definition' | 'values'>,
  mapping: InvoiceMapping,
  regional: RegionalSettings,
  issuedAt: Date,
): InvoiceContent {
  const answers = resolveSections(form, regional).flatMap(section => section.answers);
  const items = mapping.lineSources.flatMap(source => getBilledItems(source, answers));
  const issueDate = toZonedDate(issuedAt, regional.timeZone);
  const { paymentTermDays, taxLabel, taxRate, paymentNote } = mapping;
  return {
    ...calculateAmounts(
      items,
      toDecimal(findAnswer(answers, mapping.totalFieldId)?.value),
      mapping,
    ),
    customerName: findAnswer(answers, mapping.customerNameFieldId)?.text ?? '',
    customerAddress: findAnswer(answers, mapping.customerAddressFieldId)?.text ?? '',
    currency: mapping.currency ?? regional.currency,
    taxLabel,
    taxRate,
    issueDate,
    dueDate:
      paymentTermDays === null
        ? null
        : formatISO(addDays(parseISO(issueDate), paymentTermDays), { representation: 'date' }),
    paymentNote,
  };
}
