import { notifyManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Workspace } from '../services/workspace/Workspace';

// With the default, a timer, the second tap of a double tap can arrive before `isPending` is rendered.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

export function createQueryClient(): QueryClient {
  // A request is always tried: only our server's answer tells whether the app is online.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a cache that lasts for one user's session and reloads failed queries on reconnect. */
export function useQueryClientForWorkspace(workspace: Workspace): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      workspace.syncStore.subscribe((status, previousStatus) => {
        if (previousStatus.isOffline && !status.isOffline) {
          void queryClient.refetchQueries({ predicate: query => query.state.status === 'error' });
        }
      }),
    [workspace, queryClient],
  );
  return queryClient;
}
