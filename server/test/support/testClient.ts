import type { App } from '../../src/http/route';

/** Calls the app in process. Bytes and streams are sent raw, and any other body as JSON. */
export function createTestClient(app: App, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isRaw = body instanceof Uint8Array || body instanceof ReadableStream;
    const response = await app.request(path, {
      method,
      duplex: 'half',
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'Content-Type': isRaw ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    delete: (path: string) => sendRequest('DELETE', path),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Record<string, string>) =>
      sendRequest('PUT', path, body, headers),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
  };
}

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns the body of a setup request, or throws if the request failed. */
export async function getSuccessBody(request: ReturnType<TestClient['get']>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Setup request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
