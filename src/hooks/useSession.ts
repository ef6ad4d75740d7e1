import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { SessionService, SessionState } from '../services/session/SessionService';

export const SessionContext = createContext<SessionService | null>(null);

export function useSession(): SessionService {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
