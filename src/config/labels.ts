import type { IconName } from '../components/base';
import type { FormDetail, User } from '../services/api/apiTypes';
import type { InboxState } from '../services/forms/FormSummary';
import type { Tone } from './theme';

export const ROLE_LABELS: Record<User['role'], string> = {
  field: 'Field worker',
  office: 'Office',
  manager: 'Manager',
  admin: 'Administrator',
};

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCES: Record<InboxState | FormDetail['status'], StatusAppearance> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit-note' },
  assigned: { label: 'Assigned', tone: 'info', icon: 'assignment-ind' },
  returned: { label: 'Returned', tone: 'danger', icon: 'undo' },
  pendingSync: { label: 'Pending sync', tone: 'warning', icon: 'cloud-upload' },
  submitted: { label: 'Submitted', tone: 'info', icon: 'send' },
  awaitingApproval: { label: 'Awaiting approval', tone: 'warning', icon: 'hourglass-top' },
  approved: { label: 'Approved', tone: 'success', icon: 'verified' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'undo' },
  distributed: { label: 'Completed', tone: 'success', icon: 'task-alt' },
};

/** Replaces the status of a form that the server held back as a possible duplicate. */
export const DUPLICATE_APPEARANCES: Partial<Record<string, StatusAppearance>> = {
  held: { label: 'Possible duplicate', tone: 'warning', icon: 'content-copy' },
  dismissed: { label: 'Duplicate', tone: 'neutral', icon: 'content-copy' },
};
