import { describeCondition, type FormState } from '@triplicate/form-engine';
import { requestApproval } from '../approvals/requestApproval';
import type { FormRow, NewFormEvent } from '../forms/tables';
import { getNextStatus } from './formStateMachine';
import { planDistribution, type DistributedForm } from './planDistribution';
import { selectRoute, type RouteSelection } from './selectRoute';
import type { RouteRow } from './tables';
import type { Transition } from './transition';

type SubmittedForm = DistributedForm & Pick<FormRow, 'submittedById'>;

function planApproval(
  form: SubmittedForm,
  selection: RouteSelection<RouteRow>,
  approverId: string,
): Transition {
  return {
    changes: { status: getNextStatus(form.status, 'requestApproval'), routeId: selection.route.id },
    events: [],
    createDependentRows: transaction => requestApproval(transaction, form, selection, approverId),
  };
}

/** Decides whether a `submitted` form goes to approval or distribution. */
export function planRouting(routes: RouteRow[], form: SubmittedForm, state: FormState): Transition {
  const selection = selectRoute(routes, state);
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
    ? planApproval(form, selection, route.approverId)
    : planDistribution(form, route);
  return { ...transition, events: [routedEvent, ...transition.events] };
}
