import { and, desc, eq, isNotNull, not, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connection';
import { formParticipants, forms, isOpenForm } from '../forms/tables';
import { users } from '../users/tables';
import type { FormManifest } from './schemas';

const RECENT_FORM_COUNT = 200;

/** One statement, so that a form which moves between the lists is in exactly one of them. */
export async function getFormManifest(db: Database, userId: string): Promise<FormManifest> {
  const columns = { id: forms.id, syncRev: forms.syncRev, isOpen: sql<boolean>`${isOpenForm}` };
  const rows = await unionAll(
    db
      .select(columns)
      .from(forms)
      .where(and(eq(forms.assigneeId, userId), isOpenForm)),
    db
      .select(columns)
      .from(formParticipants)
      .innerJoin(forms, eq(forms.id, formParticipants.formId))
      .where(
        and(
          eq(formParticipants.userId, userId),
          isNotNull(formParticipants.submittedAt),
          not(isOpenForm),
        ),
      )
      .orderBy(desc(formParticipants.submittedAt))
      .limit(RECENT_FORM_COUNT),
  );
  const manifest: FormManifest = { open: [], submitted: [] };
  for (const { isOpen, ...revision } of rows) {
    manifest[isOpen ? 'open' : 'submitted'].push(revision);
  }
  return manifest;
}

export async function recordSync(db: Database, userId: string): Promise<void> {
  await db.update(users).set({ lastSyncAt: new Date() }).where(eq(users.id, userId));
}
