import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TemplateDefinition } from '@triplicate/form-engine';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';

const RECENT_FORM_COUNT = 25;

export interface FormatTemplate {
  id: string;
  name: string;
  version: number;
}

/** The templates that have a published version, retired ones included. */
export function useFormatTemplates(): UseQueryResult<FormatTemplate[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['formatTemplates'],
    queryFn: async ({ signal }) => {
      const { templates } = await api.get('/templates', { signal });
      return templates.flatMap(({ id, name, latestVersion }) =>
        latestVersion === null ? [] : [{ id, name, version: latestVersion }],
      );
    },
  });
}

export function useTemplateDefinition(
  template: FormatTemplate | undefined,
): UseQueryResult<TemplateDefinition> {
  const api = useApi();
  return useQuery({
    queryKey: ['templateDefinition', template?.id, template?.version],
    queryFn: template
      ? async ({ signal }) => {
          const path = { id: template.id, version: template.version };
          return (await api.get('/templates/{id}/versions/{version}', { path, signal })).definition;
        }
      : skipToken,
  });
}

export function useRecentForms(templateId: string): UseQueryResult<Schemas['ArchivedForm'][]> {
  const api = useApi();
  const query = { templateId, limit: RECENT_FORM_COUNT };
  return useQuery({
    queryKey: ['recentForms', templateId],
    queryFn: templateId
      ? async ({ signal }) => (await api.get('/forms', { query, signal })).forms
      : skipToken,
  });
}
