import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { writeUnsavedEdits } from '../../services/resources/unsavedEdits';
import { useApi, useWorkspace } from '../useWorkspace';

type OutputFormat = Schemas['OutputFormat'];

const queryKey = ['outputFormats'];

export function useOutputFormats(): UseQueryResult<OutputFormat[]> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: ({ signal }) => api.get('/output-formats', { signal }) });
}

/** Creates a format if `id` is null. */
export function useSaveOutputFormat(): UseMutationResult<
  OutputFormat,
  Error,
  { id: string | null; body: Schemas['OutputFormatInput'] }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, body }) =>
      id === null
        ? api.post('/output-formats', { body })
        : api.put('/output-formats/{id}', { path: { id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteOutputFormat(): UseMutationResult<void, Error, string> {
  const { api, resources } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/output-formats/{id}', { path: { id } }),
    onSuccess: (_, id) => writeUnsavedEdits(resources, 'outputFormat', id, null),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
