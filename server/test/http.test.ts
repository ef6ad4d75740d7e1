import { expect, test } from 'vitest';
import { createTestServer } from './support/testServer';

const server = await createTestServer();

test('answers an unknown path in the standard error shape', async () => {
  const response = await server.anonymous.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({ code: 'notFound', message: expect.any(String), details: {} });
});

test('lets another origin read an error response and its request id', async () => {
  const { headers } = await server.anonymous.get('/unknown');

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toContain('X-Request-Id');
});

test('lets another origin send a bearer token', async () => {
  const { status, headers } = await server.anonymous.sendRequest('OPTIONS', '/forms', undefined, {
    Origin: 'https://console.example.test',
    'Access-Control-Request-Headers': 'authorization',
  });

  expect(status).toBe(204);
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});
