import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import {
  createInMemoryServer,
  IN_MEMORY_SERVER_URL,
  type InMemoryServer,
} from '../../dev/inMemoryServer/createInMemoryServer';
import type { MemoryUser } from '../../dev/inMemoryServer/MemoryDatabase';
import { createStandInDevice, type StandInDevice } from '../../dev/standIns/createStandInDevice';
import type { Switches } from '../../dev/standIns/switches';

export function createDevice(server: InMemoryServer, switches: Partial<Switches> = {}) {
  return createStandInDevice({
    serverUrl: IN_MEMORY_SERVER_URL,
    httpAdapter: server.httpAdapter,
    ...switches,
  });
}

/** Presses the button with this name once it is on screen. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the input with this label, and leaves the input. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits until the Inbox is shown and no sync is running. */
export async function waitForSync() {
  await screen.findByRole('button', { name: /^Sync now/, busy: false });
}

/** Applies to the rest of the test file. Jest's own window is 750 × 1334. */
export function setWindowSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Mounts the app's native component tree, without signing in. */
export function launchApp(device: StandInDevice) {
  render(<App platformAdapters={device.adapters} />);
}

/** Ends the app's process without warning, and starts it again on the same device. */
export function restartApp(device: StandInDevice) {
  device.killProcess();
  screen.unmount();
  launchApp(device);
}

interface RenderAppOptions {
  server?: InMemoryServer;
  /** A new field worker by default. */
  user?: MemoryUser;
  switches?: Partial<Switches>;
}

/** Launches the app on a new device, signs in and waits for the first sync. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { server = createInMemoryServer(), switches } = options;
  const user = options.user ?? server.database.addUser('Sam Okafor');
  const device = createDevice(server, switches);
  const earlierRequestCount = server.requestLog.length;

  launchApp(device);
  await enterText('Email', user.email);
  await enterText('Password', user.password);
  await pressButton('Sign in');
  await waitFor(() =>
    expect(server.requestLog.slice(earlierRequestCount)).toContain('GET /sync/forms'),
  );
  await waitForSync();
  return { server, device, user };
}
