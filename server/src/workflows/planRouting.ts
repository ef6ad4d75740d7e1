import { describeCondition, type FormState } from '@triplicate/form-engine';
import { chooseApprover } from '../approvals/approvers';
import { approvals } from '../approvals/tables';
import type { Transaction } from '../database/connection';
import type { FormRow, NewFormEvent } from '../forms/tables';
import { getNextStatus } from './formStateMachine';
import { planDistribution, type DistributedForm } from './planDistribution';
import { listRoutes } from './routeQueries';
import { selectRoute, type RouteSelection } from './selectRoute';
import type { RouteRow } from './tables';
import type { Transition } from './transition';

type SubmittedForm = DistributedForm & Pick<FormRow, 'templateId' | 'submittedById'>;

async function planApproval(
  transaction: Transaction,
  form: SubmittedForm,
  { route, reason }: RouteSelection<RouteRow>,
  routeApproverId: string,
): Promise<Transition> {
  const approverId = await chooseApprover(transaction, {
    orgId: form.orgId,
    approverId: routeApproverId,
    submitterId: form.submittedById,
  });
  return {
    changes: { status: getNextStatus(form.status, 'requestApproval'), routeId: route.id },
    events: [{ formId: form.id, kind: 'approvalRequested', targetUserId: approverId }],
    async createDependentRows() {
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
    },
  };
}

/** Decides whether a `submitted` form goes to approval or distribution. It writes nothing. */
export async function planRouting(
  transaction: Transaction,
  form: SubmittedForm,
  state: FormState,
): Promise<Transition> {
  const selection = selectRoute(await listRoutes(transaction, form.templateId), state);
  if (!selection) {
    return planDistribution(form, null);
  }
  const { route, reason } = selection;
  const routedEvent: NewFormEvent = {
    formId: form.id,
    kind: 'routed',
    details: {
      routeName: route.name,
      condition: describeCondition(state.template, route.condition),
      // The app describes this again in the device's locale.
      expression: route.condition,
      reason,
    },
  };
  const transition = route.approverId
    ? await planApproval(transaction, form, selection, route.approverId)
    : planDistribution(form, route);
  return { ...transition, events: [routedEvent, ...transition.events] };
}
