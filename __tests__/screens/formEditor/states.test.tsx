import { act, screen, waitFor } from '@testing-library/react-native';
import { rejectForm } from '../../../dev/inMemoryServer/formWrites';
import { defineTemplate, openFormAsCoworker, renderEditor, submitForm } from '../../support/editor';
import { enterText, pressButton, renderApp } from '../../support/renderApp';

const definition = defineTemplate([{ id: 'asset', label: 'Asset', type: 'text' }], {
  titleFieldId: 'asset',
});

async function openPendingForm() {
  const { device } = await renderEditor(definition);
  act(() => device.switches.setState({ isAirplaneMode: true }));
  await enterText('Asset', 'Pump 7');
  await pressButton('Submit');
  await pressButton(/Pump 7/);
  await screen.findByText('Pending sync.');
}

test('shows a pending form read-only', async () => {
  await openPendingForm();

  expect(screen.queryByLabelText('Asset')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test('reopens a pending form for editing', async () => {
  await openPendingForm();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Asset')).toHaveDisplayValue('Pump 7');
});

test('shows the note of a hand-over to its recipient', async () => {
  await openFormAsCoworker(definition, async () => {});

  expect(screen.getByText(/Note from Sam Okafor: “Please finish”/)).toBeOnTheScreen();
});

test('shows both the comment and the note on a returned form that was handed over', async () => {
  const { server } = await renderEditor(definition);
  await enterText('Asset', 'Pump 7');
  const form = await submitForm(server);
  screen.unmount();
  rejectForm(form, 'Missing photo', 'Meg Manager');
  form.sender = { name: 'Tom Becker', note: 'The camera is in the van' };

  await renderApp({ server, user: server.database.users[0] });
  await pressButton(/Pump 7/);

  expect(await screen.findByText(/Returned by Meg Manager: “Missing photo”/)).toBeOnTheScreen();
  expect(screen.getByText(/Note from Tom Becker: “The camera is in the van”/)).toBeOnTheScreen();
});

test('warns "Not saved" until a failed write has been retried', async () => {
  const { device } = await renderEditor(definition);
  device.switches.setState({ isStorageFull: true });
  await enterText('Asset', 'Pump 7');
  await screen.findByText('Not saved.');

  device.switches.setState({ isStorageFull: false });
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Not saved.')).toBeNull());
});
