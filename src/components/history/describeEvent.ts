import { describeCondition, type CompiledTemplate } from '@triplicate/form-engine';
import type { Tone } from '../../config/theme';
import type { HistoryEvent } from '../../services/workspace/Workspace';
import { formatCount, formatDate, joinDetails } from '../../utils/format';
import type { IconName } from '../base';

export interface EventDescription {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
}

/** Describes a route's condition again, so that its numbers and dates follow the device's locale. */
export function localizeCondition(event: HistoryEvent, template: CompiledTemplate): HistoryEvent {
  const { expression } = event.details;
  return typeof expression === 'string'
    ? {
        ...event,
        details: { ...event.details, condition: describeCondition(template, expression) },
      }
    : event;
}

function describeRouteReason({ reason, condition }: HistoryEvent['details']): string {
  switch (reason) {
    case 'matched':
      return `Because ${condition}`;
    case 'undecided':
      return `This form cannot tell whether ${condition}, so it needs approval`;
    default:
      return 'This route takes every remaining form';
  }
}

function describeDistribution({
  hasRoute,
  deliveryCount,
  isInvoiceSkipped,
  isInvoiceWithheld,
  withholdingCause,
}: HistoryEvent['details']): string {
  if (!hasRoute) {
    return 'No route matched, so it went to the archive only';
  }
  const outcome = deliveryCount
    ? `${formatCount(Number(deliveryCount), 'delivery', 'deliveries')} started`
    : 'Filed in the archive';
  if (withholdingCause === 'invoiceTotalMismatch') {
    return `${outcome}. Invoice withheld, because the total on the form differs from what it would charge`;
  }
  if (isInvoiceWithheld) {
    return `${outcome}. Invoice withheld, because this older form may hold charges that the format no longer reads`;
  }
  return isInvoiceSkipped ? `${outcome}. No invoice, because the form has no charges` : outcome;
}

function describeDueDate({ dueDate }: HistoryEvent['details']): string | undefined {
  return typeof dueDate === 'string' ? `Due ${formatDate(dueDate)}` : undefined;
}

/** Only the assignee can hand a form over, so that step's user is the previous assignee. */
function describePreviousAssignee({ kind, userName, details }: HistoryEvent): string | undefined {
  const name = kind === 'handedOver' ? userName : details.previousAssigneeName;
  return name ? `Previously with ${name}` : undefined;
}

export function describeEvent(event: HistoryEvent): EventDescription {
  const { kind, targetUserName, details } = event;
  switch (kind) {
    case 'assigned':
    case 'reassigned':
      if (details.previousOwnerName) {
        return {
          title: `${targetUserName} became the owner`,
          detail: `Previously owned by ${details.previousOwnerName}`,
          icon: 'assignment-ind',
          tone: 'info',
        };
      }
      return {
        title: `${kind === 'assigned' ? 'Assigned' : 'Reassigned'} to ${targetUserName}`,
        detail: joinDetails(describePreviousAssignee(event), describeDueDate(details)) || undefined,
        icon: 'assignment-ind',
        tone: 'info',
      };
    case 'recalled':
      return {
        title: 'Assignment recalled',
        detail: describePreviousAssignee(event),
        icon: 'undo',
        tone: 'neutral',
      };
    case 'dueDateChanged':
      return {
        title: 'Due date changed',
        detail: describeDueDate(details) ?? 'No due date',
        icon: 'event',
        tone: 'neutral',
      };
    case 'handedOver':
      return {
        title: `Sent to ${targetUserName}`,
        detail: describePreviousAssignee(event),
        icon: 'forward-to-inbox',
        tone: 'info',
      };
    case 'deleted':
      return { title: 'Deleted', icon: 'delete-outline', tone: 'danger' };
    case 'submitted':
      return { title: 'Submitted', icon: 'send', tone: 'primary' };
    case 'duplicateHeld':
      return { title: 'Held as a possible duplicate', icon: 'content-copy', tone: 'warning' };
    case 'duplicateReleased':
      return { title: 'Released: not a duplicate', icon: 'content-copy', tone: 'success' };
    case 'duplicateDismissed':
      return { title: 'Dismissed as a duplicate', icon: 'content-copy', tone: 'neutral' };
    case 'routed':
      return {
        title: `Took the route “${details.routeName}”`,
        detail: describeRouteReason(details),
        icon: 'alt-route',
        tone: 'primary',
      };
    case 'approvalRequested':
      return { title: `Sent to ${targetUserName} for approval`, icon: 'schedule', tone: 'warning' };
    case 'approvalReassigned':
      return { title: `Approval moved to ${targetUserName}`, icon: 'swap-horiz', tone: 'warning' };
    case 'approved':
      return { title: 'Approved', icon: 'check-circle', tone: 'success' };
    case 'rejected':
      return { title: 'Rejected', icon: 'assignment-return', tone: 'danger' };
    case 'distributed':
      return {
        title: details.issuedInvoiceNumber
          ? `Invoice ${details.issuedInvoiceNumber} issued`
          : 'Distributed',
        detail: describeDistribution(details),
        icon: 'done-all',
        tone: 'success',
      };
  }
}
