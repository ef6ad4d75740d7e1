import {
  areValuesEqual,
  getFields,
  isDecimalString,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { getOrganisation } from '../../organisations/queries';
import type { InvoiceMapping } from '../formatSchemas';
import { getLatestVersion } from '../formatValidation';
import { resolveSections } from '../rendering/resolveForm';
import type { OutputForm } from '../rendering/types';
import { outputFormats } from '../tables';
import { buildInvoiceContent } from './buildInvoice';
import { findConflictingTotal } from './findConflictingTotal';
import { canReadSource, fitMapping } from './fitMapping';
import { findBrokenReferences, hasReference } from './mappingReferences';
import type { InvoiceContent } from './types';
import { hasRemovedCharge, hasUnbilledCharge } from './unbilledCharges';
import {
  createOlderFormError,
  createTotalMismatchError,
  type WithheldInvoiceError,
} from './WithheldInvoiceError';

export type InvoicedForm = Pick<OutputForm, 'id' | 'templateId' | 'definition' | 'values'> & {
  orgId: string;
};

export interface InvoiceFormat {
  /** Null for a format that has not been saved. */
  id: string | null;
  mapping: InvoiceMapping;
}

/** Every mapping that the template's invoice formats, deleted ones included, have had. */
async function listMappingHistories(
  db: Database,
  templateId: string,
): Promise<{ id: string; mappings: InvoiceMapping[] }[]> {
  const formats = await db
    .select()
    .from(outputFormats)
    .where(eq(outputFormats.templateId, templateId));
  return formats.map(({ id, invoiceMapping, earlierMappings }) => ({
    id,
    mappings: invoiceMapping ? [invoiceMapping, ...earlierMappings] : [],
  }));
}

/** The form as if the answers that both versions have were given in `definition`. */
function convertToVersion(form: InvoicedForm, definition: TemplateDefinition): InvoicedForm {
  const values = getFields(form.definition)
    .filter(({ id, type }) =>
      hasReference(definition, { fieldId: id, columnId: null, acceptedTypes: [type] }),
    )
    .filter(({ id }) => Object.hasOwn(form.values, id))
    .map(({ id }) => [id, form.values[id]] as const);
  return { ...form, definition, values: Object.fromEntries(values) };
}

/**
 * Returns the invoice of `form`, or the cause for which it must be withheld. A value in the total
 * field of the format settles the amount. Without one, the amount is in doubt if the form calculates
 * another total; if its template version lacks a charge or the total, and it is not certain that the
 * form was without that charge; or if it has a charge that later versions lack.
 */
export async function prepareInvoice(
  db: Database,
  form: InvoicedForm,
  format: InvoiceFormat,
): Promise<InvoiceContent | WithheldInvoiceError> {
  const { orgId, templateId, definition } = form;
  const organisation = await getOrganisation(db, orgId);
  const issuedAt = new Date();
  const histories = await listMappingHistories(db, templateId);
  const ownMappings = histories.find(({ id }) => id === format.id)?.mappings ?? [];
  const mapping = fitMapping(format.mapping, ownMappings, definition);
  const content = buildInvoiceContent(form, mapping, organisation, issuedAt);

  const answers = resolveSections(form, organisation).flatMap(section => section.answers);
  const lacksTotal = findBrokenReferences(mapping, definition).some(
    ({ fieldId }) => fieldId === mapping.totalFieldId,
  );
  const hasAgreedTotal =
    !lacksTotal &&
    answers.some(({ field, value }) => field.id === mapping.totalFieldId && isDecimalString(value));
  if (hasAgreedTotal) {
    return content;
  }
  const conflictingTotal = findConflictingTotal(form, mapping, organisation);
  if (conflictingTotal) {
    return createTotalMismatchError(conflictingTotal, content);
  }
  const isEdited = ownMappings.some(other => !areValuesEqual(other, format.mapping));
  if (!isEdited && findBrokenReferences(format.mapping, definition).length === 0) {
    return content;
  }

  const lineSources = mapping.lineSources.filter(source => canReadSource(definition, source));
  const lacksCharge = lineSources.length < mapping.lineSources.length;
  const { definition: latestDefinition } = await getLatestVersion(db, orgId, templateId);
  const olderForm = { definition, answers, latestDefinition };
  if (!lacksTotal && !lacksCharge) {
    return hasRemovedCharge(olderForm, mapping, ownMappings)
      ? createOlderFormError(form.id)
      : content;
  }
  const otherMappings = histories.flatMap(history => history.mappings);
  if (hasUnbilledCharge(olderForm, mapping, otherMappings)) {
    return createOlderFormError(form.id);
  }
  // A later version may calculate the missing field from answers that this form has.
  const latestForm = convertToVersion(form, latestDefinition);
  const getLatestAmount = (changes: Partial<InvoiceMapping>): string =>
    buildInvoiceContent(latestForm, { ...mapping, ...changes }, organisation, issuedAt).amountDue;
  const amountWithoutMissingFields = getLatestAmount({ lineSources, totalFieldId: null });
  return getLatestAmount({}) === amountWithoutMissingFields
    ? content
    : createOlderFormError(form.id);
}
