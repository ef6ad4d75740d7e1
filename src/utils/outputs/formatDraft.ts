import { parseNumberInput } from '@triplicate/form-engine';
import {
  OUTPUT_KIND_APPEARANCES,
  type CustomFileType,
  type OutputKind,
} from '../../config/outputKinds';
import type { Schemas } from '../../services/api/apiTypes';
import { decimalSeparator } from '../decimalSeparator';
import { STARTER_LAYOUTS } from './starterLayouts';

type InvoiceMapping = NonNullable<Schemas['InvoiceMapping']>;
type LineSource = InvoiceMapping['lineSources'][number];

/** Holds the properties of both kinds of line source; an empty id means "not chosen". */
export interface LineDraft {
  kind: LineSource['kind'];
  tableFieldId: string;
  descriptionColumnId: string;
  quantityColumnId: string;
  unitPriceColumnId: string;
  description: string;
  quantityFieldId: string;
  unitPriceFieldId: string;
  fixedUnitPrice: string;
}

export interface InvoiceDraft {
  lines: LineDraft[];
  customerNameFieldId: string;
  customerAddressFieldId: string;
  totalFieldId: string;
  totalIncludesTax: boolean;
  adjustmentLabel: string;
  currency: string;
  numberPrefix: string;
  taxLabel: string;
  taxRate: string;
  paymentTermDays: string;
  paymentNote: string;
}

/** An output format as it is typed. Properties of other kinds are present but not saved. */
export interface FormatDraft {
  name: string;
  kind: OutputKind;
  /** An invoice's template, and for other kinds the template of the preview. */
  templateId: string;
  mergeByWorkOrder: boolean;
  extraData: { name: string; value: string }[];
  settings: Required<Schemas['OutputSettings']>;
  fileType: CustomFileType;
  templateText: string;
  invoice: InvoiceDraft;
}

export const EMPTY_LINE_DRAFT: LineDraft = {
  kind: 'field',
  tableFieldId: '',
  descriptionColumnId: '',
  quantityColumnId: '',
  unitPriceColumnId: '',
  description: '',
  quantityFieldId: '',
  unitPriceFieldId: '',
  fixedUnitPrice: '',
};

const EMPTY_INVOICE_DRAFT: InvoiceDraft = {
  lines: [],
  customerNameFieldId: '',
  customerAddressFieldId: '',
  totalFieldId: '',
  totalIncludesTax: false,
  adjustmentLabel: 'Adjustment to agreed total',
  currency: '',
  numberPrefix: 'INV-',
  taxLabel: 'Tax',
  taxRate: '',
  paymentTermDays: '30',
  paymentNote: '',
};

/** The regions whose offices use US Letter paper. */
const LETTER_LOCALE = /-(US|CA|MX|PH)$/;

export function createFormatDraft(kind: OutputKind, locale: string, templateId = ''): FormatDraft {
  return {
    name: OUTPUT_KIND_APPEARANCES[kind].defaultName,
    kind,
    templateId,
    mergeByWorkOrder: false,
    extraData: [],
    settings: {
      pageSize: LETTER_LOCALE.test(locale) ? 'LETTER' : 'A4',
      hideEmptyFields: false,
      includeLargePhotos: false,
      includeAuditTrail: false,
      footerText: '',
    },
    fileType: 'csv',
    templateText: STARTER_LAYOUTS.csv,
    invoice: EMPTY_INVOICE_DRAFT,
  };
}

/** Returns null for text that is empty or not a number. */
export function parseDecimal(text: string): string | null {
  const result = parseNumberInput(text, decimalSeparator);
  return typeof result === 'string' ? result : null;
}

const toTypedDecimal = (decimal: string | null | undefined): string =>
  (decimal ?? '').replace('.', decimalSeparator);

function toLineDraft(source: LineSource): LineDraft {
  return source.kind === 'table'
    ? { ...EMPTY_LINE_DRAFT, ...source, quantityColumnId: source.quantityColumnId ?? '' }
    : {
        ...EMPTY_LINE_DRAFT,
        description: source.description,
        quantityFieldId: source.quantityFieldId ?? '',
        unitPriceFieldId: source.unitPriceFieldId ?? '',
        fixedUnitPrice: toTypedDecimal(source.fixedUnitPrice),
      };
}

function toInvoiceDraft({ lineSources, ...mapping }: InvoiceMapping): InvoiceDraft {
  return {
    ...EMPTY_INVOICE_DRAFT,
    ...mapping,
    lines: lineSources.map(toLineDraft),
    customerAddressFieldId: mapping.customerAddressFieldId ?? '',
    totalFieldId: mapping.totalFieldId ?? '',
    currency: mapping.currency ?? '',
    taxRate: mapping.taxRate === '0' ? '' : toTypedDecimal(mapping.taxRate),
    paymentTermDays: String(mapping.paymentTermDays ?? ''),
  };
}

export function toFormatDraft(format: Schemas['OutputFormat']): FormatDraft {
  const defaults = createFormatDraft(format.kind, '', format.templateId ?? '');
  return {
    ...defaults,
    name: format.name,
    mergeByWorkOrder: format.mergeByWorkOrder,
    extraData: format.extraData ?? [],
    settings: { ...defaults.settings, ...format.settings },
    fileType: format.fileType ?? defaults.fileType,
    templateText: format.templateText ?? defaults.templateText,
    invoice: format.invoiceMapping ? toInvoiceDraft(format.invoiceMapping) : defaults.invoice,
  };
}

function toLineSource(line: LineDraft): LineSource {
  return line.kind === 'table'
    ? {
        kind: 'table',
        tableFieldId: line.tableFieldId,
        descriptionColumnId: line.descriptionColumnId,
        quantityColumnId: line.quantityColumnId || null,
        unitPriceColumnId: line.unitPriceColumnId,
      }
    : {
        kind: 'field',
        description: line.description,
        quantityFieldId: line.quantityFieldId || null,
        unitPriceFieldId: line.unitPriceFieldId || null,
        fixedUnitPrice: line.unitPriceFieldId ? null : parseDecimal(line.fixedUnitPrice),
      };
}

function toInvoiceMapping({ lines, ...draft }: InvoiceDraft): InvoiceMapping {
  return {
    ...draft,
    lineSources: lines.map(toLineSource),
    customerAddressFieldId: draft.customerAddressFieldId || null,
    totalFieldId: draft.totalFieldId || null,
    adjustmentLabel: draft.adjustmentLabel.trim() || EMPTY_INVOICE_DRAFT.adjustmentLabel,
    currency: draft.currency.trim().toUpperCase() || null,
    taxLabel: draft.taxLabel.trim() || EMPTY_INVOICE_DRAFT.taxLabel,
    taxRate: parseDecimal(draft.taxRate) ?? '0',
    paymentTermDays: draft.paymentTermDays.trim() === '' ? null : Number(draft.paymentTermDays),
  };
}

/** `draft` must be free of errors. Extra data rows without a name are dropped. */
export function toFormatInput(draft: FormatDraft): Schemas['OutputFormatInput'] {
  const { name, kind, mergeByWorkOrder, settings, fileType, templateText, templateId } = draft;
  return {
    name,
    kind,
    mergeByWorkOrder,
    settings,
    extraData: draft.extraData.filter(item => item.name.trim() !== ''),
    ...(kind === 'custom' && { fileType, templateText }),
    ...(kind === 'invoice' && { templateId, invoiceMapping: toInvoiceMapping(draft.invoice) }),
  };
}
