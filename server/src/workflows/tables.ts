import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { organisations } from '../organisations/tables';
import { templates } from '../templates/tables';
import { users } from '../users/tables';

export const workflows = pgTable('workflows', {
  templateId: uuid()
    .primaryKey()
    .references(() => templates.id, { onDelete: 'cascade' }),
  /** Counts saves, to detect a concurrent edit. */
  revision: integer().notNull(),
});

export const workflowRoutes = pgTable(
  'workflow_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    templateId: uuid()
      .notNull()
      .references(() => workflows.templateId, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    /** Null matches every form. */
    condition: text(),
    approverId: uuid().references(() => users.id),
    outputFormatIds: uuid().array().notNull(),
    targetIds: uuid().array().notNull(),
  },
  table => [index().on(table.templateId, table.position), index().on(table.orgId)],
);

export type RouteRow = typeof workflowRoutes.$inferSelect;
