import { and, eq, exists, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connection';
import type { Actor } from '../forms/access';
import { forms } from '../forms/tables';
import { templates } from '../templates/tables';
import { users } from '../users/tables';
import { workflowRoutes } from '../workflows/tables';
import type { SetupProgress } from './schemas';
import { organisations } from './tables';

export async function getSetupProgress(db: Database, { id, orgId }: Actor): Promise<SetupProgress> {
  const hasRow = (table: PgTable, ...conditions: SQL[]): SQL<boolean> =>
    exists(
      db
        .select()
        .from(table)
        .where(and(...conditions)),
    ).mapWith(Boolean);
  const [progress] = await db
    .select({
      hasDetails: sql<boolean>`${organisations.detailsSavedAt} is not null`,
      hasTemplate: hasRow(templates, eq(templates.orgId, orgId), ne(templates.status, 'draft')),
      hasCoworker: hasRow(users, eq(users.orgId, orgId), ne(users.id, id)),
      hasWorkflow: hasRow(workflowRoutes, eq(workflowRoutes.orgId, orgId)),
      hasSubmittedForm: hasRow(forms, eq(forms.orgId, orgId), isNotNull(forms.submittedAt)),
      isDismissed: organisations.isSetupDismissed,
    })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  return progress;
}

export async function dismissSetup(db: Database, orgId: string): Promise<void> {
  await db.update(organisations).set({ isSetupDismissed: true }).where(eq(organisations.id, orgId));
}
