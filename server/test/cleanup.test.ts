import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { accountCodes, sessions } from '../src/auth/tables';
import { CLEANUP_CRON_ITEMS } from '../src/jobs/cleanup';
import { enqueueJob } from '../src/jobs/enqueueJob';
import { startWorker } from '../src/jobs/worker';
import { spreadsheetUploads } from '../src/spreadsheets/tables';
import { createTestServer } from './support/testServer';

const server = await createTestServer();
const { db } = server;

async function runCleanup() {
  await enqueueJob(db, CLEANUP_CRON_ITEMS[0].task, {});
  await server.runJobs();
}

const getRelativeTime = (hours: number) => sql`now() + make_interval(hours => ${hours})`;

test('deletes only the sessions that have expired', async () => {
  const { field, office } = await server.createOrganisation();
  await db
    .update(sessions)
    .set({ expiresAt: getRelativeTime(-1) })
    .where(eq(sessions.userId, field.id));

  await runCleanup();

  expect(await db.$count(sessions, eq(sessions.userId, field.id))).toBe(0);
  expect(await db.$count(sessions, eq(sessions.userId, office.id))).toBe(1);
});

test('deletes only the account codes that have expired', async () => {
  const { field } = await server.createOrganisation();
  await db.insert(accountCodes).values([
    { codeHash: 'expired', userId: field.id, expiresAt: getRelativeTime(-1) },
    { codeHash: 'valid', userId: field.id, expiresAt: getRelativeTime(1) },
  ]);

  await runCleanup();

  expect(await db.select().from(accountCodes)).toMatchObject([{ codeHash: 'valid' }]);
});

test('deletes only the spreadsheet uploads that are over a day old', async () => {
  const { office } = await server.createOrganisation();
  const upload = { userId: office.id, bytes: Buffer.from('Customer') };
  await db.insert(spreadsheetUploads).values([
    { ...upload, fileName: 'old.csv', createdAt: getRelativeTime(-25) },
    { ...upload, fileName: 'recent.csv', createdAt: getRelativeTime(-23) },
  ]);

  await runCleanup();

  expect(await db.select().from(spreadsheetUploads)).toMatchObject([{ fileName: 'recent.csv' }]);
});

test('is scheduled by a worker', async () => {
  const runner = await startWorker(server.dependencies);
  onTestFinished(() => runner.stop());

  await expect
    .poll(() => db.$count(sql`graphile_worker._private_known_crontabs`), { timeout: 30_000 })
    .toBe(1);
});
