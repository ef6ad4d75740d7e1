/** The statuses that the server knows. `pendingSync` exists only on a device. */
export const FORM_STATUSES = [
  'draft',
  'assigned',
  'submitted',
  'awaitingApproval',
  'approved',
  'rejected',
  'distributed',
] as const;

export type FormStatus = (typeof FORM_STATUSES)[number];

/** The statuses in which the assignee can edit a form. */
const OPEN_FORM_STATUSES = ['draft', 'assigned'] as const satisfies FormStatus[];

const TRANSITIONS = {
  handOver: { from: OPEN_FORM_STATUSES, to: 'assigned' },
  assign: { from: OPEN_FORM_STATUSES, to: 'assigned' },
  recall: { from: ['assigned'], to: 'draft' },
  submit: { from: OPEN_FORM_STATUSES, to: 'submitted' },
  requestApproval: { from: ['submitted'], to: 'awaitingApproval' },
  approve: { from: ['awaitingApproval'], to: 'approved' },
  reject: { from: ['awaitingApproval'], to: 'rejected' },
  returnToOwner: { from: ['rejected'], to: 'assigned' },
  distribute: { from: ['submitted', 'approved'], to: 'distributed' },
} as const satisfies Record<string, { from: readonly FormStatus[]; to: FormStatus }>;

export type FormAction = keyof typeof TRANSITIONS;

export function isFormOpen(status: FormStatus): boolean {
  return OPEN_FORM_STATUSES.some(openStatus => openStatus === status);
}

export function canApplyAction(status: FormStatus, action: FormAction): boolean {
  return TRANSITIONS[action].from.some(sourceStatus => sourceStatus === status);
}

/** Returns the status after `actions`, in order. Callers refuse a request with `canApplyAction` first. */
export function getNextStatus(status: FormStatus, ...actions: FormAction[]): FormStatus {
  return actions.reduce<FormStatus>((currentStatus, action) => {
    if (!canApplyAction(currentStatus, action)) {
      throw new Error(`action ${action} is not allowed in status ${currentStatus}`);
    }
    return TRANSITIONS[action].to;
  }, status);
}
