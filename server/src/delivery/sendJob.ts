import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { forms } from '../forms/tables';
import { ApiError } from '../http/errors';
import { organisations } from '../organisations/tables';
import { getOutputFiles } from '../outputs';
import { WithheldInvoiceError } from '../outputs/invoices/WithheldInvoiceError';
import { invoices, outputFormats } from '../outputs/tables';
import { templates } from '../templates/tables';
import { DeliveryError } from './DeliveryError';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import type { DeliveryFile } from './senders/types';
import { sendToTarget } from './sendToTarget';
import { deliveryTargets, type DeliveryJobRow } from './tables';

async function loadFiles(dependencies: Dependencies, outputId: string): Promise<DeliveryFile[]> {
  try {
    return await getOutputFiles(dependencies, outputId);
  } catch (error) {
    // A timeout includes the wait in the queue, so a retry can succeed with the same format.
    if (!(error instanceof ApiError) || error.code === 'processingTimeout') {
      throw error;
    }
    const code = error instanceof WithheldInvoiceError ? error.code : 'renderingFailed';
    throw new DeliveryError(code, error.message);
  }
}

/** Renders the job's output if necessary, and sends it to the job's target if it has one. */
export async function sendJob(
  dependencies: Dependencies,
  job: DeliveryJobRow,
  signal: AbortSignal,
): Promise<void> {
  if (job.attempts > MAX_ATTEMPT_COUNT) {
    throw new DeliveryError('timeout', 'the last attempt was interrupted before it finished');
  }
  const files = await loadFiles(dependencies, job.outputId);
  if (job.targetId === null) {
    return;
  }
  const [{ target, organisation, form, ...names }] = await dependencies.db
    .select({
      target: deliveryTargets,
      organisation: { name: organisations.name, email: organisations.email },
      form: { title: forms.title, workOrder: forms.workOrder },
      templateName: templates.name,
      formatName: outputFormats.name,
      invoiceNumber: invoices.number,
    })
    .from(forms)
    .innerJoin(templates, eq(templates.id, forms.templateId))
    .innerJoin(organisations, eq(organisations.id, forms.orgId))
    .innerJoin(deliveryTargets, eq(deliveryTargets.id, job.targetId))
    .innerJoin(outputFormats, eq(outputFormats.id, job.formatId))
    .leftJoin(invoices, and(eq(invoices.formId, forms.id), eq(outputFormats.kind, 'invoice')))
    .where(eq(forms.id, job.formId));
  const delivery = {
    id: job.id,
    formId: job.formId,
    recipientAddress: job.recipientAddress,
    files,
    organisationName: organisation.name,
    replyAddress: organisation.email || null,
    ...names,
    formTitle: form.title ?? '',
    workOrder: form.workOrder ?? '',
  };
  await sendToTarget(dependencies, target, delivery, signal);
}
