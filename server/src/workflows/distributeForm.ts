import { eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../database/connection';
import { createDeliveryJobs } from '../delivery/jobQueue';
import { getRecipients } from '../delivery/recipients';
import { deliveryTargets } from '../delivery/tables';
import { addFormEvent } from '../forms/events';
import { forms, type FormRow } from '../forms/tables';
import { createFormOutputs } from '../outputs';
import { getNextStatus, type FormStatus } from './formStateMachine';
import type { RouteRow } from './tables';

export type DistributedForm = Pick<FormRow, 'id' | 'orgId' | 'status' | 'values'>;

type RouteActions = Pick<RouteRow, 'id' | 'outputFormatIds' | 'targetIds'>;

const markDistributed = definePreparedQuery(db =>
  db
    .update(forms)
    .set({
      status: sql`${sql.placeholder('status')}`,
      routeId: sql`${sql.placeholder('routeId')}`,
      distributedAt: sql`now()`,
    })
    .where(eq(forms.id, sql.placeholder('formId')))
    .prepare('mark_form_distributed'),
);

/** Creates one job per format and recipient, and returns their count. */
async function queueDeliveries(
  transaction: Transaction,
  form: DistributedForm,
  route: RouteActions,
): Promise<number> {
  const targets = await transaction
    .select({ id: deliveryTargets.id, config: deliveryTargets.config })
    .from(deliveryTargets)
    .where(inArray(deliveryTargets.id, route.targetIds))
    .orderBy(deliveryTargets.createdAt);
  const recipients = getRecipients(targets, form.values);
  const outputs = await createFormOutputs(transaction, {
    formId: form.id,
    formatIds: route.outputFormatIds,
    fieldRecipients: recipients.flatMap(({ address, fieldId }) =>
      address && fieldId ? [{ address, fieldIds: [fieldId] }] : [],
    ),
  });
  const jobs = recipients.flatMap(({ targetId, address, fieldId }) =>
    outputs
      .filter(output => output.recipientAddress === (fieldId ? address : null))
      .map(output => ({
        orgId: form.orgId,
        formId: form.id,
        targetId,
        formatId: output.formatId,
        outputId: output.id,
        recipientAddress: address,
      })),
  );
  await createDeliveryJobs(transaction, jobs);
  return jobs.length;
}

/** Without a route, the form goes to the archive only. */
export async function distributeForm(
  transaction: Transaction,
  form: DistributedForm,
  route: RouteActions | null,
): Promise<FormStatus> {
  const status = getNextStatus(form.status, 'distribute');
  await markDistributed(transaction).execute({
    formId: form.id,
    status,
    routeId: route?.id ?? null,
  });
  const hasOutputs = route !== null && route.outputFormatIds.length > 0;
  const deliveryCount = hasOutputs ? await queueDeliveries(transaction, form, route) : 0;
  await addFormEvent(transaction, {
    formId: form.id,
    kind: 'distributed',
    details: { hasRoute: route !== null, deliveryCount },
  });
  return status;
}
