import { act, screen, waitFor } from '@testing-library/react-native';
import { defineTemplate, openFormAsCoworker, renderEditor } from '../../support/editor';
import { enterText, pressButton } from '../../support/renderApp';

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

test('warns "Not saved" until a failed write has been retried', async () => {
  const { device } = await renderEditor(definition);
  device.switches.setState({ isStorageFull: true });
  await enterText('Asset', 'Pump 7');
  await screen.findByText('Not saved.');

  device.switches.setState({ isStorageFull: false });
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Not saved.')).toBeNull());
});
