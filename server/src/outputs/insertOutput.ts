import { randomUUID } from 'node:crypto';

import { and, eq, max, sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import type { FormRow } from '../forms/tables';
import { enqueueJob } from '../jobs/enqueueJob';
import type { TemplateVersionRow } from '../templates/tables';
import { buildBaseName, getOutputReference } from './fileNames';
import { outputs, type OutputFormatRow } from './tables';
import type { WorkOrderForm } from './workOrderForms';

export const RENDER_OUTPUT_TASK = 'renderOutput';

export interface OutputSource {
  form: FormRow;
  version: TemplateVersionRow;
  format: OutputFormatRow;
  invoiceNumber: string | null;
  /** The other forms to include; null if the output is not merged. */
  earlierForms: WorkOrderForm[] | null;
  recipientAddress: string | null;
}

async function getNextRevision(transaction: Transaction, source: OutputSource): Promise<number> {
  const [{ revision }] = await transaction
    .select({ revision: max(outputs.revision) })
    .from(outputs)
    .where(
      and(
        eq(outputs.formatId, source.format.id),
        sql`${outputs.workOrderKey} = ${source.form.workOrderKey}`,
        sql`${outputs.recipientAddress} is not distinct from ${source.recipientAddress}`,
      ),
    );
  return (revision ?? 0) + 1;
}

function getBaseName(source: OutputSource, outputId: string, revision: number | null): string {
  const { form, version, format, invoiceNumber } = source;
  const reference = getOutputReference(outputId);
  if (revision !== null) {
    return buildBaseName([form.workOrder, format.name, `Revision ${revision}`, reference]);
  }
  return format.kind === 'invoice'
    ? buildBaseName([`Invoice ${invoiceNumber ?? ''}`, form.title, reference])
    : buildBaseName([version.name, form.title, form.workOrder, reference]);
}

/** Lists a withheld invoice among the form's outputs, as failed with `errorCode`. Returns its id. */
export async function insertWithheldOutput(
  transaction: Transaction,
  { form, format }: Pick<OutputSource, 'form' | 'format'>,
  errorCode: string,
): Promise<string> {
  const [{ id }] = await transaction
    .insert(outputs)
    .values({
      formId: form.id,
      formatId: format.id,
      formIds: [form.id],
      includesAuditTrail: false,
      baseName: format.name,
      errorCode,
    })
    .returning({ id: outputs.id });
  return id;
}

/** Fixes an output's forms, revision and name, enqueues its rendering and returns its id. */
export async function insertOutput(
  transaction: Transaction,
  source: OutputSource,
): Promise<string> {
  const { form, format, earlierForms, recipientAddress } = source;
  const id = randomUUID();
  const revision = earlierForms && (await getNextRevision(transaction, source));
  await transaction.insert(outputs).values({
    id,
    formId: form.id,
    formatId: format.id,
    recipientAddress,
    formIds: [...(earlierForms ?? []).map(earlierForm => earlierForm.id), form.id],
    workOrderKey: earlierForms && form.workOrderKey,
    revision,
    includesAuditTrail: format.settings.includeAuditTrail && recipientAddress === null,
    baseName: getBaseName(source, id, revision),
  });
  await enqueueJob(transaction, RENDER_OUTPUT_TASK, { outputId: id });
  return id;
}
