import { and, desc, eq, isNotNull, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connection';
import { templateVersions } from '../templates/tables';
import { OFFICE_ROLES } from '../users/roles';
import { users } from '../users/tables';
import type { Actor } from './access';
import { createCursor, FORMS_KEY, matchesFilters, type IndexKey } from './archiveFilters';
import { selectTextMatches } from './archiveTextSearch';
import type { ArchivePage, ArchiveQuery } from './schemas';
import { formParticipants, forms, isOpenForm } from './tables';

export async function searchArchive(
  db: Database,
  user: Actor,
  query: ArchiveQuery,
): Promise<ArchivePage> {
  const isOwnArchive = query.scope === 'mine' || !OFFICE_ROLES.includes(user.role);
  const key: IndexKey = isOwnArchive ? formParticipants : FORMS_KEY;
  // The extra row tells whether another page follows.
  const maxCount = query.limit + 1;
  const search = { orgId: user.orgId, handlerId: isOwnArchive ? user.id : null, query, maxCount };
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
        not(isOpenForm),
        query.search
          ? sql`${forms.id} in (select unnest((${selectTextMatches(search)})))`
          : matchesFilters(key, query),
      ),
    )
    .orderBy(desc(key.submittedAt), desc(key.formId))
    .limit(maxCount)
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
    nextCursor: lastForm ? createCursor(lastForm) : null,
  };
}
