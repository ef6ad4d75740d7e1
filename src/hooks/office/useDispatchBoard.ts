import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Schemas } from '../../services/api/apiTypes';
import type { operations } from '../../types/api';
import { useDebouncedValue } from '../useDebouncedValue';
import { useApi } from '../useWorkspace';

/** An undefined property does not filter. */
export type DispatchFilters = Omit<
  NonNullable<operations['listDispatchForms']['parameters']['query']>,
  'cursor' | 'limit'
>;

export const DISPATCH_KEY = ['dispatch'];

const PAGE_SIZE = 100;
const REFRESH_INTERVAL_MS = 30_000;

export interface DispatchBoard {
  overview: UseQueryResult<Schemas['DispatchOverview']>;
  /** Undefined while the first page loads, or if it failed. */
  forms: Schemas['DispatchForm'][] | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  refetch(): void;
}

export function useDispatchOverview(
  query: Omit<DispatchFilters, 'state'> = {},
): UseQueryResult<Schemas['DispatchOverview']> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISPATCH_KEY, 'overview', query],
    queryFn: ({ signal }) => api.get('/dispatch/overview', { query, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useDispatchBoard({
  state,
  search,
  ...otherFilters
}: DispatchFilters): DispatchBoard {
  const api = useApi();
  const queryClient = useQueryClient();
  const filter = { ...otherFilters, search: useDebouncedValue(search?.trim()) || undefined };
  const pages = useInfiniteQuery({
    queryKey: [...DISPATCH_KEY, 'forms', filter, state],
    queryFn: ({ pageParam, signal }) =>
      api.get('/dispatch/forms', {
        query: { ...filter, state, limit: PAGE_SIZE, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return {
    overview: useDispatchOverview(filter),
    forms: useMemo(() => pages.data?.pages.flatMap(page => page.forms), [pages.data]),
    error: pages.error,
    isFetching: pages.isFetching,
    hasNextPage: pages.hasNextPage,
    loadNextPage: () => pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }),
    refetch: () => queryClient.invalidateQueries({ queryKey: DISPATCH_KEY }),
  };
}
