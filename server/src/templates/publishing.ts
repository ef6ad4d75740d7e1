import { validateTemplate } from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import type { Actor } from '../forms/access';
import { ConflictError, UnprocessableError } from '../http/errors';
import { assertRevisionCurrent } from './drafts';
import { findBrokenUsages } from './fieldUsages';
import { lockTemplate } from './queries';
import { findReferenceIssues } from './references';
import { templates, templateVersions, type TemplateRow } from './tables';

async function assertPublishable(transaction: Transaction, template: TemplateRow): Promise<void> {
  const issues = [
    ...validateTemplate(template.definition),
    ...(await findReferenceIssues(transaction, template)),
  ];
  if (issues.length > 0) {
    throw new UnprocessableError(
      'templateInvalid',
      `Template ${template.id} has ${issues.length} issues; the first is: ${issues[0].message}`,
      { issues },
    );
  }
  const usages = await findBrokenUsages(transaction, template);
  if (usages.length > 0) {
    throw new UnprocessableError(
      'fieldsInUse',
      `Fields or options that are in use are missing or retyped: ${usages.map(usage => usage.fieldId).join(', ')}`,
      { usages },
    );
  }
}

/** Adds a version if the working copy has changed, and offers the template for new forms. */
export async function publishTemplate(
  transaction: Transaction,
  user: Actor,
  templateId: string,
  revision: number,
): Promise<void> {
  const template = await lockTemplate(transaction, user.orgId, templateId);
  await assertRevisionCurrent(transaction, template, revision);
  let { latestVersion } = template;
  if (template.hasUnpublishedChanges) {
    await assertPublishable(transaction, template);
    latestVersion = (latestVersion ?? 0) + 1;
    await transaction.insert(templateVersions).values({
      templateId,
      version: latestVersion,
      name: template.name,
      definition: template.definition,
      publishedById: user.id,
    });
  }
  await transaction
    .update(templates)
    .set({ status: 'published', latestVersion, hasUnpublishedChanges: false })
    .where(eq(templates.id, templateId));
}

/** Stops offering the template for new forms. Open forms can still be submitted. */
export async function retireTemplate(
  transaction: Transaction,
  user: Actor,
  templateId: string,
): Promise<void> {
  const template = await lockTemplate(transaction, user.orgId, templateId);
  if (template.latestVersion === null) {
    throw new ConflictError('templateNotPublished', `Template ${templateId} was never published`);
  }
  await transaction
    .update(templates)
    .set({ status: 'retired' })
    .where(eq(templates.id, templateId));
}
