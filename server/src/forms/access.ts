import { and, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { OFFICE_ROLES } from '../users/roles';
import { formParticipants, forms, type FormRow } from './tables';

export type Actor = Pick<SessionUser, 'id' | 'orgId' | 'role'>;

function hasParticipant(user: Actor, condition?: SQL): SQL {
  const isUsersRow = and(
    eq(formParticipants.formId, forms.id),
    eq(formParticipants.userId, user.id),
    condition,
  );
  return sql`exists (select from ${formParticipants} where ${isUsersRow})`;
}

/** The condition on `forms` that selects what `user` may read. */
export function isFormVisibleTo(user: Actor): SQL | undefined {
  const isInRoleScope = OFFICE_ROLES.includes(user.role)
    ? undefined
    : hasParticipant(user, eq(formParticipants.hasHandled, true));
  return and(
    eq(forms.orgId, user.orgId),
    not(forms.deleted),
    or(
      eq(forms.ownerId, user.id),
      eq(forms.assigneeId, user.id),
      and(ne(forms.status, 'draft'), isInRoleScope),
    ),
  );
}

/** A former assignee's device may hold unsynced work, and needs the form to resolve it. */
export function hasBeenAssignedTo(user: Actor): SQL | undefined {
  return and(eq(forms.orgId, user.orgId), or(eq(forms.assigneeId, user.id), hasParticipant(user)));
}

export async function isParticipant(db: Database, user: Actor, formId: string): Promise<boolean> {
  return (await db.$count(forms, and(eq(forms.id, formId), hasBeenAssignedTo(user)))) > 0;
}

export async function getVisibleForm(db: Database, user: Actor, formId: string): Promise<FormRow> {
  const [form] = await db
    .select()
    .from(forms)
    .where(and(eq(forms.id, formId), isFormVisibleTo(user)));
  if (!form) {
    throw new NotFoundError(`Form ${formId} does not exist`);
  }
  return form;
}
