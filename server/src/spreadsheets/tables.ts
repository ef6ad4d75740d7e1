import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../database/columns';
import { users } from '../users/tables';

/** A file that is kept from its upload until its import is previewed and confirmed. */
export const spreadsheetUploads = pgTable(
  'spreadsheet_uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fileName: text().notNull(),
    bytes: bytea().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.userId, table.createdAt)],
);
