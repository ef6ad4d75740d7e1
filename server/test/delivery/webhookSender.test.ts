import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseRetryAfter } from '../../src/delivery/senders/http';
import { sendToWebhook } from '../../src/delivery/senders/webhook';
import { createDelivery, createSenderContext, REPORT_FILE } from './senderFixtures';
import { startHttpServer } from './servers/httpServer';

const secrets = { signingSecret: 'signing-secret-for-tests', authorization: 'Bearer abc' };

function postReport(url: string, contextOverrides = {}) {
  const context = createSenderContext({ secrets, ...contextOverrides });
  return sendToWebhook({ kind: 'webhook', url }, createDelivery(), context);
}

test('posts the file as the request body', async () => {
  const server = await startHttpServer();

  await postReport(server.url);

  expect(server.requests).toMatchObject([
    {
      body: REPORT_FILE.content,
      headers: {
        authorization: 'Bearer abc',
        'content-type': 'application/pdf',
        'triplicate-file-name': encodeURIComponent(REPORT_FILE.fileName),
      },
    },
  ]);
});

test('signs the idempotency key, the timestamp and the body', async () => {
  const server = await startHttpServer();

  await postReport(server.url);

  const { headers, body } = server.requests[0];
  const [, timestamp, signature] = /^t=(\d+),v1=(\w+)$/.exec(headers['triplicate-signature']);
  const expectedSignature = createHmac('sha256', secrets.signingSecret)
    .update(`${headers['idempotency-key']}.${timestamp}.`)
    .update(body)
    .digest('hex');
  expect(signature).toBe(expectedSignature);
});

test('connects to the checked address and keeps the Host header', async () => {
  const server = await startHttpServer();

  await postReport(`http://localhost:${server.port}/hook`);

  expect(server.requests[0].headers.host).toBe(`localhost:${server.port}`);
});

test.each(['127.0.0.1', 'localhost', '2130706433'])(
  'sends nothing to %s unless the operator lists it',
  async host => {
    const server = await startHttpServer();

    const attempt = postReport(`http://${host}:${server.port}`, { allowedHosts: [] });

    await expect(attempt).rejects.toMatchObject({ code: 'addressNotAllowed' });
    expect(server.requests).toEqual([]);
  },
);

test('follows no redirect', async () => {
  const destination = await startHttpServer();
  const server = await startHttpServer(() => ({
    status: 307,
    headers: { Location: destination.url },
  }));

  await expect(postReport(server.url)).rejects.toMatchObject({ code: 'redirected' });
  expect(destination.requests).toEqual([]);
});

test.each([
  ['2.128', 3],
  ['Sun, 10 Jan 2027 12:02:00 GMT', 120],
  ['soon', null],
  [undefined, null],
])('parses Retry-After %s as %s seconds', (header, expectedSeconds) => {
  expect(parseRetryAfter(header, Date.parse('2027-01-10T12:00:00Z'))).toBe(expectedSeconds);
});
