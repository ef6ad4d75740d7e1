import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { decryptSecrets, encryptSecrets } from '../../src/delivery/secretEncryption';
import { deliveryTargets } from '../../src/delivery/tables';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';
import { FTP_PASSWORD, startFtpServer } from './servers/ftpServer';

const server = await createTestServer({ DELIVERY_ALLOWED_HOSTS: '127.0.0.1' });
const org = await createWorkflowFixture(server);

const FTP_CONFIG = {
  kind: 'ftp',
  host: '127.0.0.1',
  security: 'none',
  username: 'forms',
  directory: '',
};

const createFtpTarget = (overrides = {}, password = FTP_PASSWORD) =>
  org.createTarget({ ...FTP_CONFIG, ...overrides }, { password });
const updateTarget = (id: string, config: object) =>
  org.admin.put(`/delivery-targets/${id}`, { name: 'Archive', config });

test('returns no secret', async () => {
  const target = await createFtpTarget();

  const list = await org.admin.get('/delivery-targets');

  expect(JSON.stringify([target, list.body])).not.toContain(FTP_PASSWORD);
});

test('stores no secret in plain text', async () => {
  await createFtpTarget();

  expect(JSON.stringify(await server.db.select().from(deliveryTargets))).not.toContain(
    FTP_PASSWORD,
  );
});

test("does not decrypt another target's secrets", () => {
  const encrypted = encryptSecrets('key', 'first', { password: FTP_PASSWORD });

  expect(decryptSecrets('key', 'second', encrypted)).toEqual({});
});

test('keeps a secret that an update omits', async () => {
  const { id } = await createFtpTarget();

  const { body } = await updateTarget(id, { ...FTP_CONFIG, directory: 'reports' });

  expect(body.storedSecretNames).toEqual(['password']);
});

test('drops the password when the host changes', async () => {
  const { id } = await createFtpTarget();

  const { body } = await updateTarget(id, { ...FTP_CONFIG, host: 'localhost' });

  expect(body.storedSecretNames).toEqual([]);
});

test('refuses a webhook without a signing secret', async () => {
  const creation = org.createTarget({ kind: 'webhook', url: 'https://service.invalid' });

  await expect(creation).rejects.toThrow('signingSecretRequired');
});

test.each(['ftp://service.invalid', 'https://user:secret@service.invalid', 'service'])(
  'refuses the webhook URL %s',
  async url => {
    await expect(org.createTarget({ kind: 'webhook', url })).rejects.toThrow('invalidRequest');
  },
);

test('names the routes that prevent a deletion', async () => {
  const { id } = await org.routeToTarget(FTP_CONFIG, { route: { name: 'Large jobs' } });

  expect((await org.admin.delete(`/delivery-targets/${id}`)).body).toMatchObject({
    code: 'targetInUse',
    details: { usedBy: [{ templateName: 'Service report', routeName: 'Large jobs' }] },
  });
});

test('uploads a test file with the stored password', async () => {
  const ftp = await startFtpServer();
  const { id } = await createFtpTarget({ port: ftp.port });

  await org.admin.post(`/delivery-targets/${id}/test`);

  expect(await readdir(ftp.rootDirectory)).toEqual([expect.stringMatching(/^Triplicate test/)]);
});

test('reports why a test failed', async () => {
  const ftp = await startFtpServer();
  const { id } = await createFtpTarget({ port: ftp.port }, 'wrong');

  const { body } = await org.admin.post(`/delivery-targets/${id}/test`);

  expect(body.failure.code).toBe('authenticationFailed');
});
