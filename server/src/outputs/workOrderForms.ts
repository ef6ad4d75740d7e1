import { getFields, getOwnValue } from '@triplicate/form-engine';
import { and, asc, eq, ne } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { forms, type FormRow } from '../forms/tables';
import { templateVersions } from '../templates/tables';
import type { FormatDefinition } from './formatSchemas';
import type { OutputForm } from './rendering/types';
import { invoices } from './tables';

export interface FieldRecipient {
  /** In lower case. */
  address: string;
  /** The field from which the address was taken. */
  fieldId: string;
}

export type WorkOrderForm = Pick<OutputForm, 'id' | 'definition' | 'values'> & {
  invoiceNumber: string | null;
};

export const isVersionOfForm = and(
  eq(templateVersions.templateId, forms.templateId),
  eq(templateVersions.version, forms.templateVersion),
);

/** Returns the other distributed forms of `form`'s work order, oldest first. */
export async function findWorkOrderForms(
  db: Database,
  form: Pick<FormRow, 'id' | 'orgId' | 'workOrderKey'>,
): Promise<WorkOrderForm[]> {
  if (form.workOrderKey === null) {
    return [];
  }
  return db
    .select({
      id: forms.id,
      values: forms.values,
      definition: templateVersions.definition,
      invoiceNumber: invoices.number,
    })
    .from(forms)
    .innerJoin(templateVersions, isVersionOfForm)
    .leftJoin(invoices, eq(invoices.formId, forms.id))
    .where(
      and(
        eq(forms.orgId, form.orgId),
        eq(forms.workOrderKey, form.workOrderKey),
        eq(forms.status, 'distributed'),
        ne(forms.id, form.id),
      ),
    )
    .orderBy(asc(forms.distributedAt), asc(forms.id));
}

/**
 * Whether `form` names the recipient's address in the same field or in an email field. A mention in
 * other text does not entitle the address to the form.
 */
export function isRecipientNamedIn(
  form: WorkOrderForm,
  { address, fieldId }: FieldRecipient,
): boolean {
  return getFields(form.definition)
    .filter(field => field.textFormat === 'email' || field.id === fieldId)
    .some(field => {
      const value = getOwnValue(form.values, field.id);
      return (
        typeof value === 'string' &&
        value
          .toLowerCase()
          .split(/[\s,;<>]+/)
          .includes(address)
      );
    });
}

/** A merged invoice output holds existing invoices only, so it bills nothing new. */
export function getMergedForms(
  workOrderForms: WorkOrderForm[],
  { kind }: Pick<FormatDefinition, 'kind'>,
): WorkOrderForm[] {
  return workOrderForms.filter(form => kind !== 'invoice' || form.invoiceNumber !== null);
}
