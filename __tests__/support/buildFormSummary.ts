import type { FormSummary } from '../../src/services/forms/FormSummary';

export function buildFormSummary(overrides: Partial<FormSummary> = {}): FormSummary {
  return {
    id: 'form',
    templateId: 'service',
    templateName: 'Service report',
    title: null,
    workOrder: null,
    state: 'draft',
    status: 'draft',
    progress: { completedCount: 1, totalCount: 2 },
    ownerId: 'sam',
    ownerName: 'Sam Okafor',
    createdAt: '2027-01-04T09:00:00Z',
    updatedAt: '2027-01-04T09:00:00Z',
    submittedAt: null,
    dueDate: null,
    sender: null,
    rejection: null,
    pendingAction: null,
    notice: null,
    syncError: null,
    isUnsynced: false,
    canDelete: false,
    canReopen: false,
    ...overrides,
  };
}
