import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FormHistory } from '../services/workspace/Workspace';
import { useWorkspace } from './useWorkspace';

/** Loads a form's audit trail and workflow steps, with the entries that are not yet synced. */
export function useFormHistory(formId: string): UseQueryResult<FormHistory> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['formHistory', formId],
    queryFn: () => workspace.loadHistory(formId),
    structuralSharing: false,
  });
}
