import { fireEvent, screen } from '@testing-library/react-native';
import { VIEWPORTS } from '../../../e2e/support/viewports';
import { defineTemplate, renderEditor } from '../../support/editor';
import { enterText, setWindowSize } from '../../support/renderApp';

const LONG_ADDRESS = 'Unit 4, Canal Mills, Armley Road, Leeds, West Yorkshire';

const getInput = () => screen.getByLabelText('Site');

beforeEach(async () => {
  setWindowSize(VIEWPORTS.phone);
  await renderEditor(defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]));
});

test('keeps a short answer in a single-line box', async () => {
  await enterText('Site', 'Canal Mills');

  expect(getInput()).not.toHaveProp('multiline');
});

test('wraps an answer that is longer than its box, with Return still moving on', async () => {
  await enterText('Site', LONG_ADDRESS);

  expect(getInput().props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
});

test('keeps the text box while a long answer is being typed', () => {
  fireEvent(getInput(), 'focus');

  fireEvent.changeText(getInput(), LONG_ADDRESS);

  expect(getInput()).not.toHaveProp('multiline');
});

test('turns a line break that is pasted into a one-line answer into a space', async () => {
  await enterText('Site', `${LONG_ADDRESS}\nLS12 2DZ`);

  expect(getInput()).toHaveDisplayValue(`${LONG_ADDRESS} LS12 2DZ`);
});
