import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Builds in a temporary directory, since other processes may be running from server/dist. */
export function buildServer() {
  const buildDirectory = mkdtempSync(join(tmpdir(), 'triplicate-build-'));
  onTestFinished(() => rmSync(buildDirectory, { recursive: true }));
  for (const name of ['package.json', 'node_modules', 'migrations', 'src']) {
    symlinkSync(join(SERVER_DIRECTORY, name), join(buildDirectory, name));
  }
  execFileSync(process.execPath, [join(SERVER_DIRECTORY, 'build.js')], { cwd: buildDirectory });
  return join(buildDirectory, 'dist/main.js');
}
