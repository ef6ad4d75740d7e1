import { and, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { OFFICE_ROLES } from '../users/roles';
import { formParticipants, forms, type FormRow } from './tables';

export type Actor = Pick<SessionUser, 'id' | 'orgId' | 'role'>;

/** The condition on `forms` that selects what `user` may read. */
export function isFormVisibleTo(user: Actor): SQL | undefined {
  const hasHandledForm = sql`exists (
    select from ${formParticipants}
    where ${formParticipants.formId} = ${forms.id} and ${formParticipants.userId} = ${user.id})`;
  return and(
    eq(forms.orgId, user.orgId),
    not(forms.deleted),
    or(
      OFFICE_ROLES.includes(user.role) ? ne(forms.status, 'draft') : undefined,
      eq(forms.ownerId, user.id),
      eq(forms.assigneeId, user.id),
      hasHandledForm,
    ),
  );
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
