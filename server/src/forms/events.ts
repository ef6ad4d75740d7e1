import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../database/connection';
import { formEvents, type NewFormEvent } from './tables';

/** PostgreSQL allows 65,535 parameters in one statement. */
const EVENTS_PER_STATEMENT = 5000;

const insertFormEvent = definePreparedQuery(db =>
  db
    .insert(formEvents)
    .values({
      formId: sql.placeholder('formId'),
      kind: sql.placeholder('kind'),
      userId: sql.placeholder('userId'),
      targetUserId: sql.placeholder('targetUserId'),
      comment: sql.placeholder('comment'),
      details: sql.placeholder('details'),
    })
    .prepare('insert_form_event'),
);

export async function addFormEvent(transaction: Transaction, event: NewFormEvent): Promise<void> {
  await insertFormEvent(transaction).execute({
    formId: event.formId,
    kind: event.kind,
    userId: event.userId ?? null,
    targetUserId: event.targetUserId ?? null,
    comment: event.comment ?? null,
    details: event.details ?? {},
  });
}

export async function addFormEvents(
  transaction: Transaction,
  events: NewFormEvent[],
): Promise<void> {
  for (let start = 0; start < events.length; start += EVENTS_PER_STATEMENT) {
    await transaction.insert(formEvents).values(events.slice(start, start + EVENTS_PER_STATEMENT));
  }
}
