import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { LOOKUP_LISTS_KEY } from '../useLookupLists';
import { useApi } from '../useWorkspace';

export function useLookupListUsages(listId: string): UseQueryResult<Schemas['LookupListUsage'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['lookupListUsages', listId],
    queryFn: () => api.get('/lookup-lists/{id}/usages', { path: { id: listId } }),
  });
}

export function useRenameLookupList(listId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) =>
      api.patch('/lookup-lists/{id}', { path: { id: listId }, body: { name } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LOOKUP_LISTS_KEY }),
  });
}

export function useDeleteLookupList(listId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/lookup-lists/{id}', { path: { id: listId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LOOKUP_LISTS_KEY }),
  });
}
