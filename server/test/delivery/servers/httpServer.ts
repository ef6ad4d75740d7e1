import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface ReceivedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** `drop` closes the connection without a response; `hang` keeps it open. */
export type RequestHandler = (request: ReceivedRequest) => Reply | 'drop' | 'hang';

function writeReply(response: ServerResponse, reply: ReturnType<RequestHandler>) {
  if (reply === 'drop') {
    response.destroy();
  } else if (reply !== 'hang') {
    response.writeHead(reply.status, { 'Content-Type': 'application/json', ...reply.headers });
    response.end(JSON.stringify(reply.body ?? {}));
  }
}

/** Starts an HTTP server on loopback for the current test. */
export async function startHttpServer(handleRequest: RequestHandler = () => ({ status: 200 })) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method!,
      url: new URL(message.url!, `http://${message.headers.host}`),
      headers: message.headers,
      body: await buffer(message),
    };
    requests.push(request);
    writeReply(response, handleRequest(request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, port, requests, close };
}
