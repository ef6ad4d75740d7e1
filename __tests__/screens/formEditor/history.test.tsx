import { act, screen, userEvent } from '@testing-library/react-native';
import { defineTemplate, renderEditor, submitForm } from '../../support/editor';
import { enterText, pressButton } from '../../support/renderApp';

const definition = defineTemplate([
  { id: 'asset', label: 'Asset', type: 'text' },
  { id: 'serial', label: 'Serial', type: 'text' },
  { id: 'note', label: 'Note', type: 'text' },
  { id: 'position', label: 'Position', type: 'gps' },
]);

test('acceptance 10: with location denied, an edit is audited without one and submits', async () => {
  const { server } = await renderEditor(definition, { location: 'denied' });

  await enterText('Asset', 'Pump 7');

  const { auditEntries } = await submitForm(server);
  expect(auditEntries).toMatchObject([{ newValue: 'Pump 7', lat: null, lon: null }]);
});

test('does not wait for a location that never arrives', async () => {
  const { server } = await renderEditor(definition, { location: 'silent' });

  await enterText('Asset', 'Pump 7');
  await enterText('Serial', 'A17');
  await enterText('Note', 'Noisy');

  const { auditEntries } = await submitForm(server);
  expect(auditEntries.map(entry => entry.lat)).toEqual([null, null, null]);
});

test('shows "Location unavailable" in a GPS field when location is denied', async () => {
  await renderEditor(definition, { location: 'denied' });

  await pressButton('Position: Use my location');

  expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
});

test('stores the position in a GPS field', async () => {
  const { server } = await renderEditor(definition);

  await pressButton('Position: Use my location');
  await screen.findByText(/^Within \d+ m/);

  const { values } = await submitForm(server);
  expect(values.position).toMatchObject({ lat: expect.any(Number), lon: expect.any(Number) });
});

test('shows an offline change with its user, location, and old and new value', async () => {
  const { device } = await renderEditor(definition);
  act(() => device.switches.setState({ isAirplaneMode: true }));
  await enterText('Asset', 'Pump 7');
  await enterText('Asset', 'Pump 8');

  await pressButton('Form history');

  expect(await screen.findByText('Pump 7 → Pump 8')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Sam Okafor · .* · 53\.\d+, -1\.\d+/)).toHaveLength(2);
});

test('filters the history by field', async () => {
  await renderEditor(definition);
  await enterText('Asset', 'Pump 7');
  await enterText('Serial', 'A17');
  await pressButton('Form history');

  await userEvent.press(await screen.findByRole('radio', { name: 'One field' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Serial' }));

  expect(screen.getAllByText(/→/)).toHaveLength(1);
  expect(screen.getByText('Empty → A17')).toBeOnTheScreen();
});
