import { stackFields } from '../../e2e/support/acceptanceTemplates';
import { suggestInvoiceMapping } from '../../src/utils/outputs/suggestInvoiceMapping';

test.each([
  ['a money field', { label: 'To pay', isCurrency: true }, 'result'],
  ['a field called Total that is not shown as money', { label: 'Total' }, 'result'],
  ['no total of another quantity', { label: 'Total hours' }, ''],
])('suggests %s as the signed total', (_description, settings, expectedFieldId) => {
  const fields = stackFields([{ id: 'result', type: 'calculated', formula: '1', ...settings }]);
  const definition = { signLockedFieldIds: [], sections: [{ id: 'work', title: 'Work', fields }] };

  expect(suggestInvoiceMapping(definition).totalFieldId).toBe(expectedFieldId);
});
