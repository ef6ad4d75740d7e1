import {
  createFollowUpValues,
  createInitialValues,
  evaluateForm,
  type FormValues,
} from '@triplicate/form-engine';
import { TemplateUnavailableError, type PinnedTemplate } from '../templates/TemplateCache';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { commitEdits, createDraftForm } from './formTransitions';
import { loadForm } from './loadFormView';
import { readFormClock } from './readFormClock';

function loadPublishedTemplate(context: WorkspaceContext, id: string): Promise<PinnedTemplate> {
  const summary = context.accountStore.getState().templates.find(template => template.id === id);
  if (!summary) {
    throw new TemplateUnavailableError(id);
  }
  return context.templates.loadTemplate(id, summary.version);
}

/** The initial values are audited like any other edit. */
function storeDraft(
  { accountStore, forms, position }: WorkspaceContext,
  template: PinnedTemplate,
  values: FormValues,
  sourceFormId: string | null = null,
): string {
  const draft = createDraftForm(template, accountStore.getState().user, values);
  const uncommittedDraft = { ...draft, sourceFormId, committedValues: {} };
  forms.putForm(commitEdits(uncommittedDraft, template, position.getEditOrigin()));
  return draft.id;
}

export async function createDraft(context: WorkspaceContext, templateId: string): Promise<string> {
  const template = await loadPublishedTemplate(context, templateId);
  return storeDraft(context, template, createInitialValues(template.compiled, readFormClock()));
}

export async function createFollowUp(
  context: WorkspaceContext,
  sourceFormId: string,
): Promise<string> {
  const { form: source, template: sourceTemplate } = await loadForm(context, sourceFormId);
  const targetId = sourceTemplate.definition.prefillTemplateId ?? source.templateId;
  const template = await loadPublishedTemplate(context, targetId);
  const sourceState = evaluateForm(sourceTemplate.compiled, source.values);
  const values = createFollowUpValues(sourceState, template.compiled, readFormClock());
  return storeDraft(context, template, values, sourceFormId);
}
