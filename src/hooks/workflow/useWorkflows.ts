import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import type { Route } from '../../utils/workflow/routeDraft';
import { useUsers } from '../people/useUsers';
import { useApi } from '../useWorkspace';

export const WORKFLOW_LIST_KEY = ['workflows'];

/** The form that routes are tested with: a stored one, or sample answers. */
export type TestSubject = { label: string } & Pick<Schemas['RouteTest'], 'formId' | 'values'>;

export function useWorkflowList(): UseQueryResult<Schemas['WorkflowSummary'][]> {
  const api = useApi();
  return useQuery({
    queryKey: WORKFLOW_LIST_KEY,
    queryFn: async () => (await api.get('/workflows')).items,
  });
}

export function useWorkflow(templateId: string): UseQueryResult<Schemas['Workflow']> {
  const api = useApi();
  return useQuery({
    queryKey: ['workflow', templateId],
    queryFn: () => api.get('/templates/{id}/workflow', { path: { id: templateId } }),
  });
}

export function useApprovers(): Pick<
  ReturnType<typeof useUsers>,
  'data' | 'error' | 'isFetching' | 'refetch'
> {
  const { data: users, error, isFetching, refetch } = useUsers();
  const data = users?.filter(user => user.role === 'manager' && user.status !== 'deactivated');
  return { data, error, isFetching, refetch };
}

/** Runs again whenever the unsaved routes change. */
export function useRouteTest(
  templateId: string,
  routes: Route[],
  subject: TestSubject | null,
): UseQueryResult<Schemas['RouteTestResult'] & { routeId: string | null }> {
  const api = useApi();
  return useQuery({
    queryKey: ['routeTest', templateId, routes, subject],
    queryFn: async () => {
      const result = await api.post('/templates/{id}/workflow/test', {
        path: { id: templateId },
        body: { routes, formId: subject?.formId, values: subject?.values },
      });
      return {
        ...result,
        routeId: result.routeIndex === null ? null : routes[result.routeIndex].id,
      };
    },
    enabled: subject !== null,
  });
}
