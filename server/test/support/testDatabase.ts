import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

const serverUrl =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@localhost/postgres`;

async function runStatement(statement: string) {
  const client = new Client(serverUrl);
  await client.connect().catch(cause => {
    throw new Error('Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.', { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `triplicate_test_${randomBytes(6).toString('hex')}`;
  await runStatement(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runStatement(`drop database ${name} with (force)`) };
}
