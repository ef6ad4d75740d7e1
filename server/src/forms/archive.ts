import { and, desc, eq, gte, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { InvalidRequestError } from '../http/errors';
import { idSchema, instantSchema } from '../http/schemas';
import { templateVersions } from '../templates/tables';
import { OFFICE_ROLES } from '../users/roles';
import { users } from '../users/tables';
import type { Actor } from './access';
import type { ArchivePage, ArchiveQuery } from './schemas';
import { formParticipants, forms, isOpenForm } from './tables';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([instantSchema, idSchema]);

/** The columns of the index that a page is read from, newest first. */
interface IndexKey {
  submittedAt: PgColumn;
  formId: PgColumn;
  templateId: PgColumn;
}

function isAfterCursor(key: IndexKey, cursor: string): SQL {
  const result = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) {
    throw new InvalidRequestError(`cursor ${cursor} was not issued by this server`);
  }
  const [submittedAt, formId] = result.data;
  return sql`(${key.submittedAt}, ${key.formId}) < (${submittedAt}::timestamptz, ${formId}::uuid)`;
}

/** The expression of the trigram index `forms_by_search_text`. */
const searchText = sql`(' ' || coalesce(${forms.title}, '') || ' ' || coalesce(${forms.workOrder}, ''))`;

/** The index finds one or two characters only at the start of a word. */
function containsText(text: string): SQL {
  return /^[a-z\d]{1,2}$/i.test(text)
    ? sql`${searchText} ~* ${`[ (/#.-]${text}`}`
    : sql`${searchText} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

function matchesQuery(key: IndexKey, query: ArchiveQuery): SQL | undefined {
  return and(
    query.templateId ? eq(key.templateId, query.templateId) : undefined,
    query.search ? containsText(query.search) : undefined,
    query.submittedFrom ? gte(key.submittedAt, new Date(query.submittedFrom)) : undefined,
    query.submittedBefore ? lt(key.submittedAt, new Date(query.submittedBefore)) : undefined,
    query.cursor ? isAfterCursor(key, query.cursor) : undefined,
  );
}

export async function searchArchive(
  db: Database,
  user: Actor,
  query: ArchiveQuery,
): Promise<ArchivePage> {
  const isOwnArchive = query.scope === 'mine' || !OFFICE_ROLES.includes(user.role);
  const key: IndexKey = isOwnArchive
    ? formParticipants
    : { submittedAt: forms.submittedAt, formId: forms.id, templateId: forms.templateId };
  const owners = alias(users, 'owners');
  const submitters = alias(users, 'submitters');
  const selection = db
    .select({
      id: forms.id,
      templateId: forms.templateId,
      templateVersion: forms.templateVersion,
      templateName: templateVersions.name,
      status: forms.status,
      title: forms.title,
      workOrder: forms.workOrder,
      ownerId: forms.ownerId,
      ownerName: owners.displayName,
      duplicateStatus: forms.duplicateStatus,
      submittedAt: sql`${key.submittedAt}`.mapWith(forms.submittedAt),
      submittedByName: submitters.displayName,
    })
    .from(forms)
    .innerJoin(owners, eq(owners.id, forms.ownerId))
    .innerJoin(submitters, eq(submitters.id, forms.submittedById))
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, forms.templateId),
        eq(templateVersions.version, forms.templateVersion),
      ),
    )
    .where(
      and(
        eq(forms.orgId, user.orgId),
        isNotNull(forms.submittedAt),
        isNotNull(key.submittedAt),
        not(isOpenForm),
        matchesQuery(key, query),
      ),
    )
    .orderBy(desc(key.submittedAt), desc(key.formId))
    .limit(query.limit + 1)
    .$dynamic();
  const rows = await (isOwnArchive
    ? selection.innerJoin(
        formParticipants,
        and(eq(formParticipants.formId, forms.id), eq(formParticipants.userId, user.id)),
      )
    : selection);

  const page = rows
    .slice(0, query.limit)
    .map(row => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
  const lastForm = rows.length > query.limit ? page.at(-1) : undefined;
  return {
    forms: page,
    nextCursor: lastForm ? [lastForm.submittedAt, lastForm.id].join(CURSOR_SEPARATOR) : null,
  };
}
