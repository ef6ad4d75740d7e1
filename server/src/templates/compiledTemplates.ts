import { compileTemplate, type CompiledTemplate } from '@triplicate/form-engine';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { findTemplateVersion } from './queries';

const MAX_CACHED_FIELD_COUNT = 100_000;

/** A published version is never changed or deleted, so an entry cannot become stale. */
const compiledTemplates = new LRUCache<string, CompiledTemplate>({
  maxSize: MAX_CACHED_FIELD_COUNT,
  sizeCalculation: template => template.fields.length + 1,
});

/** Takes a form row, or anything else that pins a version. */
export async function getCompiledTemplate(
  db: Database,
  {
    orgId,
    templateId,
    templateVersion,
  }: { orgId: string; templateId: string; templateVersion: number },
): Promise<CompiledTemplate> {
  const key = `${orgId}/${templateId}/${templateVersion}`;
  const cachedTemplate = compiledTemplates.get(key);
  if (cachedTemplate) {
    return cachedTemplate;
  }
  const row = await findTemplateVersion(db, orgId, templateId, templateVersion);
  if (!row) {
    throw new NotFoundError(`Template ${templateId} has no version ${templateVersion}`);
  }
  const template = compileTemplate(row.definition);
  compiledTemplates.set(key, template);
  return template;
}
