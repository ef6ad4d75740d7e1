import { STATUS_APPEARANCES, type StatusAppearance } from '../config/labels';
import type { Schemas } from '../services/api/apiTypes';
import { formatAge, formatCount, formatRelativeDay } from './format';

type Refusal = NonNullable<Schemas['AssignmentResult']['refusal']>;

export const DISPATCH_APPEARANCES: Record<
  Schemas['DispatchState'],
  Pick<StatusAppearance, 'label' | 'tone'>
> = {
  notStarted: { label: 'Not started', tone: 'neutral' },
  inProgress: { label: 'In progress', tone: 'info' },
  returned: STATUS_APPEARANCES.returned,
  possibleDuplicate: { label: 'Possible duplicate', tone: 'warning' },
};

export const DISPATCH_ERROR_TEXTS = {
  recipientUnavailable: 'This person has been deactivated. Choose someone else.',
  duplicateNotHeld: 'Someone else has already decided about this form.',
  draftNotSynced:
    'The job could not be uploaded. Check your connection and try again. It is saved in your Inbox.',
};

const REFUSAL_TEXTS: Record<Refusal, string> = {
  notFound: 'no longer available',
  alreadySubmitted: 'already submitted',
  notAssigned: 'not sent by the office',
  alreadyStarted: 'already started',
};

export function describeLastSync(lastSyncAt: string | null): string {
  if (lastSyncAt === null) {
    return 'Never synced';
  }
  const age = formatAge(lastSyncAt);
  return /^\d/.test(age) ? `Synced ${age} ago` : 'Synced just now';
}

export function describeWorkload({ openCount, overdueCount }: Schemas['DispatchPerson']): string {
  const openText = openCount === 0 ? 'No open jobs' : `${openCount} open`;
  return overdueCount > 0 ? `${openText} · ${overdueCount} overdue` : openText;
}

export function describeDueDate({ dueDate, isOverdue }: Schemas['DispatchForm']): string {
  return dueDate === null
    ? 'No due date'
    : `${isOverdue ? 'Was due' : 'Due'} ${formatRelativeDay(dueDate)}`;
}

/** Summarises a bulk action, such as "2 jobs recalled" with "Not changed: 1 already started." */
export function describeResults(
  results: Schemas['AssignmentResult'][],
  pastTenseAction: string,
): { title: string; refusalText?: string } {
  const countResults = (refusal: Refusal | null): number =>
    results.filter(result => result.refusal === refusal).length;
  const refusalTexts = (Object.keys(REFUSAL_TEXTS) as Refusal[])
    .filter(refusal => countResults(refusal) > 0)
    .map(refusal => `${countResults(refusal)} ${REFUSAL_TEXTS[refusal]}`);
  return {
    title: `${formatCount(countResults(null), 'job')} ${pastTenseAction}`,
    refusalText: refusalTexts.length > 0 ? `Not changed: ${refusalTexts.join(', ')}.` : undefined,
  };
}
