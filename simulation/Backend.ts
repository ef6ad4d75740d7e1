import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { JOB_SHEET } from '../__tests__/support/sync/jobSheet';
import { createFetchAdapter } from '../dev/inMemoryServer/createFetchAdapter';
import { createSession, revokeUserSessions } from '../server/src/auth/sessions';
import { runInTransaction } from '../server/src/database/connection';
import { createAssignedForms, reassignForms } from '../server/src/forms/assignments';
import { loadFormDetails } from '../server/src/forms/details';
import { lockForm } from '../server/src/forms/statements';
import { publishTemplate, type PublishedTemplate } from '../server/test/support/fixtures';
import { getSuccessBody } from '../server/test/support/testClient';
import type { TestServer, TestUser } from '../server/test/support/testServer';
import type { FormDetail, LoginResponse } from '../src/services/api/apiTypes';
import type { Ledger } from './Ledger';

export const SERVER_URL = 'https://forms.example.test';

export type SimulatedUser = TestUser;

/** A device must never provoke any other status. */
const EXPECTED_STATUSES = [200, 204, 401, 409];

/** One schedule's organisation on the real server, with its office and its approver. */
export class Backend {
  readonly httpAdapter: AxiosAdapter;

  private constructor(
    private readonly server: TestServer,
    private readonly manager: TestUser,
    private readonly template: PublishedTemplate,
    private readonly account: Omit<LoginResponse, 'token'>,
    readonly users: SimulatedUser[],
    ledger: Ledger,
  ) {
    this.httpAdapter = createFetchAdapter(async request => {
      const response = await server.app.fetch(request);
      ledger.countEvent(`response ${response.status}`);
      if (!EXPECTED_STATUSES.includes(response.status)) {
        ledger.violations.push(`${request.url} answered ${await response.clone().text()}`);
      }
      return response;
    });
  }

  static async createBackend(server: TestServer, ledger: Ledger) {
    const { admin, manager, field, office } = await server.createOrganisation();
    const template = await publishTemplate(admin, JOB_SHEET);
    const route = { name: 'Approval', condition: null, outputFormatIds: [], targetIds: [] };
    const routes = [{ ...route, approverId: manager.id }];
    await getSuccessBody(admin.put(`/templates/${template.id}/workflow`, { routes }));
    const account = await getSuccessBody(admin.get('/auth/session'));
    return new Backend(server, manager, template, account, [field, office], ledger);
  }

  async createLogin({ id, email, displayName, role }: SimulatedUser): Promise<LoginResponse> {
    const token = await createSession(this.server.db, id);
    return { ...this.account, token, user: { id, email, displayName, role } };
  }

  revokeSessions(user: SimulatedUser) {
    return revokeUserSessions(this.server.db, user.id);
  }

  assignForm(assignee: SimulatedUser) {
    const version = { templateId: this.template.id, templateVersion: this.template.version };
    const job = {
      id: randomUUID(),
      assigneeId: assignee.id,
      dueDate: null,
      values: { customer: 'Assigned' },
    };
    return runInTransaction(this.server.dependencies.pool, transaction =>
      createAssignedForms(transaction, this.manager, version, [job]),
    );
  }

  reassignForm(formId: string, assignee: SimulatedUser) {
    return runInTransaction(this.server.dependencies.pool, transaction =>
      reassignForms(transaction, this.manager, [formId], { assigneeId: assignee.id }),
    );
  }

  /** Oldest first, so that a seeded choice does not depend on random ids. */
  async listFormIds(status: string): Promise<string[]> {
    const rows = await this.queryRows(
      'select id from forms where org_id = $1 and status = $2 order by created_at',
      status,
    );
    return rows.map(row => row.id);
  }

  async rejectForm(formId: string) {
    const [approval] = await this.queryRows(
      "select id from approvals where org_id = $1 and form_id = $2 and decision = 'pending'",
      formId,
    );
    const decision = { decision: 'rejected', comment: 'Missing photo' };
    await getSuccessBody(this.manager.post(`/approvals/${approval.id}/decision`, decision));
  }

  /** Every form of the organisation, deleted ones included. */
  async loadForms(): Promise<FormDetail[]> {
    const { db } = this.server;
    const ids = (await this.queryRows('select id from forms where org_id = $1')).map(row => row.id);
    const rows = await Promise.all(ids.map(async id => (await lockForm(db, id))!));
    return JSON.parse(JSON.stringify(await loadFormDetails(db, rows)));
  }

  async loadAttachments(formIds: string[]): Promise<Map<string, Buffer>> {
    const rows = await this.queryRows(
      'select id, content from attachments where org_id = $1 and form_id = any($2)',
      formIds,
    );
    return new Map(rows.map(row => [row.id, row.content]));
  }

  private async queryRows(text: string, ...parameters: unknown[]) {
    const { pool } = this.server.dependencies;
    return (await pool.query(text, [this.manager.orgId, ...parameters])).rows;
  }
}
