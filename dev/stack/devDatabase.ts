import { escapeIdentifier, escapeLiteral } from 'pg';
import { createDatabase, dropDatabase, replaceDatabaseName, runQuery } from './database';

/** The database's comment from its creation until the demo organisation is complete. */
const UNSEEDED_COMMENT = 'Triplicate: seeding has not finished';

interface DevDatabase {
  databaseUrl: string;
  /** True if the database is empty and has to be seeded. */
  isNew: boolean;
  markSeeded(): Promise<void>;
}

/** Keeps an existing database, unless `shouldReset` is set or its seeding was interrupted. */
export async function openDevDatabase(
  postgresUrl: string,
  databaseName: string,
  shouldReset = false,
): Promise<DevDatabase> {
  async function setComment(comment: string): Promise<void> {
    await runQuery(
      postgresUrl,
      `COMMENT ON DATABASE ${escapeIdentifier(databaseName)} IS ${escapeLiteral(comment)}`,
    );
  }

  const usableCount = await runQuery(
    postgresUrl,
    `SELECT FROM pg_database
     WHERE datname = $1 AND shobj_description(oid, 'pg_database') IS DISTINCT FROM $2`,
    [databaseName, UNSEEDED_COMMENT],
  );
  const isNew = shouldReset || usableCount === 0;
  if (isNew) {
    await dropDatabase(postgresUrl, databaseName);
    await createDatabase(postgresUrl, databaseName);
    await setComment(UNSEEDED_COMMENT);
  }
  return {
    databaseUrl: replaceDatabaseName(postgresUrl, databaseName),
    isNew,
    markSeeded: () => setComment(''),
  };
}
