import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FormView } from '../services/workspace/Workspace';
import { useWorkspace } from './useWorkspace';

/** Loads a form read-only: from the server, or offline from the device. */
export function useFormView(formId: string): UseQueryResult<FormView> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['formView', formId],
    queryFn: () => workspace.loadFormView(formId),
    structuralSharing: false,
  });
}
