import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { approvals } from '../../src/approvals/tables';
import { WEBHOOK_SECRETS } from '../delivery/deliveryFixtures';
import { buildDefinition, buildFormRequest } from '../support/fixtures';
import type { TestServer } from '../support/testServer';
import { buildInvoiceFormat, createWorkflowFixture } from '../workflows/workflowFixtures';
import type { Cluster } from './cluster';

const DEFINITION = buildDefinition([{ id: 'customer' }, { id: 'price', type: 'number' }]);

export const AUDIT_ENTRIES_PER_FORM = 2;

function buildAuditEntries(values: Record<string, string>) {
  return Object.entries(values).map(([fieldId, newValue], sequence) => ({
    id: randomUUID(),
    sequence,
    kind: 'edit',
    fieldId,
    at: new Date().toISOString(),
    lat: null,
    lon: null,
    accuracyM: null,
    oldValue: null,
    newValue,
  }));
}

/** Every form is invoiced to `webhookUrl`; every second one needs approval first. */
export async function createWorkload(server: TestServer, webhookUrl: string) {
  const org = await createWorkflowFixture(server, DEFINITION);
  const target = await org.createTarget({ kind: 'webhook', url: webhookUrl }, WEBHOOK_SECRETS);
  const format = await org.createFormat(buildInvoiceFormat(org.template.id, 'price'));
  const actions = { outputFormatIds: [format.id], targetIds: [target.id] };
  await org.saveRoutes(
    { ...actions, condition: 'price > 100', approverId: org.manager.id },
    actions,
  );

  async function approveForm(cluster: Cluster, formId: string) {
    const [{ id }] = await server.db.select().from(approvals).where(eq(approvals.formId, formId));
    const { status, body } = await cluster.postUntilAnswered(
      org.manager,
      `/approvals/${id}/decision`,
      { decision: 'approved' },
    );
    // A conflict means that an earlier try was committed and its response lost.
    if (status !== 200 && body.code !== 'approvalDecided') {
      throw new Error(`Approving form ${formId} failed: ${JSON.stringify(body)}`);
    }
  }

  /** Resolves with the form's id once its submission, and any approval, is acknowledged. */
  return async function processForm(cluster: Cluster, formIndex: number) {
    const formId = randomUUID();
    const values = { customer: `Customer ${formIndex}`, price: formIndex % 2 ? '50' : '500' };
    const request = buildFormRequest(org.template, values, {
      auditEntries: buildAuditEntries(values),
    });
    const { status, body } = await cluster.postUntilAnswered(
      org.field,
      `/forms/${formId}/submit`,
      request,
    );
    if (status !== 200) {
      throw new Error(`Submitting form ${formId} failed: ${JSON.stringify(body)}`);
    }
    if (body.status === 'awaitingApproval') {
      await approveForm(cluster, formId);
    }
    return formId;
  };
}
