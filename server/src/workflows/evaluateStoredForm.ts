import { evaluateForm, type FormState } from '@triplicate/form-engine';
import type { Database } from '../database/connection';
import type { FormRow } from '../forms/tables';
import { getCompiledTemplate } from '../templates/compiledTemplates';

export async function evaluateStoredForm(db: Database, form: FormRow): Promise<FormState> {
  return evaluateForm(await getCompiledTemplate(db, form), form.values);
}
