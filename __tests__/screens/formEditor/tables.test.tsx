import { screen } from '@testing-library/react-native';
import { VIEWPORTS } from '../../../e2e/support/viewports';
import { defineTemplate, renderEditor, submitForm } from '../../support/editor';
import { enterText, pressButton, setWindowSize } from '../../support/renderApp';

const definition = defineTemplate([
  {
    id: 'parts',
    label: 'Parts',
    type: 'table',
    columns: [
      { id: 'name', label: 'Name', type: 'text', required: true },
      { id: 'qty', label: 'Qty', type: 'number' },
      { id: 'amount', label: 'Amount', type: 'calculated', formula: 'qty * 2.5', showTotal: true },
    ],
  },
]);

async function addRow(rowNumber: number, name: string, quantity: string) {
  await pressButton('Add row to Parts');
  await enterText(`Name, row ${rowNumber}`, name);
  await enterText(`Qty, row ${rowNumber}`, quantity);
}

describe.each(['phone', 'tablet'] as const)('on a %s', size => {
  beforeEach(() => setWindowSize(VIEWPORTS[size]));

  test('totals the calculated column', async () => {
    await renderEditor(definition);

    await addRow(1, 'Valve', '1');
    await addRow(2, 'Seal', '4');

    expect(screen.getByText('12.50')).toBeOnTheScreen();
  });

  test('removes a filled row after a confirmation', async () => {
    const { server } = await renderEditor(definition);
    await addRow(1, 'Valve', '1');
    await addRow(2, 'Seal', '4');

    await pressButton('Remove row 2');
    await pressButton('Remove row');

    expect((await submitForm(server)).values.parts).toEqual([
      { id: expect.any(String), cells: { name: 'Valve', qty: '1', amount: '2.50' } },
    ]);
  });

  test('shows the missing cell of an earlier row on Submit', async () => {
    await renderEditor(definition);
    await addRow(1, '', '1');
    await addRow(2, 'Seal', '4');

    await pressButton('Submit');

    expect(screen.getByLabelText('Name, row 1')).toHaveProp('placeholder', 'Required');
  });
});
