import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpSink } from '../smtpSink/startSmtpSink';
import type { CleanupStack } from './cleanupStack';
import { createDatabase, dropDatabase, findPostgres } from './database';

interface TemporaryResources {
  databaseUrl: string;
  directory: string;
  sink: Awaited<ReturnType<typeof startSmtpSink>>;
}

export async function findFreePort(): Promise<number> {
  const { default: getPort } = await import('get-port');
  return getPort();
}

/** Creates a database, a directory and an SMTP sink that last until the cleanups run. */
export async function createTemporaryResources(
  { addCleanup }: Pick<CleanupStack, 'addCleanup'>,
  purpose: string,
): Promise<TemporaryResources> {
  const postgresUrl = await findPostgres();
  const databaseName = `triplicate_${purpose}_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(postgresUrl, databaseName);
  addCleanup(() => dropDatabase(postgresUrl, databaseName));

  const directory = await mkdtemp(path.join(tmpdir(), `triplicate-${purpose}-`));
  addCleanup(() => rm(directory, { recursive: true, force: true }));

  const sink = await startSmtpSink({
    smtpPort: await findFreePort(),
    mailboxPort: await findFreePort(),
    dataDirectory: path.join(directory, 'mail'),
  });
  addCleanup(sink.close);
  return { databaseUrl, directory, sink };
}
