import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import FtpSrv from 'ftp-srv';
import pino from 'pino';
import selfsigned from 'selfsigned';
import { onTestFinished } from 'vitest';

export const FTP_PASSWORD = 'ftp-password-for-tests';

// ftp-srv adds signal listeners for each server and never removes them.
process.setMaxListeners(50);

interface FtpServerOptions {
  security?: 'explicitTls' | 'implicitTls' | 'none';
  certificateHost?: string;
  refusedCommands?: string[];
}

/** Starts an FTP server on loopback for the current test, serving a temporary directory. */
export async function startFtpServer({
  security = 'none',
  certificateHost = 'localhost',
  refusedCommands = [],
}: FtpServerOptions = {}) {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'triplicate-ftp-'));
  const certificate = await selfsigned.generate([{ name: 'commonName', value: certificateHost }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: certificateHost }] }],
  });
  const server = new FtpSrv({
    url: `${security === 'implicitTls' ? 'ftps' : 'ftp'}://127.0.0.1:0`,
    pasv_url: '127.0.0.1',
    pasv_min: 50_000,
    tls: security === 'none' ? false : { key: certificate.private, cert: certificate.cert },
    blacklist: refusedCommands,
    log: pino({ level: 'silent' }),
  });
  const logins: { isEncrypted: boolean }[] = [];
  server.on('login', ({ connection, password }, resolve, reject) => {
    logins.push({ isEncrypted: connection.secure });
    if (password === FTP_PASSWORD) {
      resolve({ root: rootDirectory });
    } else {
      reject(new Error('Login incorrect'));
    }
  });
  await server.listen();
  onTestFinished(async () => {
    await server.close();
    await rm(rootDirectory, { recursive: true });
  });
  return {
    port: server.server.address().port,
    rootDirectory,
    certificate: certificate.cert,
    logins,
  };
}
