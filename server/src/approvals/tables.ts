import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { forms } from '../forms/tables';
import { users } from '../users/tables';

export const APPROVAL_DECISIONS = ['pending', 'approved', 'rejected'] as const;

/** Literal SQL, so that queries can use the partial indexes with this predicate. */
export const isPendingApproval = sql`decision = 'pending'`;

/** Holds a copy of its route, which may be deleted before the decision. */
export const approvals = pgTable(
  'approvals',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    decision: text({ enum: APPROVAL_DECISIONS }).notNull().default('pending'),
    comment: text(),
    decidedAt: instant(),
    routeId: uuid().notNull(),
    routeName: text().notNull(),
    condition: text(),
    isConditionUndecided: boolean().notNull(),
    outputFormatIds: uuid().array().notNull(),
    targetIds: uuid().array().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    uniqueIndex('approvals_one_pending_per_form').on(table.formId).where(isPendingApproval),
    index('approvals_pending_by_approver')
      .on(table.approverId, table.createdAt, table.id)
      .where(isPendingApproval),
    index('approvals_pending_by_organisation')
      .on(table.orgId, table.createdAt, table.id)
      .where(isPendingApproval),
  ],
);

export type ApprovalRow = typeof approvals.$inferSelect;
