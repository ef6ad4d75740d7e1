import { expect, test } from 'vitest';
import { buildDefinition } from '../support/fixtures';
import { buildOutputForm, renderFile } from './renderFixtures';

const DEFINITION = buildDefinition([
  { id: 'small', type: 'number', decimals: 2 },
  { id: 'large', type: 'number', decimals: 2 },
  { id: 'unanswered', type: 'number' },
  {
    id: 'parts',
    type: 'table',
    columns: [{ id: 'price', label: 'Price', type: 'number', decimals: 2 }],
  },
]);
const VALUES = {
  small: '9.00',
  large: '1250.00',
  parts: ['10.10', '0.20', '9.00'].map(price => ({ id: price, cells: { price } })),
};

async function renderText(templateText: string) {
  const format = { kind: 'custom', fileType: 'text', templateText };
  return String(await renderFile(buildOutputForm(DEFINITION, VALUES), format));
}

test.each([
  ['0.1 | plus: 0.2', '0.3'],
  ['0.3 | minus: 0.1', '0.2'],
  ['1.15 | times: 3 | round: 1', '3.5'],
  ['0.3 | divided_by: 0.1 | floor', '3'],
  ['7 | divided_by: 2, true', '3'],
  ['1 | divided_by: 0', ''],
  ['0.3 | modulo: 0.1', '0'],
  ['-1 | modulo: 3', '2'],
  ['-1.005 | round: 2', '-1.01'],
  ['-0.001 | round: 2', '0'],
  ['-1.5 | floor', '-2'],
  ['-1.5 | ceil', '-1'],
  ['"-12345678901234567.89" | abs', '12345678901234567.89'],
  ['form.values.small | at_least: form.values.large', '1250'],
  ['form.values.small | at_most: form.values.large', '9'],
  ['form.values.unanswered | plus: 1', '1'],
  ['form.values.parts | sum: "price"', '19.3'],
  ['form.values.parts | sort: "price" | map: "price" | join: " "', '0.20 9.00 10.10'],
  ['"b,a" | split: "," | sort | join: " "', 'a b'],
  ['1 | plus: 1 | json', '2'],
])('calculates %s as "%s"', async (expression, expectedText) => {
  expect(await renderText(`{{ ${expression} }}`)).toBe(expectedText);
});

test.each([
  ['form.values.small < form.values.large', true],
  ['form.values.small >= form.values.large', false],
  ['form.values.small == 9', true],
  ['form.values.small != 9', false],
  ['"007" == "7"', false],
  ['form.values.unanswered == blank', true],
])('evaluates %s as %s', async (condition, expectedResult) => {
  expect(await renderText(`{% if ${condition} %}true{% else %}false{% endif %}`)).toBe(
    String(expectedResult),
  );
});

test('refuses to calculate with formatted text, which would read 1,250.00 as 1', async () => {
  await expect(renderText('{{ form.text.large | plus: 1 }}')).rejects.toMatchObject({
    code: 'invalidOutputTemplate',
  });
});
