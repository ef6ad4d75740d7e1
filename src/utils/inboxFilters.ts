import type { FormSummary, InboxState } from '../services/forms/FormSummary';
import { joinDetails } from './format';
import { filterBySearch } from './search';

export interface InboxFilters {
  query: string;
  state: InboxState | null;
  templateId: string | null;
  workOrder: string | null;
}

export const EMPTY_INBOX_FILTERS: InboxFilters = {
  query: '',
  state: null,
  templateId: null,
  workOrder: null,
};

/** In the order in which the forms need the user. */
export const INBOX_STATES: readonly InboxState[] = ['returned', 'assigned', 'draft', 'pendingSync'];

const LAST_DATE = '9999-12-31';

export function filterInbox(
  forms: readonly FormSummary[],
  { query, state, templateId, workOrder }: InboxFilters,
): readonly FormSummary[] {
  const matches = forms.filter(
    form =>
      (state === null || form.state === state) &&
      (templateId === null || form.templateId === templateId) &&
      (workOrder === null || form.workOrder === workOrder),
  );
  return filterBySearch(matches, query, form =>
    joinDetails(form.title, form.templateName, form.workOrder, form.sender?.name),
  );
}

/** Returns `filters` itself unless the last form of its template or work order has left `forms`. */
export function clearStaleFilters(
  forms: readonly FormSummary[],
  filters: InboxFilters,
): InboxFilters {
  return (['templateId', 'workOrder'] as const)
    .filter(key => filters[key] !== null && !forms.some(form => form[key] === filters[key]))
    .reduce((result, key) => ({ ...result, [key]: null }), filters);
}

function getStateRank(form: FormSummary): number {
  return INBOX_STATES.findIndex(state => state === form.state);
}

function getDueTime(form: FormSummary): number {
  return Date.parse(form.dueDate ?? LAST_DATE);
}

/** Sorts by state, then by due date, then with the latest change first. */
export function sortInbox(forms: readonly FormSummary[]): FormSummary[] {
  return [...forms].sort(
    (first, second) =>
      getStateRank(first) - getStateRank(second) ||
      getDueTime(first) - getDueTime(second) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
