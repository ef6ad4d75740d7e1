import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import * as formInputModule from '../../../src/components/fields/useFormInput';
import * as inputValueModule from '../../../src/components/fields/useInputValue';
import * as inboxFiltersModule from '../../../src/utils/inboxFilters';
import { VIEWPORTS } from '../../../e2e/support/viewports';
import { defineTemplate, drawStroke, openSignaturePad, renderEditor } from '../../support/editor';
import { enterText, pressButton, setWindowSize } from '../../support/renderApp';

const inputHookModules = { useInputStatus: formInputModule, useInputValue: inputValueModule };

/**
 * Returns a reader of the rendered field ids. A box calls `useInputStatus` once per render, and the
 * part of it that shows the value calls `useInputValue`.
 */
function recordRenders(hookName: 'useInputStatus' | 'useInputValue') {
  const spy = jest.spyOn(inputHookModules[hookName], hookName);
  return () => spy.mock.calls.map(([{ fieldId }]) => fieldId).sort();
}

function listFocusedLabels(input) {
  return input.parent.instance.focus.mock.contexts.map(({ props }) => props['aria-label']);
}

afterEach(() => jest.restoreAllMocks());

function defineLargeTemplate() {
  const indexes = Array.from({ length: 1000 }, (_, index) => index);
  return defineTemplate(
    indexes.flatMap(index => [
      { id: `input${index}`, label: `Input ${index}`, type: 'number' as const },
      {
        id: `result${index}`,
        label: `Result ${index}`,
        type: 'calculated' as const,
        formula: `input${index < 3 ? 0 : index} * 2`,
      },
    ]),
  );
}

test('renders only the edited field and its three dependents, once each', async () => {
  await renderEditor(defineLargeTemplate());
  fireEvent.changeText(screen.getByLabelText('Input 0'), '1');
  const getRenderedIds = recordRenders('useInputValue');

  fireEvent.changeText(screen.getByLabelText('Input 0'), '12');

  expect(getRenderedIds()).toEqual(['input0', 'result0', 'result1', 'result2']);
});

test('renders no label or frame on a keystroke that changes only values', async () => {
  await renderEditor(defineLargeTemplate());
  fireEvent.changeText(screen.getByLabelText('Input 0'), '1');
  const getRenderedIds = recordRenders('useInputStatus');

  fireEvent.changeText(screen.getByLabelText('Input 0'), '12');

  expect(getRenderedIds()).toEqual([]);
});

test('mounts only the first fields of a long form', async () => {
  await renderEditor(defineLargeTemplate());

  expect(screen.getAllByLabelText(/^Input \d+$/).length).toBeLessThan(30);
});

test('renders no field while a signature is drawn', async () => {
  await renderEditor(defineTemplate([{ id: 'customer', label: 'Customer', type: 'signature' }]));
  await openSignaturePad('Customer');
  const getRenderedIds = recordRenders('useInputStatus');

  drawStroke('signature-pad', [
    [10, 10],
    [90, 40],
  ]);

  expect(getRenderedIds()).toEqual([]);
});

const entryTemplate = defineTemplate([
  { id: 'qty', label: 'Qty', type: 'number', required: true },
  { id: 'double', label: 'Double', type: 'calculated', formula: 'qty * 2' },
  { id: 'note', label: 'Note', type: 'text', required: true },
]);

test('renders the Inbox under the editor only once the editor closes', async () => {
  await renderEditor({ ...entryTemplate, titleFieldId: 'note' });
  const sortInbox = jest.spyOn(inboxFiltersModule, 'sortInbox');

  await enterText('Note', 'Boiler house');
  expect(sortInbox).not.toHaveBeenCalled();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Boiler house/ })).toBeOnTheScreen();
});

test('moves to the next input on Next, past a calculated field', async () => {
  await renderEditor(entryTemplate);
  const input = screen.getByLabelText('Qty');

  fireEvent(input, 'submitEditing');

  expect(listFocusedLabels(input).pop()).toBe('Note');
});

test('jumps from the alert to each missing field in turn', async () => {
  await renderEditor(entryTemplate);

  await pressButton('Submit');
  await pressButton('Go to next');
  await pressButton('Go to next');

  expect(listFocusedLabels(screen.getByLabelText('Qty')).slice(-3)).toEqual(['Qty', 'Note', 'Qty']);
});

test('replaces the actions with Next while the keyboard is open on a phone', async () => {
  setWindowSize(VIEWPORTS.phone);
  await renderEditor(entryTemplate);

  fireEvent(screen.getByLabelText('Qty'), 'focus');
  act(() => {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });

  expect(screen.getByRole('button', { name: 'Next field' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test('keeps typed text through a rotation', async () => {
  setWindowSize(VIEWPORTS.phone);
  await renderEditor(entryTemplate);
  await enterText('Qty', '1,.2');

  act(() => setWindowSize({ width: 844, height: 390 }));

  expect(screen.getByLabelText('Qty')).toHaveDisplayValue('1,.2');
});
