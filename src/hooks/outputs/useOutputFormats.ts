import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';

type OutputFormat = Schemas['OutputFormat'];

const queryKey = ['outputFormats'];

export function useOutputFormats(): UseQueryResult<OutputFormat[]> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: ({ signal }) => api.get('/output-formats', { signal }) });
}

/** Creates a format if `formatId` is null. */
export function useSaveOutputFormat(
  formatId: string | null,
): UseMutationResult<OutputFormat, Error, Schemas['OutputFormatInput']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      formatId === null
        ? api.post('/output-formats', { body })
        : api.put('/output-formats/{id}', { path: { id: formatId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteOutputFormat(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/output-formats/{id}', { path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
