import { addDays, parseISO } from 'date-fns';
import type { FormSummary } from '../services/forms/FormSummary';
import { joinDetails } from './format';
import { filterBySearch } from './search';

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

/** Applies the archive's filters to the submitted forms that the device holds. */
export function filterCachedArchive(
  forms: readonly FormSummary[],
  filters: ArchiveFilters,
): readonly FormSummary[] {
  const { submittedFrom, submittedBefore } = getSubmissionRange(filters);
  const matches = forms.filter(form => {
    const submissionTime = Date.parse(form.submittedAt ?? form.updatedAt);
    return (
      (filters.templateId === null || form.templateId === filters.templateId) &&
      (!submittedFrom || submissionTime >= Date.parse(submittedFrom)) &&
      (!submittedBefore || submissionTime < Date.parse(submittedBefore))
    );
  });
  return filterBySearch(matches, filters.query, form => joinDetails(form.title, form.workOrder));
}
