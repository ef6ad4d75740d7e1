import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { JOB_SHEET } from '../__tests__/support/sync/jobSheet';
import { createInMemoryServer } from '../dev/inMemoryServer/createInMemoryServer';
import { serveOverHttp } from '../dev/inMemoryServer/serveOverHttp';
import { hashPassword } from '../server/src/auth/passwords';
import { publishTemplate } from '../server/test/support/fixtures';
import { createTestServer } from '../server/test/support/testServer';

/** A listening server with one published template. */
export interface ServerUnderTest {
  name: string;
  url: string;
  templateId: string;
  addFieldUser(displayName: string): Promise<{ email: string; password: string }>;
}

export async function startRealServer(): Promise<ServerUnderTest> {
  const server = await createTestServer();
  const organisation = await server.createOrganisation();
  const template = await publishTemplate(organisation.admin, JOB_SHEET, 'Job sheet');
  const password = randomUUID();
  const passwordHash = await hashPassword(password);
  const { url, close } = await serveOverHttp(server.app.fetch);
  afterAll(close);

  async function addFieldUser(displayName: string) {
    const { id, email } = await organisation.addUser('field', displayName);
    const statement = 'update users set password_hash = $1 where id = $2';
    await server.dependencies.pool.query(statement, [passwordHash, id]);
    return { email, password };
  }
  return { name: 'real', url, templateId: template.id, addFieldUser };
}

export async function startInMemoryServer(): Promise<ServerUnderTest> {
  const { database, handleRequest } = createInMemoryServer();
  const template = database.publishTemplate('Job sheet', JOB_SHEET);
  const { url, close } = await serveOverHttp(handleRequest);
  afterAll(close);
  const addFieldUser = async (displayName: string) => database.addUser(displayName);
  return { name: 'in-memory', url, templateId: template.id, addFieldUser };
}
