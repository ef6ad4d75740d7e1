import { useEffect, useState } from 'react';
import type { EditSession } from '../services/editing/EditSession';
import type { FormSummary } from '../services/forms/FormSummary';
import type { StoredEditSession } from '../services/workspace/Workspace';
import { useWorkspace } from './useWorkspace';
import { useForms } from './useWorkspaceState';

type OpenState =
  | { status: 'loading' | 'missing' | 'failed' }
  | { status: 'ready'; session: StoredEditSession; formId: string };

export type EditSessionResult =
  /** `missing`: the form is not, or no longer, on this device. */
  | { status: 'loading' | 'missing' | 'failed' }
  /** `formId` changes when a sync replaces the form with a conflict copy. */
  | { status: 'ready'; session: EditSession; summary: FormSummary; formId: string };

/** Opens a stored form for as long as the component is mounted. */
export function useEditSession(initialFormId: string): EditSessionResult {
  const workspace = useWorkspace();
  const [state, setState] = useState<OpenState>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;
    let openSession: StoredEditSession | null = null;

    function showSession(session: StoredEditSession | null): void {
      if (!isMounted) {
        session?.closeSession();
      } else if (session) {
        openSession = session;
        setState({ status: 'ready', session, ...session.identityStore.getState() });
        session.identityStore.subscribe(({ formId }) =>
          setState({ status: 'ready', session, formId }),
        );
      } else {
        setState({ status: 'missing' });
      }
    }

    setState({ status: 'loading' });
    workspace
      .openEditSession(initialFormId)
      .then(showSession, () => setState({ status: 'failed' }));
    return () => {
      isMounted = false;
      openSession?.closeSession();
    };
  }, [workspace, initialFormId]);

  const formId = state.status === 'ready' ? state.formId : null;
  const summary = useForms(
    ({ inbox, submitted }) =>
      inbox.find(({ id }) => id === formId) ?? submitted.find(({ id }) => id === formId),
  );
  if (state.status !== 'ready') {
    return state;
  }
  return summary ? { ...state, summary } : { status: 'missing' };
}
