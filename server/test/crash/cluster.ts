import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { TEST_ENVIRONMENT, type TestServer, type TestUser } from '../support/testServer';
import { buildServer } from './buildServer';
import { ServerProcess } from './ServerProcess';

const APPLICATION_NAME = 'triplicate_crash_test';
const RETRY_DELAY_MS = 50;
const START_TIMEOUT_MS = 120_000;

/** Starts two API processes and two workers on the database of `server`, for the current test. */
export async function startCluster(server: TestServer, environment: Record<string, string>) {
  const mainPath = buildServer();
  const databaseUrl = new URL(server.dependencies.config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const startProcess = (role: string) =>
    new ServerProcess(mainPath, {
      ...TEST_ENVIRONMENT,
      ...environment,
      DATABASE_URL: databaseUrl.href,
      PROCESS_ROLE: role,
    });
  const apis = [startProcess('api'), startProcess('api')];
  const workers = [startProcess('worker'), startProcess('worker')];
  const processes = [...apis, ...workers];
  onTestFinished(
    async () =>
      void (await Promise.all(processes.map(serverProcess => serverProcess.stopProcess()))),
  );
  await vi.waitUntil(() => processes.every(serverProcess => serverProcess.url), {
    timeout: START_TIMEOUT_MS,
  });

  const counts = { requests: 0, retriedRequests: 0, droppedConnections: 0 };

  /** Returns null if the outcome is unknown: no response, or a server error. */
  async function tryRequest(url: string, user: TestUser, body: object) {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      return response.status < 500
        ? { status: response.status, body: await response.json() }
        : null;
    } catch {
      return null;
    }
  }

  return {
    apis,
    workers,
    counts,

    /** Repeats the same request, as a device does, until one of the API processes answers it. */
    async postUntilAnswered(user: TestUser, path: string, body: object) {
      for (;;) {
        const { url } = apis[counts.requests++ % apis.length];
        const response = url && (await tryRequest(`${url}${path}`, user, body));
        if (response) {
          return response;
        }
        counts.retriedRequests += url ? 1 : 0;
        await sleep(RETRY_DELAY_MS);
      }
    },

    /** Terminates only the connections that these processes hold to this test's database. */
    async dropConnections() {
      const { rowCount } = await server.db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${APPLICATION_NAME}`);
      counts.droppedConnections += rowCount ?? 0;
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
