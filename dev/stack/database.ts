import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values?: string[],
): Promise<number> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the URL of a database that answers: from DATABASE_URL, or else on localhost. */
export async function findPostgres(): Promise<string> {
  const configuredUrl = process.env.DATABASE_URL;
  if (configuredUrl && !URL.canParse(configuredUrl)) {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@localhost:5432/name.',
    );
  }
  const candidateUrls = configuredUrl
    ? [configuredUrl, replaceDatabaseName(configuredUrl, 'postgres')]
    : ['postgres', userInfo().username].map(user => `postgres://${user}@127.0.0.1:5432/postgres`);

  const failures: Error[] = [];
  for (const url of candidateUrls) {
    try {
      await runQuery(url, 'SELECT 1');
      return url;
    } catch (error) {
      failures.push(error as Error);
    }
  }
  throw new SetupError(
    `Cannot connect to PostgreSQL at ${new URL(candidateUrls[0]).host} (${failures[0].message || 'connection refused'}). ` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:5432/name for a user that may create databases.',
  );
}

/** Returns the URL of the new database. */
export async function createDatabase(postgresUrl: string, databaseName: string): Promise<string> {
  await runQuery(postgresUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  return replaceDatabaseName(postgresUrl, databaseName);
}

export async function dropDatabase(postgresUrl: string, databaseName: string): Promise<void> {
  await runQuery(
    postgresUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
