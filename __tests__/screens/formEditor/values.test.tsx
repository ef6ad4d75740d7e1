import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { stackFields } from '../../../e2e/support/acceptanceTemplates';
import {
  chooseOption,
  defineTemplate,
  renderEditor,
  submitForm,
  YES_NO_OPTIONS,
} from '../../support/editor';
import { enterText, pressButton } from '../../support/renderApp';

const numberTemplate = defineTemplate([{ id: 'hours', label: 'Hours', type: 'number', max: 5000 }]);

const colourOptions = ['Red', 'Green', 'Blue', 'Black', 'White'].map(label => ({
  value: label.toLowerCase(),
  label,
}));

test('stores 12,5 as 12.5', async () => {
  const { server } = await renderEditor(numberTemplate);

  await enterText('Hours', '12,5');

  expect((await submitForm(server)).values).toEqual({ hours: '12.5' });
});

test('keeps a trailing separator on screen while a number is typed', async () => {
  await renderEditor(numberTemplate);

  fireEvent.changeText(screen.getByLabelText('Hours'), '12,');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('12,');
});

test.each([
  ['1,.2', 'This is not a number'],
  ['1,250', /Leave out the thousands separator/],
  ['5001', 'Must be 5000 or less'],
])('keeps %s as typed, marks it and blocks Submit', async (text, message) => {
  await renderEditor(numberTemplate);

  await enterText('Hours', text);
  await pressButton('Submit');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('1 answer needs correcting:')).toBeOnTheScreen();
});

test('removes control characters from pasted text', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'note', label: 'Note', type: 'text' }]),
  );

  await enterText('Note', 'A\u0000B\u000bC <&> 😀');

  expect((await submitForm(server)).values).toEqual({ note: 'ABC <&> 😀' });
});

test('warns of a division by zero', async () => {
  await renderEditor(
    defineTemplate([
      { id: 'hours', label: 'Hours', type: 'number' },
      { id: 'rate', label: 'Rate', type: 'calculated', formula: '100 / hours' },
    ]),
  );

  await enterText('Hours', '0');

  expect(screen.getByText('Cannot divide by zero')).toBeOnTheScreen();
});

test('stores the picked day unchanged', async () => {
  const { server, device } = await renderEditor(
    defineTemplate([{ id: 'due', label: 'Due', type: 'date' }]),
  );
  device.pickerQueues.dates.push('2027-03-01');

  await pressButton('Due: Choose');
  await screen.findByText(/^(Mar 1,|1 Mar) 2027$/);

  expect((await submitForm(server)).values).toEqual({ due: '2027-03-01' });
});

test('records the time of a tap in a timestamp', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'arrived', label: 'Arrived', type: 'timestamp' }]),
  );
  const startTime = Date.now() - 1000;

  await pressButton('Arrived: Record the time');

  const { values } = await submitForm(server);
  expect(Date.parse(values.arrived as string)).toBeGreaterThanOrEqual(startTime);
});

test('stores a ticked checkbox', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'tested', label: 'Tested', type: 'checkbox' }]),
  );

  await userEvent.press(screen.getByRole('checkbox', { name: 'Tested' }));

  expect((await submitForm(server)).values).toEqual({ tested: true });
});

test('stores several selections from the picker of a long option list', async () => {
  const { server } = await renderEditor(
    defineTemplate([
      { id: 'wires', label: 'Wires', type: 'option', multiple: true, options: colourOptions },
    ]),
  );

  await pressButton('Wires: Choose');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Red' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Black' }));
  await pressButton('Done');

  expect((await submitForm(server)).values).toEqual({ wires: ['red', 'black'] });
});

test('removes an option when its condition becomes false', async () => {
  await renderEditor(
    defineTemplate([
      { id: 'live', label: 'Live', type: 'option', options: YES_NO_OPTIONS },
      {
        id: 'action',
        label: 'Action',
        type: 'option',
        options: [
          { value: 'repair', label: 'Repair', showIf: 'live <> yes' },
          { value: 'isolate', label: 'Isolate' },
        ],
      },
    ]),
  );
  await chooseOption('Action', 'Repair');

  await chooseOption('Live', 'Yes');

  expect(screen.queryByRole('radio', { name: 'Repair' })).toBeNull();
});

test('leaves a hidden amount out of the total on screen', async () => {
  const definition = defineTemplate([
    { id: 'labour', label: 'Labour', type: 'number', defaultValue: '100' },
    { id: 'damage', label: 'Damage', type: 'option', options: YES_NO_OPTIONS, defaultValue: 'yes' },
    { id: 'total', label: 'Total', type: 'calculated', formula: 'SUM(labour, repair)' },
  ]);
  definition.sections.push({
    id: 'repairs',
    title: 'Repairs',
    showIf: 'damage = yes',
    fields: stackFields([{ id: 'repair', label: 'Repair', type: 'number', defaultValue: '400' }]),
  });
  await renderEditor(definition);
  expect(screen.getByText('500.00')).toBeOnTheScreen();

  await chooseOption('Damage', 'No');

  expect(screen.getByText('100.00')).toBeOnTheScreen();
});

test('chooses the keyboard by the kind of value', async () => {
  await renderEditor(
    defineTemplate([
      { id: 'count', label: 'Count', type: 'number', decimals: 0, min: 0 },
      { id: 'price', label: 'Price', type: 'number', min: 0 },
      { id: 'celsius', label: 'Celsius', type: 'number' },
      { id: 'email', label: 'Email', type: 'text', textFormat: 'email' },
      { id: 'phone', label: 'Phone', type: 'text', textFormat: 'phone' },
    ]),
  );

  const keyboardTypes = ['Count', 'Price', 'Celsius', 'Email', 'Phone'].map(
    label => screen.getByLabelText(label).props.keyboardType,
  );

  expect(keyboardTypes).toEqual([
    'number-pad',
    'decimal-pad',
    expect.stringMatching(/^(numbers-and-punctuation|numeric)$/),
    'email-address',
    'phone-pad',
  ]);
});
