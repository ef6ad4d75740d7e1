import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CONFIG_VARIABLE_NAMES, parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrate';
import { closeDependencies, createDependencies } from '../src/dependencies';
import { serializeError } from '../src/logger';
import { startServer } from '../src/server';
import { createTestDatabase } from './support/testDatabase';
import { createTestServer, TEST_ENVIRONMENT } from './support/testServer';

const directory = mkdtempSync(join(tmpdir(), 'triplicate-console-'));
const consoleDirectory = join(directory, 'dist');
mkdirSync(join(consoleDirectory, 'assets'), { recursive: true });
writeFileSync(join(consoleDirectory, 'index.html'), '<title>Console</title>');
writeFileSync(join(consoleDirectory, 'assets', 'main-1a2b.js'), '');
writeFileSync(join(directory, 'private.txt'), 'private');
afterAll(() => rmSync(directory, { recursive: true }));

const server = await createTestServer({ CONSOLE_DIRECTORY: consoleDirectory, LOG_LEVEL: 'info' });
const { anonymous } = server;

describe('configuration', () => {
  test('names each missing variable', () => {
    expect(() => parseConfig({ ...TEST_ENVIRONMENT, SECRET_KEY: '' })).toThrow(
      /DATABASE_URL[^]*SECRET_KEY/,
    );
  });

  test('is listed completely in .env.example', () => {
    const example = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');

    expect(new Set(example.match(/[A-Z_]+(?==)/g))).toEqual(new Set(CONFIG_VARIABLE_NAMES));
  });
});

describe('the console', () => {
  test('is where the root address leads', async () => {
    expect((await anonymous.get('/')).headers.get('Location')).toBe('/app/');
  });

  test("returns its page for a screen's address, to be revalidated", async () => {
    const { bytes, headers } = await anonymous.get('/app/forms/123');

    expect(bytes.toString()).toContain('Console');
    expect(headers.get('Cache-Control')).toBe('no-cache');
  });

  test('allows only its own scripts, and no framing', async () => {
    const policy = (await anonymous.get('/app/inbox')).headers.get('Content-Security-Policy');

    expect(policy.split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
  });

  test('lets a hashed asset be cached indefinitely', async () => {
    expect(
      (await anonymous.get('/app/assets/main-1a2b.js')).headers.get('Cache-Control'),
    ).toContain('immutable');
  });

  test('does not answer a missing asset with its page', async () => {
    expect((await anonymous.get('/app/assets/old.js')).status).toBe(404);
  });

  test.each(['/app/..%2fprivate.txt', '/app/%2e%2e%5cprivate.txt', '/app/%00'])(
    'serves nothing outside its directory for %s',
    async path => {
      const { status, bytes } = await anonymous.get(path);

      expect(status).toBeLessThan(500);
      expect(bytes.toString()).not.toBe('private');
    },
  );
});

describe('the log', () => {
  test("has a line with the response's request id and without the query string", async () => {
    const { headers } = await anonymous.get('/health?code=secret');

    const line = server.logLines.at(-1);
    expect(JSON.parse(line)).toMatchObject({
      requestId: headers.get('X-Request-Id'),
      path: '/health',
      status: 200,
    });
    expect(line).not.toContain('secret');
  });

  test('omits the parameters of a failed query', async () => {
    const error = await server.db
      .execute(sql`select ${'secret'} from missing_table`)
      .catch(reason => reason);

    expect(JSON.stringify(serializeError(error))).not.toContain('secret');
  });
});

test('an API response is not stored by a cache', async () => {
  expect((await anonymous.get('/health')).headers.get('Cache-Control')).toBe('no-store');
});

test('processes that start together all migrate an empty database', async () => {
  const database = await createTestDatabase();
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url });
  const processes = [1, 2, 3].map(() => createDependencies(config));
  onTestFinished(async () => {
    await Promise.all(processes.map(closeDependencies));
    await database.drop();
  });

  await Promise.all(processes.map(migrateDatabase));

  expect((await processes[0].pool.query('select from forms')).rowCount).toBe(0);
});

test('a server without its database is alive and not ready', async () => {
  const query = vi.spyOn(server.dependencies.pool, 'query');
  query.mockRejectedValue(new Error('Connection refused'));
  onTestFinished(() => query.mockRestore());

  expect((await anonymous.get('/health')).status).toBe(200);
  expect((await anonymous.get('/ready')).status).toBe(503);
});

test('shutting down completes a running request', async () => {
  const { field } = await server.createOrganisation();
  const { pool, config } = server.dependencies;
  const { port, stopServer } = await startServer(
    createDependencies({ ...config, PORT: 0, LOG_LEVEL: 'error' }),
  );
  const blocker = await pool.connect();
  await blocker.query('begin; lock table sessions');
  const response = fetch(`http://127.0.0.1:${port}/auth/session`, {
    headers: { Authorization: `Bearer ${field.token}` },
  });
  const countWaitingQueries = async () =>
    (await pool.query(`select from pg_locks where relation = 'sessions'::regclass and not granted`))
      .rowCount;
  await expect.poll(countWaitingQueries, { timeout: 30_000 }).toBe(1);

  const shutdown = stopServer();
  await blocker.query('commit');
  blocker.release();

  expect((await response).status).toBe(200);
  await shutdown;
});
