import type { Notifications } from '../../platform/PlatformAdapters';
import { formatCount } from '../../utils/format';
import type { SyncResult } from '../workspace/Workspace';

/** `refusedCount` counts only the refusals that are new in this run. */
export async function showSyncNotifications(
  notifications: Notifications,
  result: SyncResult,
  refusedCount: number,
): Promise<void> {
  const alerts = [
    {
      id: 'forms-sent',
      count: result.trigger === 'reconnect' ? result.submittedCount + result.handedOverCount : 0,
      outcome: 'sent',
      body: 'You’re back online, and your work has reached the office.',
    },
    {
      id: 'forms-received',
      count: result.receivedCount,
      outcome: 'received',
      body: 'Open your Inbox to get started.',
    },
    {
      id: 'forms-returned',
      count: result.returnedCount,
      outcome: 'returned to you',
      body: 'Open your Inbox to see what to correct.',
    },
    {
      id: 'forms-conflicted',
      count: result.conflictCount,
      outcome: 'changed elsewhere',
      body: 'Your work is safe. Open your Inbox to check it.',
    },
    {
      id: 'forms-refused',
      count: refusedCount,
      outcome: 'not accepted',
      body: 'Your work is still on this device. Open your Inbox to see why.',
    },
  ];
  // A notification that cannot be shown does not fail the sync; the Inbox has the same facts.
  await Promise.allSettled(
    alerts
      .filter(({ count }) => count > 0)
      .map(({ id, count, outcome, body }) =>
        notifications.showNotification({
          id,
          title: `${formatCount(count, 'form')} ${outcome}`,
          body,
        }),
      ),
  );
}
