import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../dev/stack/SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Keep Chromium from contacting any host but the ones under test. */
export const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
