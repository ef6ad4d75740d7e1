import { SetupError } from './SetupError';

const DEFAULT_PORTS = {
  PREVIEW_PORT: 5173,
  API_PORT: 3000,
  SMTP_PORT: 2525,
  MAILBOX_PORT: 8025,
  METRO_PORT: 8081,
};

/** Returns the port in the environment variable, or its default, once it is known to be free. */
export async function getFreePort(variableName: keyof typeof DEFAULT_PORTS): Promise<number> {
  const port = Number(process.env[variableName] || DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError(`${variableName} must be a number from 1024 to 65535.`);
  }
  const { default: getPort } = await import('get-port');
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that has it, or set ${variableName} to another port.`,
    );
  }
  return port;
}
