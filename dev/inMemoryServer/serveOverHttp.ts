import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { FetchHandler } from './createFetchAdapter';

export interface HttpListener {
  url: string;
  close(): Promise<void>;
}

/** Listens on loopback; port 0 picks a free one. `Response.error()` drops the connection. */
export async function serveOverHttp(handler: FetchHandler, port = 0): Promise<HttpListener> {
  const server = serve({
    hostname: '127.0.0.1',
    port,
    overrideGlobalObjects: false,
    async fetch(request, { incoming }) {
      const response = await handler(request);
      if (response.type !== 'error') {
        return response;
      }
      incoming.socket.destroy();
      return new Response(null, { status: 503 });
    },
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
