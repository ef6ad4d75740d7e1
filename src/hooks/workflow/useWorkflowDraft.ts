import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import type { Schemas } from '../../services/api/apiTypes';
import type { Route } from '../../utils/workflow/routeDraft';
import type { StoredDraft } from '../drafts/useStoredDraft';
import { useApi } from '../useWorkspace';
import { WORKFLOW_LIST_KEY } from './useWorkflows';

type Workflow = Schemas['Workflow'];

export interface WorkflowDraft {
  routes: Route[];
  /** The revision that `routes` were edited from. */
  baseRevision: number;
  hasChanges: boolean;
  isRestored: boolean;
  setRoutes: (routes: Route[]) => void;
  updateRoute: (routeId: string, getChanges: (route: Route) => Partial<Route>) => void;
  /** Discards the edits and starts again from `workflow`. */
  resetDraft: (workflow: Workflow) => void;
  saving: UseMutationResult<Workflow, Error, { isOverwrite: boolean }>;
}

export function useWorkflowDraft(
  initialWorkflow: Workflow,
  restoredDraft: StoredDraft<Route[]> | null,
): WorkflowDraft {
  const api = useApi();
  const queryClient = useQueryClient();
  const [saved, setSaved] = useState(
    restoredDraft
      ? { ...initialWorkflow, revision: Number(restoredDraft.baseVersion) }
      : initialWorkflow,
  );
  const [routes, setRoutes] = useState(restoredDraft?.values ?? initialWorkflow.routes);
  const [isRestored, setIsRestored] = useState(restoredDraft !== null);

  const saving = useMutation({
    mutationFn: async ({ isOverwrite }: { isOverwrite: boolean }) => {
      const workflow = await api.put('/templates/{id}/workflow', {
        path: { id: saved.templateId },
        body: { revision: isOverwrite ? undefined : saved.revision, routes },
      });
      setSaved(workflow);
      setIsRestored(false);
      // Edits made while the request was in flight stay in the draft.
      setRoutes(currentRoutes => (currentRoutes === routes ? workflow.routes : currentRoutes));
      return workflow;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: WORKFLOW_LIST_KEY }),
  });

  const updateRoute = useCallback<WorkflowDraft['updateRoute']>((routeId, getChanges) => {
    setRoutes(currentRoutes =>
      currentRoutes.map(route =>
        route.id === routeId ? { ...route, ...getChanges(route) } : route,
      ),
    );
  }, []);

  function resetDraft(workflow: Workflow): void {
    setSaved(workflow);
    setRoutes(workflow.routes);
    setIsRestored(false);
    saving.reset();
  }

  return {
    routes,
    baseRevision: saved.revision,
    hasChanges: !isEqual(routes, saved.routes),
    isRestored,
    setRoutes,
    updateRoute,
    resetDraft,
    saving,
  };
}
