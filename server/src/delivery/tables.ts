import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { forms } from '../forms/tables';
import { organisations } from '../organisations/tables';
import { outputFormats, outputs } from '../outputs/tables';
import { DELIVERY_ERROR_CODES } from './DeliveryError';
import type { TargetConfig } from './targetSchemas';

export const deliveryTargets = pgTable(
  'delivery_targets',
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    config: jsonb().$type<TargetConfig>().notNull(),
    encryptedSecrets: text().notNull(),
    /** A deleted target is kept, without its secrets, for the delivery log. */
    deletedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.orgId)],
);

/** Pending cloud drive authorisations; each is used once. */
export const oauthStates = pgTable('oauth_states', {
  stateHash: text().primaryKey(),
  targetId: uuid()
    .notNull()
    .references(() => deliveryTargets.id),
  expiresAt: instant().notNull(),
});

/** Ids of files and directories on a drive, stored before they are created there. */
export const remoteIds = pgTable(
  'remote_ids',
  {
    targetId: uuid()
      .notNull()
      .references(() => deliveryTargets.id),
    key: text().notNull(),
    remoteId: text().notNull(),
  },
  table => [primaryKey({ columns: [table.targetId, table.key] })],
);

export const DELIVERY_STATUSES = ['queued', 'sent', 'failed'] as const;

export const deliveryJobs = pgTable(
  'delivery_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    /** Null for a job that only renders the output for the archive. */
    targetId: uuid().references(() => deliveryTargets.id),
    formatId: uuid()
      .notNull()
      .references(() => outputFormats.id),
    outputId: uuid()
      .notNull()
      .references(() => outputs.id),
    /** Set for email targets, which have one job per recipient. */
    recipientAddress: text(),
    status: text({ enum: DELIVERY_STATUSES }).notNull().default('queued'),
    attempts: integer().notNull().default(0),
    lastError: text(),
    lastErrorCode: text({ enum: DELIVERY_ERROR_CODES }),
    /** While an attempt runs, the time at which it is presumed lost. */
    nextAttemptAt: instant().notNull().defaultNow(),
    /** When the job became `sent` or `failed`. */
    finishedAt: instant(),
    /** A failed job is an alert until it is resent or dismissed. */
    alertDismissedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    index('delivery_jobs_by_form').on(table.formId),
    index('delivery_jobs_by_time').on(table.orgId, table.createdAt, table.id),
    index('delivery_jobs_unsent')
      .on(table.orgId, table.status, table.createdAt, table.id)
      .where(sql`status <> 'sent'`),
  ],
);

export type TargetRow = typeof deliveryTargets.$inferSelect;
export type DeliveryJobRow = typeof deliveryJobs.$inferSelect;
export type NewDeliveryJob = typeof deliveryJobs.$inferInsert;
