import { inArray } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { createDeliveryJobs, createWithheldInvoiceAlert } from '../delivery/jobQueue';
import { getRecipients } from '../delivery/recipients';
import { deliveryTargets } from '../delivery/tables';
import { addFormEvent } from '../forms/events';
import type { FormEventDetails, FormRow, NewFormEvent } from '../forms/tables';
import { createFormOutputs, type InvoiceOutcome } from '../outputs';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { getNextStatus } from './formStateMachine';
import type { RouteRow } from './tables';
import type { Transition } from './transition';

export type DistributedForm = Pick<
  FormRow,
  'id' | 'orgId' | 'templateId' | 'templateVersion' | 'status' | 'values'
>;

type RouteActions = Pick<RouteRow, 'id' | 'outputFormatIds' | 'targetIds'>;

interface DistributionResult extends InvoiceOutcome {
  deliveryCount: number;
}

/** Creates the route's outputs, and one job per output and recipient. */
export async function queueDeliveries(
  transaction: Transaction,
  form: DistributedForm,
  route: RouteActions,
): Promise<DistributionResult> {
  const targets = await transaction
    .select({ id: deliveryTargets.id, config: deliveryTargets.config })
    .from(deliveryTargets)
    .where(inArray(deliveryTargets.id, route.targetIds))
    .orderBy(deliveryTargets.createdAt);
  const template = await getCompiledTemplate(transaction, form);
  const recipients = getRecipients(targets, { template, values: form.values });
  const { outputs, ...invoiceOutcome } = await createFormOutputs(transaction, {
    formId: form.id,
    formatIds: route.outputFormatIds,
    fieldRecipients: recipients.flatMap(({ address, fieldId }) =>
      address !== null && fieldId ? [{ address, fieldId }] : [],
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
  if (invoiceOutcome.withheldInvoice) {
    await createWithheldInvoiceAlert(transaction, form, invoiceOutcome.withheldInvoice);
  }
  return { deliveryCount: jobs.length, ...invoiceOutcome };
}

function getEventDetails({
  deliveryCount,
  isInvoiceSkipped,
  withheldInvoice,
}: DistributionResult): FormEventDetails {
  if (withheldInvoice) {
    return { deliveryCount, isInvoiceWithheld: true, withholdingCause: withheldInvoice.cause.code };
  }
  return isInvoiceSkipped ? { deliveryCount, isInvoiceSkipped } : { deliveryCount };
}

/** Without a route, the form goes to the archive only. */
export function planDistribution(form: DistributedForm, route: RouteActions | null): Transition {
  const changes = {
    status: getNextStatus(form.status, 'distribute'),
    routeId: route?.id ?? null,
    distributedAt: new Date(),
  };
  const createEvent = (details: FormEventDetails): NewFormEvent => ({
    formId: form.id,
    kind: 'distributed',
    details: { hasRoute: route !== null, ...details },
  });
  if (route === null || route.outputFormatIds.length === 0) {
    return { changes, events: [createEvent({ deliveryCount: 0 })] };
  }
  return {
    changes,
    events: [],
    async createDependentRows(transaction) {
      const result = await queueDeliveries(transaction, form, route);
      await addFormEvent(transaction, createEvent(getEventDetails(result)));
    },
  };
}
