import { compileTemplate, evaluateForm, type FormState } from '@triplicate/form-engine';
import type { Database } from '../database/connection';
import type { FormRow } from '../forms/tables';
import { findTemplateVersion } from '../templates/queries';

export async function evaluateStoredForm(db: Database, form: FormRow): Promise<FormState> {
  const version = await findTemplateVersion(db, form.orgId, form.templateId, form.templateVersion);
  if (!version) {
    throw new Error(`Template ${form.templateId} has no version ${form.templateVersion}`);
  }
  return evaluateForm(compileTemplate(version.definition), form.values);
}
