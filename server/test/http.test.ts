import { expect, test } from 'vitest';
import { createTestServer } from './support/testServer';

const server = await createTestServer();

test('answers an unknown path in the standard error shape', async () => {
  const response = await server.anonymous.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({ code: 'notFound', message: expect.any(String), details: {} });
});
