import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpSink } from '../../dev/smtpSink/startSmtpSink';
import { describeBackend } from '../../dev/stack/backend';
import { createCleanupStack, type CleanupStack } from '../../dev/stack/cleanupStack';
import { createDatabase, dropDatabase, findPostgres } from '../../dev/stack/database';
import { startBundledPreview } from '../../dev/stack/previewServer';
import {
  assertServerPackagesInstalled,
  buildServer,
  spawnServer,
  stopProcess,
  waitForServer,
} from '../../dev/stack/serverProcess';

async function startStack({ addCleanup }: CleanupStack): Promise<void> {
  assertServerPackagesInstalled();
  const postgresUrl = await findPostgres();
  const databaseName = `triplicate_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(postgresUrl, databaseName);
  addCleanup(() => dropDatabase(postgresUrl, databaseName));

  const directory = await mkdtemp(path.join(tmpdir(), 'triplicate-e2e-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));

  const { default: getPort } = await import('get-port');
  const sink = await startSmtpSink({
    smtpPort: await getPort(),
    mailboxPort: await getPort(),
    dataDirectory: path.join(directory, 'mail'),
  });
  addCleanup(sink.close);

  const ports = { apiPort: await getPort(), previewPort: await getPort() };
  const backend = describeBackend({ ...sink, ...ports, databaseUrl, host: '127.0.0.1' });
  await buildServer();
  const server = spawnServer(backend.environment);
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
