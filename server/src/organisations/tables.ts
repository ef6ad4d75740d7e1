import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../database/columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  address: text().notNull().default(''),
  phone: text().notNull().default(''),
  email: text().notNull().default(''),
  taxNumber: text().notNull().default(''),
  timeZone: text().notNull().default('UTC'),
  currency: text().notNull().default('USD'),
  /** Formats dates and numbers in outputs. */
  locale: text().notNull().default('en-US'),
  /** Null without a logo. */
  logoUpdatedAt: instant(),
  /** Null until an administrator has confirmed the defaults above. */
  detailsSavedAt: instant(),
  isSetupDismissed: boolean().notNull().default(false),
  createdAt: instant().notNull().defaultNow(),
});

export const organisationLogos = pgTable('organisation_logos', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  png: bytea().notNull(),
});
