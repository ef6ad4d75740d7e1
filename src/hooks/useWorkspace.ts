import { createContext, useContext } from 'react';
import type { ApiClient } from '../services/api/ApiClient';
import type { Workspace } from '../services/workspace/Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace was called outside WorkspaceContext');
  }
  return workspace;
}

export function useApi(): ApiClient {
  return useWorkspace().api;
}
