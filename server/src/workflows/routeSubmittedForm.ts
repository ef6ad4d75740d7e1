import { describeCondition, type FormState } from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';
import { chooseApprover } from '../approvals/approvers';
import { approvals } from '../approvals/tables';
import type { Transaction } from '../database/connection';
import { addFormEvent } from '../forms/events';
import { forms, type FormRow } from '../forms/tables';
import { distributeForm, type DistributedForm } from './distributeForm';
import { getNextStatus, type FormStatus } from './formStateMachine';
import { listRoutes } from './routeQueries';
import { selectRoute, type RouteSelection } from './selectRoute';
import type { RouteRow } from './tables';

type SubmittedForm = DistributedForm & Pick<FormRow, 'templateId' | 'submittedById'>;

async function requestApproval(
  transaction: Transaction,
  form: SubmittedForm,
  { route, reason }: RouteSelection<RouteRow>,
  routeApproverId: string,
): Promise<FormStatus> {
  const status = getNextStatus(form.status, 'requestApproval');
  const approverId = await chooseApprover(transaction, {
    orgId: form.orgId,
    approverId: routeApproverId,
    submitterId: form.submittedById,
  });
  await transaction.update(forms).set({ status, routeId: route.id }).where(eq(forms.id, form.id));
  await transaction.insert(approvals).values({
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
  await addFormEvent(transaction, {
    formId: form.id,
    kind: 'approvalRequested',
    targetUserId: approverId,
  });
  return status;
}

/**
 * Sends a `submitted` form to approval or distribution, and returns its new status. The caller has
 * written the form in `transaction` and raised its `syncRev`.
 */
export async function routeSubmittedForm(
  transaction: Transaction,
  { form, state }: { form: SubmittedForm; state: FormState },
): Promise<FormStatus> {
  const selection = selectRoute(await listRoutes(transaction, form.templateId), state);
  if (!selection) {
    return distributeForm(transaction, form, null);
  }
  const { route, reason } = selection;
  await addFormEvent(transaction, {
    formId: form.id,
    kind: 'routed',
    details: {
      routeName: route.name,
      condition: describeCondition(state.template, route.condition),
      reason,
    },
  });
  return route.approverId
    ? requestApproval(transaction, form, selection, route.approverId)
    : distributeForm(transaction, form, route);
}
