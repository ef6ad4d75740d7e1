import { createFetchAdapter, type FetchHandler } from '../../dev/inMemoryServer/createFetchAdapter';
import { createApiClient } from '../../src/services/api/createApiClient';
import { decodeUtf8, encodeUtf8 } from '../../src/services/api/utf8';

function createClient(handler: FetchHandler) {
  return createApiClient({
    serverUrl: 'https://forms.example.test',
    getToken: () => 'secret',
    httpAdapter: createFetchAdapter(handler),
  });
}

const attachmentOptions = { path: { id: 'a' } };

test('path parameters are escaped and the token is sent', async () => {
  const api = createClient(({ url, headers }) =>
    Response.json([url, headers.get('Authorization')]),
  );
  expect(await api.get('/forms/{id}', { path: { id: '../a b' } })).toEqual([
    'https://forms.example.test/forms/..%2Fa%20b',
    'Bearer secret',
  ]);
});

test('a failed download rejects with the code and details of the server', async () => {
  const body = { code: 'notFound', message: 'No such attachment', details: { name: 'Łódź' } };
  const api = createClient(() => Response.json(body, { status: 404 }));
  await expect(api.download('/attachments/{id}', attachmentOptions)).rejects.toMatchObject({
    ...body,
    status: 404,
  });
});

test.each([200, 401, 502])('an HTML page with status %d means offline', async status => {
  const headers = { 'Content-Type': 'text/html' };
  const api = createClient(() => new Response('<h1>Wi-Fi</h1>', { status, headers }));
  const expectedError = { code: 'offline', status: null };
  await expect(api.get('/sync/forms')).rejects.toMatchObject(expectedError);
  await expect(api.download('/attachments/{id}', attachmentOptions)).rejects.toMatchObject(
    expectedError,
  );
});

test('a download has the UTF-8 file name of its header', async () => {
  const headers = {
    'Content-Disposition': `attachment; filename="_.pdf"; filename*=UTF-8''%C5%81.pdf`,
  };
  const api = createClient(() => new Response('%PDF', { headers }));
  expect((await api.download('/attachments/{id}', attachmentOptions)).fileName).toBe('Ł.pdf');
});

test('an upload sends only the bytes of a partial view', async () => {
  const api = createClient(async request =>
    Response.json([...new Uint8Array(await request.arrayBuffer())]),
  );
  const response = await api.upload('/attachments', {
    query: { id: 'a', formId: 'f', fieldId: 'photos', kind: 'photo' },
    bytes: Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
    contentType: 'image/jpeg',
  });
  expect(response).toEqual([2, 3]);
});

test('UTF-8 conversion agrees with Node', () => {
  const text = '100% Łódź 東京 😀';
  expect(Buffer.from(encodeUtf8(text)).toString()).toBe(text);
  expect(decodeUtf8(Buffer.from(text))).toBe(text);
});
