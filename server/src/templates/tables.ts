import type { TemplateDefinition } from '@triplicate/form-engine';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { organisations } from '../organisations/tables';
import { users } from '../users/tables';

export const templateStatus = pgEnum('template_status', ['draft', 'published', 'retired']);

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    status: templateStatus().notNull().default('draft'),
    /** The working copy that the builder edits. Forms use `templateVersions`. */
    definition: jsonb().$type<TemplateDefinition>().notNull(),
    /** Counts saves of the working copy, to detect a concurrent edit. */
    revision: integer().notNull().default(1),
    latestVersion: integer(),
    hasUnpublishedChanges: boolean().notNull().default(true),
    updatedById: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.orgId)],
);

/** Immutable: a trigger refuses updates. */
export const templateVersions = pgTable(
  'template_versions',
  {
    templateId: uuid()
      .notNull()
      .references(() => templates.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    name: text().notNull(),
    definition: jsonb().$type<TemplateDefinition>().notNull(),
    publishedById: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: instant().notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.templateId, table.version] })],
);

export type TemplateRow = typeof templates.$inferSelect;
export type TemplateVersionRow = typeof templateVersions.$inferSelect;
