import type { FieldValue, FormValues } from '@triplicate/form-engine';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  foreignKey,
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
import { templateVersions } from '../templates/tables';
import { users } from '../users/tables';
import { FORM_STATUSES } from '../workflows/formStateMachine';

/** drizzle's `jsonb` parses a string value a second time, which would turn "54.00" into 54. */
const fieldValue = customType<{ data: FieldValue; driverData: string }>({
  dataType: () => 'jsonb',
  toDriver: value => JSON.stringify(value),
});

export const formStatus = pgEnum('form_status', FORM_STATUSES);

export const DUPLICATE_STATUSES = ['held', 'released', 'dismissed'] as const;

const FORM_SOURCE_KINDS = ['followUp', 'conflictCopy'] as const;

/** Literal SQL, so that prepared statements can use the partial indexes with this predicate. */
export const isOpenForm = sql`(forms.status in ('draft', 'assigned') and not forms.deleted)`;

export const forms = pgTable(
  'forms',
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    assigneeId: uuid()
      .notNull()
      .references(() => users.id),
    status: formStatus().notNull(),
    /** Includes calculated values. Submit clears hidden ones. */
    values: jsonb().$type<FormValues>().notNull(),
    title: text(),
    workOrder: text(),
    workOrderKey: text().generatedAlwaysAs(sql`nullif(lower(btrim(work_order)), '')`),
    signedAt: instant(),
    /** Increases with every change that a device must download. */
    syncRev: integer().notNull().default(1),
    deleted: boolean().notNull().default(false),
    sourceFormId: uuid(),
    sourceKind: text({ enum: FORM_SOURCE_KINDS }),
    /** The first form in a chain of conflict copies; null unless this is a conflict copy. */
    originalFormId: uuid(),
    /** `held` keeps a possible duplicate `submitted` until the office decides. */
    duplicateStatus: text({ enum: DUPLICATE_STATUSES }),
    /** Who handed over or assigned the form to its current assignee, with their note. */
    sentById: uuid().references(() => users.id),
    note: text(),
    /** Set for a form that the office assigned. */
    assignedById: uuid().references(() => users.id),
    assignedAt: instant(),
    dueDate: date(),
    /** When an assignee first changed the form. */
    startedAt: instant(),
    /** Set by a rejection and cleared by the next submit. */
    rejectionComment: text(),
    rejectedById: uuid().references(() => users.id),
    rejectedAt: instant(),
    submittedById: uuid().references(() => users.id),
    /** The latest submit; kept after a rejection. */
    submittedAt: instant(),
    routeId: uuid(),
    distributedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [
    foreignKey({
      name: 'forms_template_version_fk',
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [templateVersions.templateId, templateVersions.version],
    }),
    index('forms_open_by_assignee').on(table.assigneeId).where(isOpenForm),
    index('forms_open_by_owner').on(table.ownerId).where(isOpenForm),
    index('forms_by_submit_time').on(table.orgId, table.submittedAt, table.id),
    index('forms_by_template').on(table.templateId, table.submittedAt, table.id),
    index('forms_by_work_order')
      .on(table.orgId, table.workOrderKey)
      .where(sql`work_order_key is not null`),
    index('forms_assigned_by_due_date')
      .on(table.orgId, sql`coalesce(due_date, 'infinity')`, table.createdAt, table.id)
      .where(sql`status = 'assigned' and not deleted`),
    index('forms_by_original')
      .on(table.originalFormId)
      .where(sql`original_form_id is not null`),
    index('forms_possible_duplicates')
      .on(table.orgId)
      .where(sql`duplicate_status = 'held'`),
  ],
);

/** The users who have written a form or were once its assignee. */
export const formParticipants = pgTable(
  'form_participants',
  {
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** False for a user from whom the form was taken before they wrote it. */
    hasHandled: boolean().notNull().default(false),
    /** These two are copied from the form if `hasHandled`, to index the user's archive. */
    submittedAt: instant(),
    templateId: uuid(),
    /** These two are set by a submit, for the index `form_participants_by_search_key`. */
    orgId: uuid(),
    searchText: text(),
  },
  table => [
    primaryKey({ columns: [table.formId, table.userId] }),
    index('form_participants_by_submit_time').on(
      table.userId,
      table.submittedAt,
      table.formId,
      table.templateId,
    ),
  ],
);

/**
 * `merge` records a value that a merge displaced. `server` records a change that arrived
 * without an entry, or that the server made.
 */
export const AUDIT_ENTRY_KINDS = ['edit', 'merge', 'server'] as const;

/**
 * Append-only: a trigger refuses updates and deletes. Ordered by `syncRev`, then `sequence`.
 * It has no foreign keys, which would be checked once per row: forms and users are never deleted.
 */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().notNull(),
    formId: uuid().notNull(),
    /** The form's revision that the entry arrived with. */
    syncRev: integer().notNull(),
    /** The position within that revision. */
    sequence: integer().notNull(),
    kind: text({ enum: AUDIT_ENTRY_KINDS }).notNull(),
    fieldId: text().notNull(),
    userId: uuid().notNull(),
    /** The device's clock. */
    at: instant().notNull(),
    receivedAt: instant().notNull().defaultNow(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    oldValue: fieldValue(),
    newValue: fieldValue(),
  },
  table => [primaryKey({ columns: [table.formId, table.id] })],
);

export const FORM_EVENT_KINDS = [
  'assigned',
  'reassigned',
  'recalled',
  'dueDateChanged',
  'handedOver',
  'deleted',
  'submitted',
  'duplicateHeld',
  'duplicateReleased',
  'duplicateDismissed',
  'routed',
  'approvalRequested',
  'approvalReassigned',
  'approved',
  'rejected',
  'distributed',
] as const;

export type FormEventDetails = Record<string, string | number | boolean | null>;

/** The workflow steps of a form, ordered by `id`. Append-only, like `auditEntries`. */
export const formEvents = pgTable(
  'form_events',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    kind: text({ enum: FORM_EVENT_KINDS }).notNull(),
    /** Null for a step that the server took. */
    userId: uuid().references(() => users.id),
    /** The new assignee or approver. */
    targetUserId: uuid().references(() => users.id),
    comment: text(),
    details: jsonb().$type<FormEventDetails>().notNull().default({}),
    at: instant().notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.formId, table.id] })],
);

/** The result of each applied device request, so that a repeat is answered and not applied. */
export const formOperations = pgTable(
  'form_operations',
  {
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    syncRev: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.formId, table.userId, table.id] })],
);

export type FormRow = typeof forms.$inferSelect;
export type NewFormEvent = typeof formEvents.$inferInsert;
