import type { Schemas } from '../../services/api/apiTypes';
import { getFormHeading } from '../describeForm';
import { joinDetails } from '../format';

export type ApprovalSummary = Schemas['ApprovalSummary'];

export const APPROVAL_ERROR_TEXTS = {
  approvalDecided: 'This form has already been approved or rejected.',
  approverInvalid: 'This person is no longer a manager.',
  notFound: 'This form is no longer waiting for you. It may have gone to another manager.',
};

export function getApprovalHeading({
  formTitle,
  templateName,
  workOrder,
}: ApprovalSummary): string {
  return getFormHeading({ title: formTitle, templateName, workOrder });
}

export function describeSubmission(approval: ApprovalSummary): string {
  return joinDetails(approval.workOrder, approval.submitterName);
}

/** Returns, for example, "Accounts, Customer and Job system". */
export function describeRecipients({ targetNames }: Schemas['Approval']): string {
  const firstNames = targetNames.slice(0, -1).join(', ');
  return [firstNames, ...targetNames.slice(-1)].filter(Boolean).join(' and ') || 'the archive';
}
