import { getFormTitle, getProgress, getWorkOrder, type FormState } from '@triplicate/form-engine';
import type { PinnedTemplate } from '../templates/TemplateCache';
import type { FormSummary } from './FormSummary';
import {
  canDeleteForm,
  canReopenForm,
  isOpenForm,
  isUnsynced,
  type FormDisplay,
  type LocalForm,
} from './LocalForm';

export function createFormDisplay(template: PinnedTemplate, state: FormState): FormDisplay {
  const { completedCount, requiredCount } = getProgress(state);
  return {
    templateName: template.name,
    title: getFormTitle(state),
    workOrder: getWorkOrder(state),
    progress: { completedCount, totalCount: requiredCount },
  };
}

function getListState(form: LocalForm): FormSummary['state'] {
  if (!isOpenForm(form)) {
    return 'submitted';
  }
  if (form.pendingAction) {
    return 'pendingSync';
  }
  if (form.rejection) {
    return 'returned';
  }
  return form.status === 'draft' ? 'draft' : 'assigned';
}

export function summarizeForm(form: LocalForm, userId: string): FormSummary {
  return {
    ...form.display,
    id: form.id,
    templateId: form.templateId,
    state: getListState(form),
    status: form.status,
    ownerId: form.ownerId,
    ownerName: form.ownerName,
    createdAt: form.createdAt,
    updatedAt: form.updatedAt,
    submittedAt: form.submittedAt,
    dueDate: form.dueDate,
    sender: form.sender,
    rejection: form.rejection,
    pendingAction: form.pendingAction,
    notice: form.notice,
    syncError: form.syncError,
    isUnsynced: isUnsynced(form),
    canDelete: canDeleteForm(form, userId),
    canReopen: canReopenForm(form),
  };
}
