import {
  getFields,
  type Field,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { EMPTY_LINE_DRAFT, type InvoiceDraft, type LineDraft } from './formatDraft';

type Input = Field | TableColumn;

export const isNumberInput = ({ type }: Input): boolean =>
  type === 'number' || type === 'calculated';

export const isTextInput = (input: Input): boolean =>
  ['text', 'option', 'calculated'].includes(input.type) &&
  !('staticText' in input && input.staticText);

export function suggestTableLine(table: Field | undefined): LineDraft {
  const columns = table?.columns ?? [];
  const typedNumbers = columns.filter(column => column.type === 'number');
  const price = typedNumbers.find(column => column.isCurrency) ?? typedNumbers.at(-1);
  return {
    ...EMPTY_LINE_DRAFT,
    kind: 'table',
    tableFieldId: table?.id ?? '',
    descriptionColumnId: columns.find(isTextInput)?.id ?? '',
    quantityColumnId: typedNumbers.find(column => column !== price)?.id ?? '',
    unitPriceColumnId: price?.id ?? '',
  };
}

/** Guesses which fields an invoice reads. The administrator checks the guess in the preview. */
export function suggestInvoiceMapping(definition: TemplateDefinition): Partial<InvoiceDraft> {
  const fields = getFields(definition);
  const textFields = fields.filter(isTextInput);
  const findTextField = (labelPattern: RegExp): Field | undefined =>
    textFields.find(field => labelPattern.test(field.label) && field.textFormat !== 'email');
  const titleField = textFields.find(field => field.id === definition.titleFieldId);
  const calculatedFields = fields.filter(field => field.type === 'calculated');
  const totalField =
    calculatedFields.filter(field => field.isCurrency).at(-1) ??
    calculatedFields.find(field => /^(grand )?total$/i.test(field.label));
  return {
    lines: fields
      .filter(field => field.columns?.some(column => column.isCurrency))
      .map(suggestTableLine),
    customerNameFieldId: (findTextField(/^(customer|client)( name)?$/i) ?? titleField)?.id ?? '',
    customerAddressFieldId: findTextField(/address/i)?.id ?? '',
    totalFieldId: totalField?.id ?? '',
  };
}
