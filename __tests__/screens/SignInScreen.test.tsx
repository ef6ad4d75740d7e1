import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { defineTemplate, renderEditor } from '../support/editor';
import {
  createDevice,
  enterText,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function signIn(email, password) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('explains a wrong password and keeps the email', async () => {
  const server = createInMemoryServer();
  const { email } = server.database.addUser('Sam Okafor');
  launchApp(createDevice(server));

  await signIn(email, 'wrong');

  expect(await screen.findByText(/email and password do not match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('says that the server cannot be reached when offline', async () => {
  launchApp(createDevice(createInMemoryServer(), { isAirplaneMode: true }));

  await signIn('sam@example.test', 'secret');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
});

test('marks a malformed server address', async () => {
  launchApp(createDevice(createInMemoryServer()));
  await pressButton('Change server');
  await enterText('Server address', 'my server');

  await signIn('sam@example.test', 'secret');

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
});

test('opens the Inbox with the Offline banner from a cached session', async () => {
  const { device } = await renderApp();
  device.switches.setState({ isAirplaneMode: true });

  restartApp(device);

  expect(await screen.findByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByText('No forms to process')).toBeOnTheScreen();
});

test('counts the unsent forms after a 401', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]),
  );
  await enterText('Site', 'Pump house');
  server.switches.refusal = { pathPart: '/', status: 401, code: 'unauthorized' };

  await pressButton('Submit');

  expect(await screen.findByText('This device holds 1 unsent form.')).toBeOnTheScreen();
});
