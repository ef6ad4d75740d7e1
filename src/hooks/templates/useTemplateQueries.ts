import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import type { WorkingCopy } from '../../services/builder/autosave';
import { listUnsavedEdits, readUnsavedEdits } from '../../services/resources/unsavedEdits';
import { useApi, useWorkspace } from '../useWorkspace';

export const TEMPLATE_LIST_KEY = ['templateList'];

export function useTemplateList(): UseQueryResult<Schemas['TemplateListItem'][]> {
  const api = useApi();
  return useQuery({
    queryKey: TEMPLATE_LIST_KEY,
    queryFn: async () => (await api.get('/templates')).templates,
  });
}

/** The templates with builder edits that only this device holds. */
export function useUnsavedTemplates(): Schemas['Template'][] {
  const { resources } = useWorkspace();
  const { data } = useQuery({
    queryKey: [...TEMPLATE_LIST_KEY, 'unsaved'],
    queryFn: () => listUnsavedEdits<WorkingCopy>(resources, 'template'),
  });
  return data?.map(({ record }) => record) ?? [];
}

/** Loaded once: the builder holds the edits from then on. Unsaved edits open without a request. */
export function useWorkingCopy(id: string): UseQueryResult<WorkingCopy> {
  const { api, resources } = useWorkspace();
  return useQuery({
    queryKey: ['templateWorkingCopy', id],
    queryFn: async () =>
      (await readUnsavedEdits<WorkingCopy>(resources, 'template', id)) ?? {
        record: await api.get('/templates/{id}', { path: { id } }),
        draft: null,
        unconfirmedDraft: null,
      },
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
