import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../database/columns';
import { organisations } from '../organisations/tables';

/** An imported paper form. It never changes, because template versions refer to its pages. */
export const documents = pgTable('documents', {
  id: uuid().primaryKey().defaultRandom(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  fileName: text().notNull(),
  /** The blank pages, without widgets or scripts. */
  pdfBytes: bytea().notNull(),
  createdAt: instant().notNull().defaultNow(),
});

export const documentPages = pgTable(
  'document_pages',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    pageIndex: integer().notNull(),
    jpegBytes: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.documentId, table.pageIndex] })],
);
