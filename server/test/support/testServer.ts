import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import type { SendMailOptions } from 'nodemailer';
import { afterAll } from 'vitest';
import { createApp } from '../../src/app';
import { createSession } from '../../src/auth/sessions';
import { parseConfig } from '../../src/config';
import { migrateDatabase } from '../../src/database/migrate';
import { closeDependencies, createDependencies } from '../../src/dependencies';
import { getRunnerOptions } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { organisations } from '../../src/organisations/tables';
import type { Role } from '../../src/users/roles';
import { users } from '../../src/users/tables';
import { createTestClient } from './testClient';
import { createTestDatabase } from './testDatabase';

export const TEST_ENVIRONMENT = {
  DATABASE_POOL_SIZE: '5',
  SECRET_KEY: 'test-secret-key-of-at-least-32-characters',
  PUBLIC_URL: 'https://forms.example.test',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'forms@example.test',
  LOG_LEVEL: 'error',
};

/**
 * Starts the app on its own database until the test file ends. Call it at the top level of a file.
 * Mail is collected in `sentMail` unless `environment` names an `SMTP_URL`.
 */
export async function createTestServer(environment: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url, ...environment });
  const logLines: string[] = [];
  const logDestination = environment.LOG_LEVEL
    ? { write: (line: string) => logLines.push(line) }
    : process.stderr;
  const dependencies = createDependencies(config, createLogger(config, logDestination));
  const sentMail: SendMailOptions[] = [];
  if (!environment.SMTP_URL) {
    dependencies.mailer = { sendMail: async message => void sentMail.push(message) };
  }
  afterAll(async () => {
    await closeDependencies(dependencies);
    await database.drop();
  });
  await migrateDatabase(dependencies);
  const { db } = dependencies;
  const app = createApp(dependencies);

  async function createUser(orgId: string, role: Role, displayName = `Test ${role}`) {
    const email = `${role}-${randomUUID()}@example.test`;
    const [{ id }] = await db.insert(users).values({ orgId, role, email, displayName }).returning();
    const token = await createSession(db, id);
    return { id, orgId, role, email, displayName, token, ...createTestClient(app, token) };
  }

  /** A new organisation with one signed-in user per role. */
  async function createOrganisation(details: Partial<typeof organisations.$inferInsert> = {}) {
    const [{ id }] = await db
      .insert(organisations)
      .values({ name: 'Test organisation', ...details })
      .returning();
    return {
      id,
      admin: await createUser(id, 'admin'),
      manager: await createUser(id, 'manager'),
      office: await createUser(id, 'office'),
      field: await createUser(id, 'field'),
      addUser: (role: Role, displayName?: string) => createUser(id, role, displayName),
    };
  }

  return {
    app,
    db,
    dependencies,
    sentMail,
    /** Collected when `environment` names a `LOG_LEVEL`. */
    logLines,
    anonymous: createTestClient(app),
    createOrganisation,
    /** Runs every job that is due, including those that the jobs add. */
    runJobs: () => runOnce(getRunnerOptions(dependencies)),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestOrganisation = Awaited<ReturnType<TestServer['createOrganisation']>>;
export type TestUser = TestOrganisation['admin'];
