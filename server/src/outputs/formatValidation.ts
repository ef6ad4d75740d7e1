import type { Database } from '../database/connection';
import { NotFoundError, UnprocessableError } from '../http/errors';
import { findTemplateVersion } from '../templates/queries';
import type { TemplateVersionRow } from '../templates/tables';
import type { FormatDefinition } from './formatSchemas';
import { findBrokenReferences, getReferencePath } from './invoices/mappingReferences';
import { checkLiquidSyntax } from './rendering/text/renderLiquid';

export async function getLatestVersion(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<TemplateVersionRow> {
  const version = await findTemplateVersion(db, orgId, templateId, 'latest');
  if (!version) {
    throw new NotFoundError(`Template ${templateId} does not exist or was never published`);
  }
  return version;
}

/** Checks what the schema cannot: Liquid syntax, and that a mapping fits its template. */
export async function checkFormat(
  db: Database,
  orgId: string,
  { templateText, templateId, invoiceMapping }: FormatDefinition,
): Promise<void> {
  if (templateText !== null) {
    checkLiquidSyntax(templateText);
  }
  if (templateId === null || invoiceMapping === null) {
    return;
  }
  const version = await getLatestVersion(db, orgId, templateId);
  const references = findBrokenReferences(invoiceMapping, version.definition);
  if (references.length > 0) {
    const names = references.map(getReferencePath);
    const message = `invoiceMapping reads missing or wrongly typed fields: ${names.join(', ')}`;
    throw new UnprocessableError('invalidInvoiceMapping', message, { references });
  }
}
