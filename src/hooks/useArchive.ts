import { useInfiniteQuery } from '@tanstack/react-query';
import { isConnectionError } from '../services/api/ApiError';
import type { Schemas } from '../services/api/apiTypes';
import type { FormSummary } from '../services/forms/FormSummary';
import {
  filterCachedArchive,
  getSubmissionRange,
  type ArchiveFilters,
} from '../utils/archiveFilters';
import { useDebouncedValue } from './useDebouncedValue';
import { useApi } from './useWorkspace';
import { useForms, useSyncStatus } from './useWorkspaceState';

export type ArchiveEntry = Schemas['ArchivedForm'] | FormSummary;

export interface Archive {
  /** Undefined while the first page loads, or if it failed. */
  forms: readonly ArchiveEntry[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  /** Whether `forms` are only the user's recent forms from the device. */
  isCached: boolean;
  loadNextPage: () => void;
  refetch: () => void;
}

export function useArchive(filters: ArchiveFilters): Archive {
  const api = useApi();
  const cachedForms = useForms(state => state.submitted);
  const isOffline = useSyncStatus(status => status.isOffline);
  const query = {
    search: useDebouncedValue(filters.query.trim()) || undefined,
    templateId: filters.templateId ?? undefined,
    ...getSubmissionRange(filters),
  };
  const pages = useInfiniteQuery({
    // A form that this device has just sent starts the list again.
    queryKey: ['archive', query, cachedForms[0]?.id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/forms', { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const isCached = !pages.data && (isOffline || isConnectionError(pages.error));

  return {
    forms: isCached
      ? filterCachedArchive(cachedForms, filters)
      : pages.data?.pages.flatMap(page => page.forms),
    error: pages.error,
    isFetching: pages.isFetching,
    hasNextPage: pages.hasNextPage,
    isCached,
    loadNextPage: () => pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }),
    refetch: pages.refetch,
  };
}
