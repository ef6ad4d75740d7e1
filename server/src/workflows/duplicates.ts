import { and, eq, sql } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import { runInTransaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { getVisibleForm } from '../forms/access';
import { addFormEvent } from '../forms/events';
import { forms } from '../forms/tables';
import { ConflictError } from '../http/errors';
import { evaluateStoredForm } from './evaluateStoredForm';
import type { FormStatus } from './formStateMachine';
import { planRouting } from './planRouting';
import { listRoutes } from './routeQueries';
import type { DuplicateDecision } from './schemas';
import { applyTransition } from './transition';

const OUTCOMES = {
  release: { duplicateStatus: 'released', eventKind: 'duplicateReleased' },
  dismiss: { duplicateStatus: 'dismissed', eventKind: 'duplicateDismissed' },
} as const;

/** A released form takes its route. A dismissed one stays `submitted` and is never distributed. */
export function decideDuplicate(
  { pool }: Dependencies,
  user: SessionUser,
  formId: string,
  decision: DuplicateDecision,
): Promise<FormStatus> {
  const { duplicateStatus, eventKind } = OUTCOMES[decision];
  return runInTransaction(pool, async transaction => {
    await getVisibleForm(transaction, user, formId);
    const [form] = await transaction
      .update(forms)
      .set({ duplicateStatus, syncRev: sql`${forms.syncRev} + 1`, updatedAt: sql`now()` })
      .where(and(eq(forms.id, formId), eq(forms.duplicateStatus, 'held')))
      .returning();
    if (!form) {
      throw new ConflictError('duplicateNotHeld', `Form ${formId} is not held as a duplicate`);
    }
    await addFormEvent(transaction, { formId, kind: eventKind, userId: user.id });
    if (decision === 'dismiss') {
      return form.status;
    }
    const state = await evaluateStoredForm(transaction, form);
    const routes = await listRoutes(transaction, form.templateId);
    return applyTransition(transaction, formId, planRouting(routes, form, state));
  });
}
