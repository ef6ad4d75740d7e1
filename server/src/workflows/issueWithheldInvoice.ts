import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { deliveryJobs } from '../delivery/tables';
import { addFormEvent } from '../forms/events';
import { forms, type FormRow } from '../forms/tables';
import { ConflictError, NotFoundError } from '../http/errors';
import { outputFormats, outputs } from '../outputs/tables';
import { evaluateStoredForm } from './evaluateStoredForm';
import { queueDeliveries } from './planDistribution';
import { listRoutes } from './routeQueries';
import { selectRoute } from './selectRoute';
import type { RouteRow } from './tables';

/** The route that `form` took or, if that was deleted, the one that it would take now. */
async function findCurrentRoute(
  transaction: Transaction,
  form: FormRow,
): Promise<RouteRow | undefined> {
  const routes = await listRoutes(transaction, form.templateId);
  return (
    routes.find(route => route.id === form.routeId) ??
    selectRoute(routes, await evaluateStoredForm(transaction, form))?.route
  );
}

/**
 * Replaces the job and the empty output of a withheld invoice with the invoice and its deliveries.
 * Throws `WithheldInvoiceError` if the amount is still in doubt; the caller must then roll back.
 */
export async function issueWithheldInvoice(
  transaction: Transaction,
  jobId: string,
  userId: string,
): Promise<void> {
  // A concurrent request waits for this row's lock, and then finds no row.
  const [job] = await transaction
    .delete(deliveryJobs)
    .where(eq(deliveryJobs.id, jobId))
    .returning();
  if (!job) {
    throw new NotFoundError(`Delivery job ${jobId} does not exist`);
  }
  await transaction.delete(outputs).where(eq(outputs.id, job.outputId));

  const [form] = await transaction.select().from(forms).where(eq(forms.id, job.formId));
  const route = await findCurrentRoute(transaction, form);
  const [format] = await transaction
    .select({ id: outputFormats.id })
    .from(outputFormats)
    .where(
      and(
        inArray(outputFormats.id, route?.outputFormatIds ?? []),
        eq(outputFormats.kind, 'invoice'),
      ),
    );
  if (!route || !format) {
    throw new ConflictError(
      'invoiceNotRouted',
      `Form ${form.id} has no route with an invoice format`,
    );
  }

  const { deliveryCount, invoiceNumber, withheldInvoice } = await queueDeliveries(
    transaction,
    form,
    {
      ...route,
      outputFormatIds: [format.id],
    },
  );
  if (withheldInvoice) {
    throw withheldInvoice.cause;
  }
  if (invoiceNumber === null) {
    throw new ConflictError(
      'invoiceEmpty',
      `Format ${format.id} finds no charges in form ${form.id}`,
    );
  }
  await addFormEvent(transaction, {
    formId: form.id,
    kind: 'distributed',
    userId,
    details: { hasRoute: true, deliveryCount, issuedInvoiceNumber: invoiceNumber },
  });
}
