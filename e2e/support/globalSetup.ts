import path from 'node:path';
import { describeBackend } from '../../dev/stack/backend';
import { createCleanupStack, type CleanupStack } from '../../dev/stack/cleanupStack';
import { startBundledPreview } from '../../dev/stack/previewServer';
import {
  assertServerPackagesInstalled,
  buildServer,
  spawnServer,
  stopProcess,
  waitForServer,
} from '../../dev/stack/serverProcess';
import { createTemporaryResources, findFreePort } from '../../dev/stack/temporaryResources';

async function startStack({ addCleanup }: CleanupStack): Promise<void> {
  assertServerPackagesInstalled();
  const { databaseUrl, directory, sink } = await createTemporaryResources({ addCleanup }, 'e2e');

  const ports = { apiPort: await findFreePort(), previewPort: await findFreePort() };
  const backend = describeBackend({ ...sink, ...ports, databaseUrl, host: '127.0.0.1' });
  await buildServer();
  // These only enable the Connect button. No test opens the consent page or reaches the provider.
  const driveCredentials = {
    DROPBOX_CLIENT_ID: 'test-client',
    DROPBOX_CLIENT_SECRET: 'test-secret',
  };
  const server = spawnServer({ ...backend.environment, ...driveCredentials });
  addCleanup(() => stopProcess(server));

  const bundleDirectory = path.join(directory, 'preview');
  const preview = await startBundledPreview(ports.previewPort, backend.apiUrl, bundleDirectory);
  addCleanup(() => preview.close());
  await waitForServer(server, backend.apiUrl);

  // Playwright's workers inherit the environment.
  process.env.E2E_BACKEND = JSON.stringify(backend);
}

/** Starts a database, a server, an SMTP sink and the app for this run alone, on free ports. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  const cleanupStack = createCleanupStack();
  try {
    await startStack(cleanupStack);
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
  return cleanupStack.runCleanups;
}
