import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  boolean,
} from 'drizzle-orm/pg-core';

import { bytea, instant } from '../database/columns';
import { forms } from '../forms/tables';
import { organisations } from '../organisations/tables';
import { templates } from '../templates/tables';
import {
  CUSTOM_FILE_TYPES,
  OUTPUT_KINDS,
  type ExtraData,
  type InvoiceMapping,
  type OutputSettings,
} from './formatSchemas';
import type { InvoiceContent } from './invoices/types';

export const outputFormats = pgTable(
  'output_formats',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    kind: text({ enum: OUTPUT_KINDS }).notNull(),
    /** The template whose fields an invoice maps. Other kinds fit every template. */
    templateId: uuid().references(() => templates.id),
    mergeByWorkOrder: boolean().notNull().default(false),
    extraData: jsonb().$type<ExtraData>().notNull(),
    settings: jsonb().$type<OutputSettings>().notNull(),
    fileType: text({ enum: CUSTOM_FILE_TYPES }),
    templateText: text(),
    invoiceMapping: jsonb().$type<InvoiceMapping>(),
    /** The mappings that edits replaced, newest first. Forms of older versions are billed by them. */
    earlierMappings: jsonb().$type<InvoiceMapping[]>().notNull().default([]),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
    /** A deleted format is kept for the outputs and delivery jobs that refer to it. */
    deletedAt: instant(),
  },
  table => [index().on(table.orgId)],
);

/** What a distribution produced. Its forms, revision and name are fixed before it is rendered. */
export const outputs = pgTable(
  'outputs',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The form whose distribution produced the output. */
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    formatId: uuid()
      .notNull()
      .references(() => outputFormats.id),
    /** Set for the restricted copy that a recipient named in a form field receives. */
    recipientAddress: text(),
    /** Every form in the output, in order of distribution. */
    formIds: uuid().array().notNull(),
    /** Set with `revision` for an output that is merged by work order. */
    workOrderKey: text(),
    revision: integer(),
    includesAuditTrail: boolean().notNull(),
    /** The file name without its extension. */
    baseName: text().notNull(),
    renderedAt: instant(),
    /** The error code of the latest failed attempt to render. */
    errorCode: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.formId), index().on(table.workOrderKey, table.formatId)],
);

export const outputFiles = pgTable(
  'output_files',
  {
    outputId: uuid()
      .notNull()
      .references(() => outputs.id),
    fileIndex: integer().notNull(),
    fileName: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    content: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.outputId, table.fileIndex] })],
);

/** A row and not a sequence, so that a rolled-back distribution leaves no gap. */
export const invoiceCounters = pgTable('invoice_counters', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  lastSequence: integer().notNull(),
});

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    formId: uuid()
      .notNull()
      .unique()
      .references(() => forms.id),
    sequence: integer().notNull(),
    /** The format's prefix followed by `sequence`. */
    number: text().notNull(),
    content: jsonb().$type<InvoiceContent>().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [unique().on(table.orgId, table.sequence)],
);

export type OutputFormatRow = typeof outputFormats.$inferSelect;
export type OutputRow = typeof outputs.$inferSelect;
