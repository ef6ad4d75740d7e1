import { definePreparedQuery, type Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { formEvents, type FormRow } from '../forms/tables';
import type { RouteSelection } from '../workflows/selectRoute';
import type { RouteRow } from '../workflows/tables';
import { chooseApprover } from './approvers';
import { approvals } from './tables';

const insertApprovalWithEvent = definePreparedQuery(db => {
  const columns = createPlaceholders([
    'orgId',
    'formId',
    'approverId',
    'routeId',
    'routeName',
    'condition',
    'isConditionUndecided',
    'outputFormatIds',
    'targetIds',
  ]);
  return db
    .with(db.$with('approval', {}).as(db.insert(approvals).values(columns).getSQL()))
    .insert(formEvents)
    .values({ formId: columns.formId, kind: 'approvalRequested', targetUserId: columns.approverId })
    .prepare('insert_approval_with_event');
});

/** Adds a stored form to the queue of the route's approver, or of the manager who replaces them. */
export async function requestApproval(
  transaction: Transaction,
  form: Pick<FormRow, 'id' | 'orgId' | 'submittedById'>,
  { route, reason }: RouteSelection<RouteRow>,
  routeApproverId: string,
): Promise<void> {
  const approverId = await chooseApprover(transaction, {
    orgId: form.orgId,
    approverId: routeApproverId,
    submitterId: form.submittedById,
  });
  await insertApprovalWithEvent(transaction).execute({
    orgId: form.orgId,
    formId: form.id,
    approverId,
    routeId: route.id,
    routeName: route.name,
    condition: route.condition,
    isConditionUndecided: reason === 'undecided',
    outputFormatIds: route.outputFormatIds,
    targetIds: route.targetIds,
  });
}
