import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';

export const TEMPLATE_LIST_KEY = ['templateList'];

export function useTemplateList(): UseQueryResult<Schemas['TemplateListItem'][]> {
  const api = useApi();
  return useQuery({
    queryKey: TEMPLATE_LIST_KEY,
    queryFn: async () => (await api.get('/templates')).templates,
  });
}

/** The working copy, loaded once: the builder holds the edits from then on. */
export function useWorkingCopy(id: string): UseQueryResult<Schemas['Template']> {
  const api = useApi();
  return useQuery({
    queryKey: ['templateWorkingCopy', id],
    queryFn: () => api.get('/templates/{id}', { path: { id } }),
    staleTime: Infinity,
  });
}

export function useTemplateVersion(
  id: string,
  version: number,
): UseQueryResult<Schemas['TemplateVersion']> {
  const api = useApi();
  return useQuery({
    queryKey: ['publishedTemplateVersion', id, version],
    queryFn: () => api.get('/templates/{id}/versions/{version}', { path: { id, version } }),
  });
}

export function useStarterTemplates(): UseQueryResult<Schemas['StarterTemplate'][]> {
  const api = useApi();
  return useQuery({ queryKey: ['starterTemplates'], queryFn: () => api.get('/starter-templates') });
}
