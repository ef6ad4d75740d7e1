import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { forms } from '../forms/tables';
import { getOrganisation } from '../organisations/queries';
import { templates } from '../templates/tables';
import { users } from '../users/tables';
import type {
  BoardFilter,
  BoardOverview,
  BoardPage,
  BoardQuery,
  DispatchState,
} from './boardSchemas';
import { getToday } from './getToday';

// These three are literal SQL that matches the partial indexes on `forms`.
const isAssigned = sql`(${forms.status} = 'assigned' and not ${forms.deleted})`;
const isHeld = sql`${forms.duplicateStatus} = 'held'`;
const dueDateOrLast = sql`coalesce(${forms.dueDate}, 'infinity')`;

const dispatchState = sql<DispatchState>`case
  when ${isHeld} then 'possibleDuplicate'
  when ${forms.rejectedAt} is not null then 'returned'
  when ${forms.startedAt} is not null or ${forms.assignedById} is null then 'inProgress'
  else 'notStarted' end`;

/** The held form can be either the original or a conflict copy of it. */
const earlierFormId = sql<string | null>`case when ${isHeld} then (
  select earlier.id from ${forms} earlier
  where coalesce(${forms.originalFormId}, ${forms.id}) in (earlier.id, earlier.original_form_id)
    and earlier.id <> ${forms.id} and earlier.submitted_at is not null
  order by earlier.submitted_at limit 1) end`;

function isDue(due: NonNullable<BoardFilter['due']>, today: string): SQL {
  switch (due) {
    case 'overdue':
      return sql`${dueDateOrLast} < ${today}`;
    case 'today':
      return sql`${dueDateOrLast} = ${today}`;
    case 'next7Days':
      return sql`${dueDateOrLast} between ${today} and ${today}::date + 6`;
    case 'none':
      return isNull(forms.dueDate);
  }
}

function matchesFilter(orgId: string, filter: BoardFilter, today: string): SQL | undefined {
  const { assigneeId, templateId, search, due } = filter;
  return and(
    eq(forms.orgId, orgId),
    assigneeId ? eq(forms.assigneeId, assigneeId) : undefined,
    templateId ? eq(forms.templateId, templateId) : undefined,
    search
      ? sql`strpos(lower(concat_ws(' ', ${forms.title}, ${forms.workOrder})), lower(${search})) > 0`
      : undefined,
    due ? isDue(due, today) : undefined,
  );
}

/** Lists forms by due date, those without one last. Drafts are private and never listed. */
export async function getBoardPage(
  db: Database,
  orgId: string,
  query: BoardQuery,
): Promise<BoardPage> {
  const { state, cursor, limit } = query;
  const today = getToday(await getOrganisation(db, orgId));
  const rows = await db
    .select({
      id: forms.id,
      title: forms.title,
      workOrder: forms.workOrder,
      templateName: templates.name,
      state: dispatchState,
      assigneeId: forms.assigneeId,
      assigneeName: users.displayName,
      assigneeLastSyncAt: users.lastSyncAt,
      dueDate: forms.dueDate,
      isOverdue: sql<boolean>`${isAssigned} and ${isDue('overdue', today)}`,
      isReceived: sql<boolean>`coalesce(${users.lastSyncAt} >= coalesce(${forms.assignedAt}, ${forms.createdAt}), false)`,
      canRecall: sql<boolean>`${dispatchState} = 'notStarted'`,
      earlierFormId,
      createdAt: forms.createdAt,
    })
    .from(forms)
    .innerJoin(templates, eq(templates.id, forms.templateId))
    .innerJoin(users, eq(users.id, forms.assigneeId))
    .where(
      and(
        matchesFilter(orgId, query, today),
        state === 'possibleDuplicate' ? isHeld : isAssigned,
        state ? eq(dispatchState, state) : undefined,
        cursor
          ? sql`(${dueDateOrLast}, ${forms.createdAt}, ${forms.id}) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})`
          : undefined,
      ),
    )
    .orderBy(dueDateOrLast, forms.createdAt, forms.id)
    .limit(limit + 1);

  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    forms: rows.slice(0, limit).map(({ createdAt: _createdAt, ...form }) => ({
      ...form,
      assigneeLastSyncAt: form.assigneeLastSyncAt?.toISOString() ?? null,
    })),
    nextCursor:
      lastRow &&
      [lastRow.dueDate ?? 'infinity', lastRow.createdAt.toISOString(), lastRow.id].join('_'),
  };
}

export async function getBoardOverview(
  db: Database,
  orgId: string,
  filter: BoardFilter,
): Promise<BoardOverview> {
  const today = getToday(await getOrganisation(db, orgId));
  const workloads = db
    .select({
      assigneeId: forms.assigneeId,
      openCount: sql<number>`count(*)::int`.as('open_count'),
      overdueCount: sql<number>`count(*) filter (where ${isDue('overdue', today)})::int`.as(
        'overdue_count',
      ),
    })
    .from(forms)
    .where(and(eq(forms.orgId, orgId), isAssigned))
    .groupBy(forms.assigneeId)
    .as('workloads');

  const [people, stateRows] = await Promise.all([
    db
      .select({
        id: users.id,
        displayName: users.displayName,
        lastSyncAt: users.lastSyncAt,
        openCount: sql<number>`coalesce(${workloads.openCount}, 0)`,
        overdueCount: sql<number>`coalesce(${workloads.overdueCount}, 0)`,
      })
      .from(users)
      .leftJoin(workloads, eq(workloads.assigneeId, users.id))
      .where(and(eq(users.orgId, orgId), eq(users.active, true)))
      .orderBy(sql`lower(${users.displayName})`),
    db
      .select({ state: dispatchState, formCount: sql<number>`count(*)::int` })
      .from(forms)
      .where(and(matchesFilter(orgId, filter, today), or(isAssigned, isHeld)))
      .groupBy(sql`1`),
  ]);

  const stateCounts = { notStarted: 0, inProgress: 0, returned: 0, possibleDuplicate: 0 };
  for (const { state, formCount } of stateRows) {
    stateCounts[state] = formCount;
  }
  return {
    today,
    people: people.map(person => ({
      ...person,
      lastSyncAt: person.lastSyncAt?.toISOString() ?? null,
    })),
    stateCounts,
  };
}
