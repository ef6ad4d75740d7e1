import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FormsState } from '../workspace/Workspace';
import type { FormRepository } from './FormRepository';
import type { FormSummary } from './FormSummary';
import { summarizeForm } from './summarizeForm';

function sortNewestFirst(
  summaries: FormSummary[],
  key: 'updatedAt' | 'submittedAt',
): FormSummary[] {
  return summaries.sort((first, second) => {
    const [firstTime, secondTime] = [first[key] ?? '', second[key] ?? ''];
    return Number(firstTime < secondTime) - Number(firstTime > secondTime);
  });
}

function groupSummaries(summaries: Map<string, FormSummary>): FormsState {
  const listed = [...summaries.values()].filter(form => form.pendingAction?.kind !== 'delete');
  const inbox = listed.filter(form => form.state !== 'submitted');
  const submitted = listed.filter(form => form.state === 'submitted');
  return {
    inbox: sortNewestFirst(inbox, 'updatedAt'),
    submitted: sortNewestFirst(submitted, 'submittedAt'),
  };
}

/** Keeps the lists in step with `forms`. A change that no summary shows updates nothing. */
export function createFormsStore(forms: FormRepository, userId: string): StoreApi<FormsState> {
  const summaries = new Map(forms.listForms().map(form => [form.id, summarizeForm(form, userId)]));
  const store = createStore(() => groupSummaries(summaries));

  forms.subscribe(({ formId, next }) => {
    const summary = next && summarizeForm(next, userId);
    if (isEqual(summary, summaries.get(formId))) {
      return;
    }
    if (summary) {
      summaries.set(formId, summary);
    } else {
      summaries.delete(formId);
    }
    store.setState(groupSummaries(summaries));
  });
  return store;
}
