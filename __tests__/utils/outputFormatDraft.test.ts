import { findDraftErrors } from '../../src/utils/outputs/findDraftErrors';
import {
  createFormatDraft,
  EMPTY_LINE_DRAFT,
  toFormatDraft,
  toFormatInput,
  type InvoiceDraft,
} from '../../src/utils/outputs/formatDraft';
import { getLayoutPlaceholders } from '../../src/utils/outputs/layoutPlaceholders';
import type { Schemas } from '../../src/services/api/apiTypes';

const CALL_OUT_LINE = { ...EMPTY_LINE_DRAFT, description: 'Call-out', fixedUnitPrice: '45.5' };

function createInvoiceDraft(overrides: Partial<InvoiceDraft> = {}) {
  const draft = createFormatDraft('invoice', 'en-GB', 'template');
  const invoice = {
    ...draft.invoice,
    customerNameFieldId: 'customer',
    lines: [CALL_OUT_LINE],
    ...overrides,
  };
  return { ...draft, invoice };
}

test('saves an opened invoice format unchanged', () => {
  const input = toFormatInput(createInvoiceDraft({ taxRate: '7.7', paymentTermDays: '' }));

  expect(toFormatInput(toFormatDraft(input as Schemas['OutputFormat']))).toEqual(input);
});

test('does not bind a PDF format to the template of its preview', () => {
  expect(toFormatInput(createFormatDraft('pdf', 'en-GB', 'template')).templateId).toBeUndefined();
});

test('starts with US Letter for an organisation in the United States', () => {
  expect(createFormatDraft('pdf', 'en-US').settings.pageSize).toBe('LETTER');
});

test.each(['101', '-1', '2o', '1,.2'])('refuses the tax rate %s', taxRate => {
  expect(findDraftErrors(createInvoiceDraft({ taxRate }))).toMatchObject([
    { path: 'invoice.taxRate' },
  ]);
});

test('refuses a single line without a price', () => {
  const lines = [{ ...CALL_OUT_LINE, fixedUnitPrice: '' }];

  expect(findDraftErrors(createInvoiceDraft({ lines }))).toMatchObject([
    { path: 'invoice.lines.0.fixedUnitPrice' },
  ]);
});

test('marks the second use of an extra data name', () => {
  const extraData = [
    { name: 'Code', value: '1' },
    { name: 'Code ', value: '2' },
  ];

  const errors = findDraftErrors({ ...createFormatDraft('xml', 'en-GB'), extraData });

  expect(errors).toMatchObject([{ path: 'extraData.1.name' }]);
});

test('quotes an extra data name that is not a Liquid identifier', () => {
  const extraData = [{ name: 'Cost "A"', value: '1' }];

  const [placeholder] = getLayoutPlaceholders(undefined, { fileType: 'csv', extraData });

  expect(placeholder.value).toBe('{{ extra["Cost \\"A\\""] }}');
});
