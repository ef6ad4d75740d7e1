import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { formEvents, type NewFormEvent } from './tables';

/** jsonb refuses a lone surrogate, which a user's comment can contain. */
export function serializeEvents(events: NewFormEvent[]): string {
  return JSON.stringify(
    events.map(event =>
      event.comment ? { ...event, comment: event.comment.toWellFormed() } : event,
    ),
  );
}

/** Inserts the result of `serializeEvents`, in order. */
export function buildEventInsert(eventsJson: string | Placeholder): SQL {
  return sql`insert into ${formEvents} (form_id, kind, user_id, target_user_id, comment, details)
    select "formId", kind, "userId", "targetUserId", comment, coalesce(details, '{}')
    from jsonb_to_recordset(${eventsJson})
      as event("formId" uuid, kind text, "userId" uuid, "targetUserId" uuid, comment text, details jsonb)`;
}

export async function addFormEvents(
  transaction: Transaction,
  events: NewFormEvent[],
): Promise<void> {
  if (events.length > 0) {
    await transaction.execute(buildEventInsert(serializeEvents(events)));
  }
}

export function addFormEvent(transaction: Transaction, event: NewFormEvent): Promise<void> {
  return addFormEvents(transaction, [event]);
}
