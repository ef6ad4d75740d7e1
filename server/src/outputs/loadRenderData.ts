import { getAttachmentReferences } from '@triplicate/form-engine';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { attachments } from '../attachments/tables';
import type { Database } from '../database/connection';
import { documents } from '../documents/tables';
import { auditEntries, formEvents, forms } from '../forms/tables';
import { findOrganisationLogo, getOrganisation } from '../organisations/queries';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { templateVersions } from '../templates/tables';
import { users } from '../users/tables';
import type { FormatDefinition } from './formatSchemas';
import type {
  OutputAuditEntry,
  OutputForm,
  OutputOrganisation,
  RenderRequest,
} from './rendering/types';
import { invoices } from './tables';
import { isVersionOfForm } from './workOrderForms';

const approvers = alias(users, 'approvers');

async function loadAuditEntries(db: Database, formId: string): Promise<OutputAuditEntry[]> {
  const { fieldId, at, lat, lon, oldValue, newValue } = auditEntries;
  const rows = await db
    .select({ fieldId, at, lat, lon, oldValue, newValue, userName: users.displayName })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.userId))
    .where(eq(auditEntries.formId, formId))
    .orderBy(asc(auditEntries.syncRev), asc(auditEntries.sequence));
  return rows.map(row => ({ ...row, at: row.at.toISOString() }));
}

/** Returns the forms in the order of `formIds`. The caller checks access to them. */
export async function loadOutputForms(
  db: Database,
  formIds: string[],
  includesAuditTrail: boolean,
): Promise<OutputForm[]> {
  const rows = await db
    .select({
      form: forms,
      version: templateVersions,
      invoice: invoices,
      submittedBy: users.displayName,
      approvedBy: approvers.displayName,
      approvedAt: formEvents.at,
    })
    .from(forms)
    .innerJoin(templateVersions, isVersionOfForm)
    .leftJoin(invoices, eq(invoices.formId, forms.id))
    .leftJoin(users, eq(users.id, forms.submittedById))
    .leftJoin(formEvents, and(eq(formEvents.formId, forms.id), eq(formEvents.kind, 'approved')))
    .leftJoin(approvers, eq(approvers.id, formEvents.userId))
    .where(inArray(forms.id, formIds));
  rows.sort((first, second) => formIds.indexOf(first.form.id) - formIds.indexOf(second.form.id));

  const outputForms: OutputForm[] = [];
  for (const { form, version, invoice, submittedBy, approvedBy, approvedAt } of rows) {
    outputForms.push({
      id: form.id,
      templateId: form.templateId,
      templateName: version.name,
      templateVersion: version.version,
      definition: version.definition,
      values: form.values,
      title: form.title,
      workOrder: form.workOrder,
      submittedAt: form.submittedAt?.toISOString() ?? null,
      submittedBy,
      approvedAt: approvedAt?.toISOString() ?? null,
      approvedBy,
      invoice: invoice && { ...invoice.content, number: invoice.number },
      auditEntries: includesAuditTrail ? await loadAuditEntries(db, form.id) : [],
    });
  }
  return outputForms;
}

async function loadOrganisation(db: Database, orgId: string): Promise<OutputOrganisation> {
  return { ...(await getOrganisation(db, orgId)), logo: await findOrganisationLogo(db, orgId) };
}

async function loadAttachments(
  db: Database,
  orgId: string,
  outputForms: OutputForm[],
): Promise<Map<string, Uint8Array>> {
  const ids: string[] = [];
  for (const { templateId, templateVersion, values } of outputForms) {
    const template = await getCompiledTemplate(db, { orgId, templateId, templateVersion });
    ids.push(...getAttachmentReferences(template, values).map(reference => reference.id));
  }
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await db
    .select({ id: attachments.id, content: attachments.content })
    .from(attachments)
    .where(and(eq(attachments.orgId, orgId), inArray(attachments.id, ids)));
  return new Map(rows.map(row => [row.id, row.content]));
}

async function loadDocuments(
  db: Database,
  orgId: string,
  outputForms: OutputForm[],
): Promise<Map<string, Uint8Array>> {
  const sections = outputForms.flatMap(form => form.definition.sections);
  const documentIds = [...new Set(sections.flatMap(section => section.page?.documentId ?? []))];
  if (documentIds.length === 0) {
    return new Map();
  }
  const rows = await db
    .select({ id: documents.id, pdfBytes: documents.pdfBytes })
    .from(documents)
    .where(and(eq(documents.orgId, orgId), inArray(documents.id, documentIds)));
  return new Map(rows.map(row => [row.id, row.pdfBytes]));
}

/** Adds the organisation and the files that `format` draws to a description of an output. */
export async function loadRenderRequest(
  db: Database,
  orgId: string,
  output: Pick<RenderRequest, 'forms' | 'merge' | 'baseName'> & { format: FormatDefinition },
  sampleAttachments?: Map<string, Uint8Array>,
): Promise<RenderRequest> {
  const drawnForms = ['pdf', 'image'].includes(output.format.kind) ? output.forms : [];
  return {
    ...output,
    organisation: await loadOrganisation(db, orgId),
    attachments: sampleAttachments ?? (await loadAttachments(db, orgId, drawnForms)),
    documents: await loadDocuments(db, orgId, drawnForms),
  };
}
