import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { FullScreenMessage } from '../components/status/FullScreenMessage';
import { createQueryClient, useQueryClientForWorkspace } from '../hooks/useQueryClientForWorkspace';
import { useSession, useSessionState } from '../hooks/useSession';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { LaunchScreen } from '../screens/LaunchScreen';
import type { Workspace } from '../services/workspace/Workspace';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const FAILURE_TEXTS = {
  storageUnreadable: {
    title: 'Your forms could not be opened',
    message: 'Nothing has been deleted. Free some space on this device, then try again.',
  },
  appOutdated: {
    title: 'Please update Triplicate',
    message: 'The forms on this device were saved by a newer version of the app.',
  },
};

function SignedInRoot({ workspace }: { workspace: Workspace }): React.JSX.Element {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={useQueryClientForWorkspace(workspace)}>
        <SignedInNavigator />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function SignedOutRoot(): React.JSX.Element {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignedOutNavigator />
    </QueryClientProvider>
  );
}

/** Shows the part of the app that fits the state of the session. */
export function SessionRouter(): React.JSX.Element {
  const session = useSession();
  const state = useSessionState();
  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'blocked':
      return (
        <FullScreenMessage
          icon="tab"
          title="Triplicate is open in another tab"
          message="Close the other tab to continue here. This keeps one from overwriting the other."
        />
      );
    case 'failed':
      return (
        <FullScreenMessage
          icon="error-outline"
          tone="danger"
          {...FAILURE_TEXTS[state.reason]}
          action={{ label: 'Try again', onPress: () => session.restoreSession() }}
        />
      );
    case 'signedOut':
      return <SignedOutRoot />;
    case 'signedIn':
      return <SignedInRoot workspace={state.workspace} />;
  }
}
