import { parseCronItems, type TaskList } from 'graphile-worker';
import { deleteExpiredAccountCodes } from '../auth/accountCodes';
import { deleteExpiredSessions } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { deleteExpiredUploads } from '../spreadsheets/uploads';

export const CLEANUP_CRON_ITEMS = parseCronItems([
  { task: 'deleteExpiredRows', match: '0 * * * *', options: { maxAttempts: 1 } },
]);

/**
 * Attachments are never deleted: a device that has been offline for any length of time can still
 * send the form, or the audit entry, that refers to an upload.
 */
export function createCleanupTasks({ db }: Dependencies): TaskList {
  return {
    async deleteExpiredRows() {
      await deleteExpiredSessions(db);
      await deleteExpiredAccountCodes(db);
      await deleteExpiredUploads(db);
    },
  };
}
