import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { defineTemplate, renderEditor } from '../support/editor';
import { enterText, pressButton, restartApp, waitForSync } from '../support/renderApp';

const addAppStateListener = jest.mocked(AppState.addEventListener);

function changeAppState(appState: AppStateStatus) {
  act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

/** The restart drops the timer that syncs after an edit, so that only the poll remains. */
async function renderQueuedSubmit() {
  const { server, device } = await renderEditor(
    defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]),
  );
  server.switches.isOffline = true;
  await enterText('Site', 'Pump house');
  await pressButton('Submit');
  await waitForSync();
  addAppStateListener.mockClear();
  restartApp(device);
  await screen.findByText(/Offline/);
  await waitForSync();
  server.switches.isOffline = false;
  return server;
}

test.each(['active', 'background'] as const)(
  'sends a queued form when the app becomes %s',
  async appState => {
    const server = await renderQueuedSubmit();

    changeAppState(appState);

    await waitFor(() =>
      expect([...server.database.forms.values()]).toMatchObject([
        { values: { site: 'Pump house' }, submittedAt: expect.any(String) },
      ]),
    );
  },
);
