import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTestClient, getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';

const server = await createTestServer({ TRUSTED_PROXY_COUNT: '1' });
const { admin } = await server.createOrganisation();
const PASSWORD = 'correct horse battery';

const login = (email: string, password = PASSWORD, address = '192.0.2.1') =>
  server.anonymous.post('/auth/login', { email, password }, { 'X-Forwarded-For': address });

const setPassword = (code: string, password = PASSWORD) =>
  server.anonymous.post('/auth/set-password', { code, password });

async function inviteUser() {
  const email = `${randomUUID()}@example.test`;
  const { code, user } = await getSuccessBody(
    admin.post('/users', { email, displayName: 'Sam', role: 'field' }),
  );
  return { email, code, id: user.id };
}

async function createAccount() {
  const invitation = await inviteUser();
  const { token } = await getSuccessBody(setPassword(invitation.code));
  return { ...invitation, token, ...createTestClient(server.app, token) };
}

async function readEmailedCode(email: string) {
  await server.runJobs();
  const message = server.sentMail.findLast(mail => mail.to.address === email);
  return message?.text.match(/Code: (\S+)/)[1];
}

describe('login', () => {
  test('ignores the case of the email address', async () => {
    const { email } = await createAccount();

    expect((await login(email.toUpperCase())).body.user).toMatchObject({ email, role: 'field' });
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await login((await createAccount()).email, 'wrong');
    const unknownAddress = await login('nobody@example.test');

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('allows ten failures from one address, however parallel', async () => {
    const { email } = await createAccount();

    const responses = await Promise.all(Array.from({ length: 12 }, () => login(email, 'wrong')));

    expect(responses.filter(response => response.status === 429)).toHaveLength(2);
  });

  test('does not lock a user out because of failures from another address', async () => {
    const { email } = await createAccount();
    await Promise.all(Array.from({ length: 11 }, () => login(email, 'wrong', '192.0.2.66')));

    expect((await login(email)).status).toBe(200);
  });

  test('ignores addresses that the client adds to X-Forwarded-For', async () => {
    const { email } = await createAccount();
    await Promise.all(Array.from({ length: 10 }, () => login(email, 'wrong', '192.0.2.67')));

    expect((await login(email, PASSWORD, '192.0.2.2, 192.0.2.67')).status).toBe(429);
  });

  test('stores an argon2id hash of the password and no token', async () => {
    const { id, token } = await createAccount();

    const { rows } = await server.db.execute(
      sql`select * from users join sessions on user_id = id where id = ${id}`,
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('a session', () => {
  test('ends on logout', async () => {
    const account = await createAccount();

    await account.post('/auth/logout');

    expect((await account.get('/auth/session')).status).toBe(401);
  });

  test('ends when it expires', async () => {
    const account = await createAccount();

    await server.db.execute(
      sql`update sessions set expires_at = now() - interval '1 s' where user_id = ${account.id}`,
    );

    expect((await account.get('/auth/session')).status).toBe(401);
  });
});

describe('an account code', () => {
  test('arrives by email with an invitation', async () => {
    const { email } = await inviteUser();

    expect((await setPassword(await readEmailedCode(email))).body.user.email).toBe(email);
  });

  test('is accepted in lower case and without dashes', async () => {
    const { code } = await inviteUser();

    expect((await setPassword(code.toLowerCase().replaceAll('-', ''))).status).toBe(200);
  });

  test('works once', async () => {
    const { code } = await inviteUser();

    const responses = await Promise.all([setPassword(code), setPassword(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  test('expires', async () => {
    const { code, id } = await inviteUser();
    await server.db.execute(
      sql`update account_codes set expires_at = now() - interval '1 s' where user_id = ${id}`,
    );

    expect((await setPassword(code)).body.code).toBe('invalidCode');
  });

  test('is replaced when an administrator issues another', async () => {
    const { code, id } = await inviteUser();

    await admin.post(`/users/${id}/account-code`);

    expect((await setPassword(code)).body.code).toBe('invalidCode');
  });

  test('survives an attempt with a short password', async () => {
    const { code } = await inviteUser();

    expect((await setPassword(code, 'short')).status).toBe(400);
    expect((await setPassword(code)).status).toBe(200);
  });
});

describe('a password reset', () => {
  test('replaces the password and ends existing sessions', async () => {
    const account = await createAccount();
    await server.anonymous.post('/auth/password-reset', { email: account.email });

    await setPassword(await readEmailedCode(account.email), 'another long password');

    expect((await account.get('/auth/session')).status).toBe(401);
    expect((await login(account.email, 'another long password')).status).toBe(200);
  });

  test('succeeds for an unknown address without sending mail', async () => {
    const response = await server.anonymous.post('/auth/password-reset', {
      email: 'unknown@example.test',
    });

    expect(response.status).toBe(204);
    expect(await readEmailedCode('unknown@example.test')).toBeUndefined();
  });
});

describe('a password change', () => {
  const newPassword = 'another long password';

  test('needs the current password', async () => {
    const account = await createAccount();

    const response = await account.post('/auth/change-password', {
      currentPassword: 'wrong',
      newPassword,
    });

    expect(response.body.code).toBe('wrongPassword');
  });

  test('ends every session but the current one', async () => {
    const account = await createAccount();
    const otherDevice = createTestClient(server.app, (await login(account.email)).body.token);

    await account.post('/auth/change-password', { currentPassword: PASSWORD, newPassword });

    expect((await account.get('/auth/session')).status).toBe(200);
    expect((await otherDevice.get('/auth/session')).status).toBe(401);
  });
});
