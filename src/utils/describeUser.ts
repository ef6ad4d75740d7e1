import type { Schemas } from '../services/api/apiTypes';
import type { ErrorTexts } from './describeError';
import { formatCount, formatRelativeDateTime } from './format';

export const USER_ERROR_TEXTS: ErrorTexts = {
  emailTaken: 'This email address already has an account.',
  lastAdministrator:
    'Your organisation needs an administrator. Give someone else that role first, and wait until they have signed in.',
  successorRequired: 'This person has work that someone must take over. Choose who takes it.',
  recipientUnavailable: 'The person you chose has been deactivated. Choose someone else.',
  approverInvalid: 'The person you chose is no longer a manager. Choose someone else.',
  userDeactivated: 'This person has been deactivated. Reactivate them first.',
};

export function describeLastSync({ status, lastSyncAt }: Schemas['ManagedUser']): string {
  if (lastSyncAt) {
    return `Last synced ${formatRelativeDateTime(lastSyncAt)}`;
  }
  return status === 'invited' ? 'Has not joined yet' : 'Never synced';
}

/** Returns, for example, "2 routes and 1 waiting approval"; empty without approval duties. */
export function describeApprovalDuties({ routeCount, approvalCount }: Schemas['Workload']): string {
  return [
    routeCount > 0 && formatCount(routeCount, 'route'),
    approvalCount > 0 && formatCount(approvalCount, 'waiting approval'),
  ]
    .filter(Boolean)
    .join(' and ');
}
