import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { organisations } from '../organisations/tables';
import type { LookupColumn } from './schemas';

export const lookupLists = pgTable(
  'lookup_lists',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    fileName: text().notNull(),
    columns: jsonb().$type<LookupColumn[]>().notNull(),
    rowCount: integer().notNull(),
    /** `string[][]` as JSON text, which a download sends without parsing it. */
    rowsJson: text().notNull(),
    /** SHA-256 of the columns and rows. A device downloads the list when this changes. */
    contentHash: text().notNull(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [uniqueIndex('lookup_lists_by_name').on(table.orgId, sql`lower(${table.name})`)],
);
