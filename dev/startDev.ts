import { spawn, type ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { seedDemoOrganisation } from './demo/demoOrganisation';
import { startSmtpSink } from './smtpSink/startSmtpSink';
import { describeBackend } from './stack/backend';
import { createCleanupStack } from './stack/cleanupStack';
import { findPostgres } from './stack/database';
import { openDevDatabase } from './stack/devDatabase';
import { DEV_DATA_DIRECTORY, ROOT_DIRECTORY } from './stack/paths';
import { getFreePort } from './stack/ports';
import { startSourcePreview } from './stack/previewServer';
import { printSummary } from './stack/printSummary';
import {
  assertServerPackagesInstalled,
  buildServer,
  spawnServer,
  stopProcess,
  waitForServer,
} from './stack/serverProcess';
import { SetupError } from './stack/SetupError';

const DEMO_EMAIL_DOMAIN = 'northfield.example';

const { addCleanup, runCleanups } = createCleanupStack();
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await runCleanups();
    process.exit(exitCode);
  }
}

function spawnMetro(port: number): ChildProcess {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native');
  return spawn(process.execPath, [cliPath, 'start', '--port', String(port), '--no-interactive'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Stops `child` with the rest, and stops the rest if `child` fails. */
function superviseProcess(name: string, child: ChildProcess): void {
  addCleanup(() => stopProcess(child));
  // On SIGTERM, Vite exits the process before the cleanups have finished.
  process.once('exit', () => child.kill());
  child.once('exit', (exitCode, signal) => {
    // Ctrl-C reaches every process of the terminal, and a child may exit before this one reacts.
    if (!isStopping && exitCode !== 0 && signal !== 'SIGINT') {
      console.error(`${name} stopped unexpectedly (${signal ?? `exit code ${exitCode}`}).`);
    }
    void stopAll(exitCode ?? 0);
  });
}

async function startAll(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'no-metro': { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  assertServerPackagesInstalled();
  const postgresUrl = await findPostgres();
  const previewPort = await getFreePort('PREVIEW_PORT');
  const apiPort = await getFreePort('API_PORT');
  const smtpPort = await getFreePort('SMTP_PORT');
  const mailboxPort = await getFreePort('MAILBOX_PORT');
  const metroPort = flags['no-metro'] ? null : await getFreePort('METRO_PORT');

  const databaseName = process.env.DEV_DATABASE_NAME || 'triplicate_dev';
  const dataDirectory = path.join(DEV_DATA_DIRECTORY, databaseName);
  const { databaseUrl, isNew, markSeeded } = await openDevDatabase(
    postgresUrl,
    databaseName,
    flags.reset,
  );
  if (isNew) {
    await rm(dataDirectory, { recursive: true, force: true });
  }

  console.log(`Starting Triplicate with the database ${databaseName}…`);
  const sink = await startSmtpSink({ smtpPort, mailboxPort, dataDirectory });
  addCleanup(sink.close);
  // Listens on every interface, so that a device on the same network can connect.
  const backend = describeBackend({ ...sink, databaseUrl, apiPort, previewPort, host: '0.0.0.0' });
  await buildServer();
  const server = spawnServer(backend.environment);
  superviseProcess('The server', server);
  await waitForServer(server, backend.apiUrl);
  if (isNew) {
    await seedDemoOrganisation(backend, DEMO_EMAIL_DOMAIN);
    await markSeeded();
  }

  const preview = await startSourcePreview(previewPort, backend.apiUrl);
  addCleanup(() => preview.close());
  if (metroPort) {
    superviseProcess('Metro', spawnMetro(metroPort));
  }
  printSummary(backend, DEMO_EMAIL_DOMAIN, metroPort);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

startAll().catch(error => {
  if (!isStopping) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  return stopAll(1);
});
