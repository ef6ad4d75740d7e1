import { areValuesEqual, sanitizeValue } from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import type { Actor } from '../forms/access';
import { ConflictError } from '../http/errors';
import { getUser } from '../users/queries';
import { findTemplateVersion, lockTemplate } from './queries';
import type { NewTemplate, TemplateUpdate } from './schemas';
import { templates, type TemplateRow } from './tables';
import { listTemplateUsages } from './usages';

/** Returns the id of the draft. */
export async function createDraft(
  db: Database,
  user: Actor,
  template: NewTemplate,
): Promise<string> {
  const [{ id }] = await db
    .insert(templates)
    .values({ ...sanitizeValue(template), orgId: user.orgId, updatedById: user.id })
    .returning({ id: templates.id });
  return id;
}

export async function assertRevisionCurrent(
  transaction: Transaction,
  template: TemplateRow,
  revision: number,
): Promise<void> {
  if (template.revision !== revision) {
    const editor = await getUser(transaction, template.orgId, template.updatedById);
    throw new ConflictError(
      'revisionConflict',
      `revision ${revision} is stale for template ${template.id}; current revision is ${template.revision}`,
      { revision: template.revision, updatedByName: editor.displayName },
    );
  }
}

/** Saving what is stored already succeeds, so a retry is no conflict. */
export async function saveDraft(
  transaction: Transaction,
  user: Actor,
  templateId: string,
  update: TemplateUpdate,
): Promise<void> {
  const template = await lockTemplate(transaction, user.orgId, templateId);
  const { revision, name, definition, description = template.description } = sanitizeValue(update);
  const hasSameContent = (other: Pick<TemplateRow, 'name' | 'definition'> | null): boolean =>
    other?.name === name && areValuesEqual(other.definition, definition);
  if (hasSameContent(template) && template.description === description) {
    return;
  }
  await assertRevisionCurrent(transaction, template, revision);
  const latestVersion = await findTemplateVersion(transaction, user.orgId, templateId, 'latest');
  await transaction
    .update(templates)
    .set({
      name,
      description,
      definition,
      revision: revision + 1,
      hasUnpublishedChanges: !hasSameContent(latestVersion),
      updatedById: user.id,
      updatedAt: new Date(),
    })
    .where(eq(templates.id, templateId));
}

/** A template that was ever published can only be retired: an offline device may hold its forms. */
export async function deleteDraftTemplate(
  transaction: Transaction,
  user: Actor,
  templateId: string,
): Promise<void> {
  const template = await lockTemplate(transaction, user.orgId, templateId);
  if (template.latestVersion !== null) {
    throw new ConflictError(
      'templatePublished',
      `Template ${templateId} has published versions; retire it instead`,
    );
  }
  const usages = await listTemplateUsages(transaction, template);
  if (usages.length > 0) {
    throw new ConflictError('templateInUse', `Template ${templateId} has ${usages.length} usages`, {
      usages,
    });
  }
  await transaction.delete(templates).where(eq(templates.id, templateId));
}
