import { addDays, parseISO } from 'date-fns';
import type { FormSummary } from '../services/forms/FormSummary';
import { normalizeSearchText } from './search';

export interface ArchiveFilters {
  query: string;
  templateId: string | null;
  /** Both dates are inclusive local days. */
  fromDate: string | null;
  toDate: string | null;
}

export const EMPTY_ARCHIVE_FILTERS: ArchiveFilters = {
  query: '',
  templateId: null,
  fromDate: null,
  toDate: null,
};

export function getSubmissionRange({ fromDate, toDate }: ArchiveFilters): {
  submittedFrom?: string;
  submittedBefore?: string;
} {
  return {
    submittedFrom: fromDate ? parseISO(fromDate).toISOString() : undefined,
    submittedBefore: toDate ? addDays(parseISO(toDate), 1).toISOString() : undefined,
  };
}

const normalizePhrase = (text: string): string =>
  normalizeSearchText(text).trim().replace(/\s+/g, ' ');

/** The server's rule: part of the title and work order, but one or two letters must start a word. */
export function matchesArchiveSearch(
  form: Pick<FormSummary, 'title' | 'workOrder'>,
  query: string,
): boolean {
  const text = normalizePhrase(`${form.title ?? ''} ${form.workOrder ?? ''}`);
  const phrase = normalizePhrase(query);
  return /^[a-z\d]{1,2}$/.test(phrase)
    ? text.split(/[ (/#.-]/).some(word => word.startsWith(phrase))
    : text.includes(phrase);
}

/** Applies the archive's filters to the submitted forms that the device holds. */
export function filterCachedArchive(
  forms: readonly FormSummary[],
  filters: ArchiveFilters,
): readonly FormSummary[] {
  const { submittedFrom, submittedBefore } = getSubmissionRange(filters);
  return forms.filter(form => {
    const submissionTime = Date.parse(form.submittedAt ?? form.updatedAt);
    return (
      (filters.templateId === null || form.templateId === filters.templateId) &&
      (!submittedFrom || submissionTime >= Date.parse(submittedFrom)) &&
      (!submittedBefore || submissionTime < Date.parse(submittedBefore)) &&
      matchesArchiveSearch(form, filters.query)
    );
  });
}
