import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sendByFtp } from '../../src/delivery/senders/ftp';
import { createDelivery, createSenderContext, REPORT_FILE } from './senderFixtures';
import { FTP_PASSWORD, startFtpServer } from './servers/ftpServer';

function uploadReport(server, configOverrides = {}, contextOverrides = {}) {
  return sendByFtp(
    {
      kind: 'ftp',
      host: 'localhost',
      port: server.port,
      username: 'northfield',
      directory: '/',
      trustedCertificate: server.certificate,
      ...configOverrides,
    },
    createDelivery(),
    createSenderContext({ secrets: { password: FTP_PASSWORD }, ...contextOverrides }),
  );
}

test.each(['none', 'explicitTls', 'implicitTls'] as const)(
  'uploads into a new directory with security %s',
  async security => {
    const server = await startFtpServer({ security });

    await uploadReport(server, { security, directory: '/reports/2027' });

    const path = join(server.rootDirectory, 'reports/2027', REPORT_FILE.fileName);
    expect(await readFile(path)).toEqual(REPORT_FILE.content);
  },
);

test('uses TLS by default', async () => {
  const server = await startFtpServer({ security: 'explicitTls' });

  await uploadReport(server);

  expect(server.logins).toEqual([{ isEncrypted: true }]);
});

test('sends no password to a server without TLS', async () => {
  const server = await startFtpServer();

  await expect(uploadReport(server)).rejects.toMatchObject({ code: 'tlsUnavailable' });
  expect(server.logins).toEqual([]);
});

test('refuses an untrusted certificate', async () => {
  const server = await startFtpServer({ security: 'explicitTls' });

  await expect(uploadReport(server, { trustedCertificate: undefined })).rejects.toMatchObject({
    code: 'certificateInvalid',
  });
});

test('refuses a certificate for another host', async () => {
  const server = await startFtpServer({ security: 'explicitTls', certificateHost: 'ftp.example' });

  await expect(uploadReport(server)).rejects.toMatchObject({ code: 'certificateInvalid' });
});

test('reports a wrong password', async () => {
  const server = await startFtpServer();

  const attempt = uploadReport(server, { security: 'none' }, { secrets: { password: 'wrong' } });

  await expect(attempt).rejects.toMatchObject({ code: 'authenticationFailed' });
});

test('leaves one file after a repeated upload', async () => {
  const server = await startFtpServer();

  await uploadReport(server, { security: 'none' });
  await uploadReport(server, { security: 'none' });

  expect(await readdir(server.rootDirectory)).toEqual([REPORT_FILE.fileName]);
});

test('uploads to an account that may not rename files', async () => {
  const server = await startFtpServer({ refusedCommands: ['RNFR'] });

  await uploadReport(server, { security: 'none' });

  expect(await readdir(server.rootDirectory)).toEqual([REPORT_FILE.fileName]);
});

test('does not log in to loopback unless the operator lists it', async () => {
  const server = await startFtpServer();

  const attempt = uploadReport(server, { security: 'none' }, { allowedHosts: [] });

  await expect(attempt).rejects.toMatchObject({ code: 'addressNotAllowed' });
  expect(server.logins).toEqual([]);
});
