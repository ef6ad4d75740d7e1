import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 5000;
/** The same as in the server's `npm start`. */
const NODE_FLAGS = ['--enable-source-maps', '--max-semi-space-size=32'];

const runExecutable = promisify(execFile);

/** The server's configuration, as environment variables. */
export type ServerEnvironment = Record<string, string>;

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/hono'))) {
    throw new SetupError("The server's packages are missing. Run `npm ci --prefix server` first.");
  }
}

/** The bundle starts faster than the source, and is what production runs. */
export async function buildServer(): Promise<void> {
  await runExecutable('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

export function spawnServer(environment: ServerEnvironment): ChildProcess {
  return spawn(process.execPath, [...NODE_FLAGS, 'dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Resolves once the server has migrated its database and answers requests. */
export async function waitForServer(server: ChildProcess, apiUrl: string): Promise<void> {
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
    if (hasExited(server)) {
      throw new SetupError('The server exited while starting. Its output is above.');
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
}

export async function runCreateOrganisationCommand(
  environment: ServerEnvironment,
  name: string,
  admin: { displayName: string; email: string; password: string },
): Promise<void> {
  const options = ['--name', name, '--admin-name', admin.displayName, '--admin-email', admin.email];
  await runExecutable(process.execPath, ['dist/createOrganisation.js', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, ADMIN_PASSWORD: admin.password },
  });
}
