import { act, screen, waitFor } from '@testing-library/react-native';
import { defineTemplate, renderEditor } from '../support/editor';
import { enterText, pressButton, renderApp, waitForSync } from '../support/renderApp';

const DEFINITION = defineTemplate([{ id: 'site', label: 'Site', type: 'text' }], {
  titleFieldId: 'site',
});

async function renderDraft() {
  const app = await renderEditor(DEFINITION);
  await enterText('Site', 'Pump house');
  return app;
}

test('offers New form when empty', async () => {
  await renderApp();

  expect(screen.getByText('No forms to process')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New form' })).toBeOnTheScreen();
});

test('deletes a draft after a confirmation', async () => {
  await renderDraft();
  await pressButton('Back');

  await pressButton('Delete Pump house');
  await pressButton('Delete');

  expect(await screen.findByText('No forms to process')).toBeOnTheScreen();
});

test('shows the reason for a refusal on the pending form', async () => {
  const { server } = await renderDraft();
  server.switches.refusal = { pathPart: '/submit', status: 422, code: 'attachmentsTooLarge' };

  await pressButton('Submit');

  expect(await screen.findByRole('button', { name: /over 20 MB/ })).toHaveTextContent(
    /Pending sync/,
  );
});

test('restores the list when the filters are cleared', async () => {
  await renderDraft();
  await pressButton('Back');
  await enterText(/^Search/, 'zebra');

  await pressButton('Clear filters');

  await waitFor(() => expect(screen.getByText('Pump house')).toBeOnTheScreen());
});

test('says that a form submitted in airplane mode waits for a connection', async () => {
  const { device } = await renderDraft();
  act(() => device.switches.setState({ isAirplaneMode: true }));
  await pressButton('Submit');

  await pressButton(/^Sync now/);
  await waitForSync();

  expect(screen.getByText('Sends when you are back online')).toBeOnTheScreen();
});
