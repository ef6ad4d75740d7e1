import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The `locked_by` of the worker's jobs. */
  workerId: text().primaryKey(),
  reportedAt: instant().notNull().defaultNow(),
});
