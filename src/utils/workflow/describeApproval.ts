import {
  describeCondition,
  evaluateCondition,
  parseExpression,
  type FormState,
} from '@triplicate/form-engine';
import type { Schemas } from '../../services/api/apiTypes';
import { getFormHeading } from '../describeForm';
import { joinDetails } from '../format';

export type ApprovalSummary = Schemas['ApprovalSummary'];

export const APPROVAL_ERROR_TEXTS = {
  approvalDecided: 'This form has already been approved or rejected.',
  approverInvalid: 'This person is no longer a manager.',
  approverIsSubmitter: 'This person submitted the form, so someone else must approve it.',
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
  if (targetNames.some(name => name.includes(' and '))) {
    return targetNames.join(', ');
  }
  const firstNames = targetNames.slice(0, -1).join(', ');
  return [firstNames, ...targetNames.slice(-1)].filter(Boolean).join(' and ') || 'the archive';
}

/** Puts a matched condition into words. Of several alternatives, it names only those that hold. */
export function describeMatchedCondition(state: FormState, condition: string): string {
  const syntax = parseExpression(condition);
  const isAlternatives = 'kind' in syntax && syntax.kind === 'logical' && syntax.operator === 'OR';
  const reasons = (isAlternatives ? syntax.operands : [])
    .map(({ start, end }) => condition.slice(start, end))
    .filter(alternative => evaluateCondition(state, alternative) === true);
  return (reasons.length > 0 ? reasons : [condition])
    .map(reason => describeCondition(state.template, reason))
    .join(' and ');
}
