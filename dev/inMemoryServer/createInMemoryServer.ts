import type { AxiosAdapter } from 'axios';
import { createFetchAdapter, type FetchHandler } from './createFetchAdapter';
import { createErrorResponse, createRoutes, type MemoryApp } from './createRoutes';
import { MemoryDatabase, Refusal } from './MemoryDatabase';

export const IN_MEMORY_SERVER_URL = 'https://forms.example.test';

export interface ServerSwitches {
  /** Delays every request. Over 30,000, the app times out. */
  delayMs: number;
  isOffline: boolean;
  /** Answers every request with a sign-in page, as hotel Wi-Fi does. */
  isBehindCaptivePortal: boolean;
  /** Refuses the requests whose path contains `pathPart`. */
  refusal: { pathPart: string; status: number; code: string } | null;
  /** Applies the requests whose path contains this text, then drops the connection. */
  lostResponsePathPart: string | null;
}

export interface InMemoryServer {
  database: MemoryDatabase;
  switches: ServerSwitches;
  /** Such as `POST /attachments`, for every request that reached the routes. */
  requestLog: string[];
  /** A test can add routes before the first request. */
  app: MemoryApp;
  handleRequest: FetchHandler;
  httpAdapter: AxiosAdapter;
}

/** The routes that a device needs, without workflow or outputs. */
export function createInMemoryServer(): InMemoryServer {
  const database = new MemoryDatabase();
  const app = createRoutes(database);
  const requestLog: string[] = [];
  const switches: ServerSwitches = {
    delayMs: 0,
    isOffline: false,
    isBehindCaptivePortal: false,
    refusal: null,
    lostResponsePathPart: null,
  };

  async function handleRequest(request: Request): Promise<Response> {
    const { delayMs, isOffline, isBehindCaptivePortal, refusal, lostResponsePathPart } = switches;
    const { pathname } = new URL(request.url);
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (isOffline) {
      return Response.error();
    }
    if (isBehindCaptivePortal) {
      return new Response('<h1>Guest Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } });
    }
    if (refusal && pathname.includes(refusal.pathPart)) {
      return createErrorResponse(new Refusal(refusal.status, refusal.code));
    }
    requestLog.push(`${request.method} ${pathname}`);
    const response = await app.fetch(request);
    const isLost = lostResponsePathPart !== null && pathname.includes(lostResponsePathPart);
    return isLost ? Response.error() : response;
  }

  const httpAdapter = createFetchAdapter(handleRequest);
  return { database, switches, requestLog, app, handleRequest, httpAdapter };
}
