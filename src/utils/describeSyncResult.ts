import type { SyncResult } from '../services/workspace/Workspace';
import { describeError } from './describeError';
import { formatCount, joinDetails } from './format';

export interface SyncNotice {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  message?: string;
}

function describeCount(count: number, outcome: string): string | false {
  return count > 0 && `${formatCount(count, 'form')} ${outcome}`;
}

/** Returns null for a run that the user did not start and that changed nothing for them. */
export function describeSyncResult(result: SyncResult): SyncNotice | null {
  const isManual = result.trigger === 'manual';
  const changes = joinDetails(
    describeCount(result.submittedCount, 'submitted'),
    describeCount(result.handedOverCount, 'sent to a co-worker'),
    describeCount(result.receivedCount, 'received'),
    describeCount(result.returnedCount, 'returned to you'),
    describeCount(result.conflictCount, 'changed elsewhere'),
  );
  if (!isManual && changes === '') {
    return null;
  }
  if (result.errorCode !== null && changes === '') {
    const offline = 'Your work is saved and will be sent when you are back online.';
    const message = describeError({ code: result.errorCode }, { offline });
    return { tone: 'warning', title: 'Could not sync', message };
  }
  if (result.failedCount > 0) {
    const title = `${formatCount(result.failedCount, 'form')} could not be sent`;
    return { tone: 'danger', title, message: changes || 'The Inbox shows the reason.' };
  }
  const needsAttention = result.returnedCount + result.conflictCount > 0;
  return {
    tone: needsAttention ? 'warning' : 'success',
    title: changes || 'Everything is up to date',
  };
}
