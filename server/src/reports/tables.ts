import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { organisations } from '../organisations/tables';
import { templates } from '../templates/tables';
import type { ReportDefinition } from './schemas';

export const savedReports = pgTable(
  'saved_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    /** Equals `definition.templateId`. */
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
    name: text().notNull(),
    definition: jsonb().$type<ReportDefinition>().notNull(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.orgId)],
);
