import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../services/api/ApiClient';
import { useWorkspace } from '../useWorkspace';

/** A change to data that this device also caches for offline use: co-workers or the organisation. */
export function useAccountMutation<Result, Input>(
  queryKey: QueryKey,
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => sendRequest(workspace.api, input),
    onSuccess: () => {
      workspace.syncNow('automatic');
    },
    // A refusal can mean that the screen's data is stale.
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
