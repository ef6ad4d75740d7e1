import { screen, userEvent, within } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { VIEWPORTS } from '../../e2e/support/viewports';
import { createForm, renderEditor } from '../support/editor';
import { enterText, pressButton, renderApp, setWindowSize } from '../support/renderApp';
import { JOB_SHEET } from '../support/sync/jobSheet';

const findCard = async (name: RegExp) => (await screen.findAllByRole('button', { name }))[0];

test("acceptance 7: a hand-over reaches the co-worker's Inbox and the history", async () => {
  const server = createInMemoryServer();
  const coworker = server.database.addUser('Bob Baker');
  server.database.publishTemplate('Job sheet', JOB_SHEET);
  await renderApp({ server });
  await createForm('Job sheet');
  await enterText('Customer', 'Acme');
  await pressButton('Send to co-worker');
  await pressButton(/Bob Baker/);
  await pressButton('Send form');
  await screen.findByText('No forms to process');
  screen.unmount();

  await renderApp({ server, user: coworker });
  const card = await findCard(/Acme/);
  expect(within(card).getByText('Assigned')).toBeOnTheScreen();
  await userEvent.press(card);
  await pressButton('Form history');
  expect(await screen.findByText('Sent to Bob Baker')).toBeOnTheScreen();
  expect(screen.getByText('Previously with Sam Okafor')).toBeOnTheScreen();
});

test('acceptance 11: a follow-up opens with the mapped values', async () => {
  setWindowSize(VIEWPORTS.tablet);
  await renderEditor(JOB_SHEET);
  await enterText('Customer', 'Acme');
  await enterText('Notes', 'Not mapped');
  await pressButton('Submit');
  await screen.findByText('No forms to process');

  await pressButton('Submitted');
  await userEvent.press(await findCard(/Acme/));
  await pressButton('Create follow-up');
  await screen.findByRole('button', { name: 'Form history' });
  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Acme');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});
