import { useStore } from 'zustand';
import type { AccountState, FormsState, SyncStatus } from '../services/workspace/Workspace';
import { useWorkspace } from './useWorkspace';

export function useAccount(): AccountState {
  return useStore(useWorkspace().accountStore);
}

export function useForms<Selection>(select: (state: FormsState) => Selection): Selection {
  return useStore(useWorkspace().formsStore, select);
}

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useWorkspace().syncStore, select);
}

export function useInboxCount(): number {
  return useForms(state => state.inbox.length);
}
