import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { forms } from '../forms/tables';
import { organisations } from '../organisations/tables';

/** A confirmed bulk dispatch. Its id comes from the client, so that a repeat creates nothing. */
export const dispatchBatches = pgTable('dispatch_batches', {
  id: uuid().primaryKey(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  jobCount: integer().notNull(),
  createdAt: instant().notNull().defaultNow(),
});

/** Identifies the spreadsheet row that a form came from, to recognise it in a later upload. */
export const dispatchedRows = pgTable(
  'dispatched_rows',
  {
    formId: uuid()
      .primaryKey()
      .references(() => forms.id),
    /** SHA-256 of the template id, assignee, due date and the row's values. */
    fingerprint: text().notNull(),
  },
  table => [index().on(table.fingerprint)],
);
