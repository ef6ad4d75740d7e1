import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import type { UserRow } from '../users/tables';
import { addFormEvents } from './events';
import { forms, isOpenForm } from './tables';

function isOpenFormOf(userId: string): SQL | undefined {
  return and(isOpenForm, or(eq(forms.assigneeId, userId), eq(forms.ownerId, userId)));
}

export function countOpenForms(db: Database, userId: string): Promise<number> {
  return db.$count(forms, isOpenFormOf(userId));
}

/** Moves a user's part in each open form, as its owner, its assignee or both, to another user. */
export async function transferOpenForms(
  transaction: Transaction,
  { fromUser, toUserId, actorId }: { fromUser: UserRow; toUserId: string; actorId: string },
): Promise<void> {
  const ownerId = sql`case when ${eq(forms.ownerId, fromUser.id)} then ${toUserId} else ${forms.ownerId} end`;
  const change = { ownerId, syncRev: sql`${forms.syncRev} + 1`, updatedAt: new Date() };
  const reassignedForms = await transaction
    .update(forms)
    .set({ ...change, status: 'assigned', assigneeId: toUserId, sentById: actorId, note: null })
    .where(and(isOpenForm, eq(forms.assigneeId, fromUser.id)))
    .returning({ formId: forms.id });
  const handedOverForms = await transaction
    .update(forms)
    .set(change)
    .where(and(isOpenForm, eq(forms.ownerId, fromUser.id)))
    .returning({ formId: forms.id });

  const event = { kind: 'reassigned', userId: actorId, targetUserId: toUserId } as const;
  await addFormEvents(transaction, [
    ...reassignedForms.map(form => ({
      ...event,
      ...form,
      details: { previousAssigneeName: fromUser.displayName },
    })),
    ...handedOverForms.map(form => ({
      ...event,
      ...form,
      details: { previousOwnerName: fromUser.displayName },
    })),
  ]);
}
