import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../../services/api/ApiError';
import type { ApiClient } from '../../services/api/ApiClient';
import type { Schemas } from '../../services/api/apiTypes';
import type { operations } from '../../types/api';
import { useWorkspace } from '../useWorkspace';
import { DISPATCH_KEY } from './useDispatchBoard';

export type Assignment = Omit<
  operations['assignForms']['requestBody']['content']['application/json'],
  'formIds'
>;

type Results = Schemas['AssignmentResult'][];

/** Reloads Dispatch after the request, and syncs because the user's own Inbox can be affected. */
export function useDispatchMutation<Input, Result>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(workspace.api, input),
    onSettled() {
      void workspace.syncNow('automatic');
      void queryClient.invalidateQueries({ queryKey: DISPATCH_KEY });
    },
  });
}

export function useReassignForms(formIds: string[]): UseMutationResult<Results, Error, Assignment> {
  return useDispatchMutation((api, assignment: Assignment) =>
    api.post('/dispatch/assign', { body: { formIds, ...assignment } }),
  );
}

export function useRecallForms(formIds: string[]): UseMutationResult<Results, Error, void> {
  return useDispatchMutation<void, Results>(api =>
    api.post('/dispatch/recall', { body: { formIds } }),
  );
}

export function useSetDueDate(formIds: string[]): UseMutationResult<Results, Error, string | null> {
  return useDispatchMutation((api, dueDate: string | null) =>
    api.post('/dispatch/due-date', { body: { formIds, dueDate } }),
  );
}

export function useDuplicateDecision(
  formId: string,
): UseMutationResult<unknown, Error, 'release' | 'dismiss'> {
  return useDispatchMutation((api, decision: 'release' | 'dismiss') =>
    api.post('/forms/{id}/duplicate-decision', { path: { id: formId }, body: { decision } }),
  );
}

/** Uploads one of the user's drafts and then assigns it. The draft stays if either step fails. */
export function useAssignDraft(formId: string): UseMutationResult<Results, Error, Assignment> {
  const workspace = useWorkspace();
  return useDispatchMutation(async (api, assignment: Assignment) => {
    await workspace.syncNow('automatic');
    if (workspace.formsStore.getState().inbox.find(form => form.id === formId)?.isUnsynced) {
      throw new ApiError({
        code: 'draftNotSynced',
        message: `Draft ${formId} has unsynced changes`,
      });
    }
    return api.post('/dispatch/assign', { body: { formIds: [formId], ...assignment } });
  });
}
