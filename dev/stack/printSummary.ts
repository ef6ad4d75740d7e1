import { networkInterfaces } from 'node:os';
import { STAFF, TEST_PASSWORD } from '../demo/organisation';
import type { Backend } from './backend';

function getDeviceUrls(port: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
}

export function printSummary(
  backend: Backend,
  emailDomain: string,
  metroPort: number | null,
): void {
  const { PUBLIC_URL, PORT } = backend.environment;
  const logins = Object.values(STAFF).map(
    ({ localPart, displayName, role }) =>
      `  ${`${localPart}@${emailDomain}`.padEnd(30)}${role.padEnd(9)}${displayName}`,
  );
  console.log(`
Triplicate is running. Press Ctrl-C to stop it.

  App in a browser   ${PUBLIC_URL}/app/
  Sent email         ${backend.mailboxUrl}
  Metro              ${metroPort ? `http://localhost:${metroPort}` : 'not started'}

Server address to enter on a device
  iOS simulator      ${backend.apiUrl}
  Android emulator   http://10.0.2.2:${PORT}
  Same Wi-Fi         ${getDeviceUrls(PORT).join(' or ') || 'this computer is on no network'}

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}
`);
}
