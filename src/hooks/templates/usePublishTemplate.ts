import type { UseMutationResult } from '@tanstack/react-query';
import type { TemplateIssue } from '@triplicate/form-engine';
import { hasErrorCode, hasErrorStatus, type ApiError } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import type { Autosave, SaveConflict } from '../../services/builder/autosave';
import { useApi } from '../useWorkspace';
import { useTemplateMutation } from './useTemplateActions';

export type PublishResult =
  | { status: 'published'; template: Schemas['Template'] }
  | { status: 'refused'; issues: TemplateIssue[]; usages: Schemas['FieldUsage'][] }
  /** The autosave state says why: a failed request or another administrator's edit. */
  | { status: 'notSaved' };

function toRefusal(error: ApiError): PublishResult {
  const { issues = [], usages = [] } = error.details as Schemas['PublishRefusal']['details'];
  return { status: 'refused', issues: issues as TemplateIssue[], usages };
}

/** Saves the draft, then publishes exactly that revision. */
export function usePublishTemplate(
  autosave: Autosave,
): UseMutationResult<PublishResult, Error, void> {
  const api = useApi();
  return useTemplateMutation(async (): Promise<PublishResult> => {
    if (!(await autosave.saveNow())) {
      return { status: 'notSaved' };
    }
    const { id, revision } = autosave.store.getState().record;
    try {
      const template = await api.post('/templates/{id}/publish', {
        path: { id },
        body: { revision },
      });
      return { status: 'published', template };
    } catch (error) {
      if (hasErrorCode(error, 'revisionConflict')) {
        autosave.store.setState({ conflict: error.details as SaveConflict });
        return { status: 'notSaved' };
      }
      if (hasErrorStatus(error, 422)) {
        return toRefusal(error);
      }
      throw error;
    }
  });
}
