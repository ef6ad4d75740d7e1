import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../database/columns';
import { organisations } from '../organisations/tables';
import { users } from '../users/tables';

export const ATTACHMENT_KINDS = ['photo', 'signature'] as const;

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    /** Not a foreign key: attachments are uploaded before their form. */
    formId: uuid().notNull(),
    fieldId: text().notNull(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    /** A JPEG for a photo; a `SignatureDrawing` as JSON for a signature. */
    content: bytea().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    uploadedById: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.formId)],
);

export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type AttachmentRow = typeof attachments.$inferSelect;
