import { screen } from '@testing-library/react-native';
import { VIEWPORTS } from '../../e2e/support/viewports';
import { defineTemplate, renderEditor } from '../support/editor';
import { enterText, pressButton, renderApp, setWindowSize } from '../support/renderApp';

beforeEach(() => setWindowSize(VIEWPORTS.tablet));

test('signs out when nothing is pending', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('blocks signing out while a form is pending', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]),
  );
  server.switches.isOffline = true;
  await enterText('Site', 'Pump house');
  await pressButton('Submit');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('You are still signed in')).toBeOnTheScreen();
  expect(screen.getByText('You cannot sign out while 1 form is pending.')).toBeOnTheScreen();
});
