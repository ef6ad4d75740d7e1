import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';

const APPROVALS_KEY = 'approvals';
const POLL_INTERVAL_MS = 30_000;

export type ApprovalQueue = UseInfiniteQueryResult<
  Pick<Schemas['ApprovalList'], 'items' | 'totalCount'>
>;

/** A manager's pending approvals, or the whole organisation's for an administrator. */
export function useApprovalQueue(): ApprovalQueue {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [APPROVALS_KEY, 'queue'],
    queryFn: ({ pageParam }) => api.get('/approvals', { query: { after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap(page => page.items),
      totalCount: pages[0].totalCount,
    }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useApprovalCount(): number {
  return useApprovalQueue().data?.totalCount ?? 0;
}

export function useApproval(id: string): UseQueryResult<Schemas['Approval']> {
  const api = useApi();
  return useQuery({
    queryKey: [APPROVALS_KEY, id],
    queryFn: () => api.get('/approvals/{id}', { path: { id } }),
  });
}

export function useRefreshApprovals(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [APPROVALS_KEY] });
}

/** Reloads after a failure too, since a lost response may hide a decision that was recorded. */
export function useDecision(
  id: string,
): UseMutationResult<unknown, Error, Schemas['ApprovalDecisionRequest']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/approvals/{id}/decision', { path: { id }, body }),
    onSettled: useRefreshApprovals(),
  });
}

export function useReassignment(): UseMutationResult<
  unknown,
  Error,
  { id: string; approverId: string }
> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, approverId }) =>
      api.post('/approvals/{id}/reassign', { path: { id }, body: { approverId } }),
    onSettled: useRefreshApprovals(),
  });
}
