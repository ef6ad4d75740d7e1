import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { organisations } from '../organisations/tables';
import { ALL_ROLES } from './roles';

export const userRole = pgEnum('user_role', ALL_ROLES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    /** Stored in lower case. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: userRole().notNull(),
    active: boolean().notNull().default(true),
    /** Null until the invitation is accepted. */
    passwordHash: text(),
    lastSyncAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.orgId)],
);

export type UserRow = typeof users.$inferSelect;
