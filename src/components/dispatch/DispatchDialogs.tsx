import { useState } from 'react';
import {
  useDuplicateDecision,
  useReassignForms,
  useRecallForms,
  useSetDueDate,
} from '../../hooks/office/useDispatchActions';
import type { Schemas } from '../../services/api/apiTypes';
import { describeResults, DISPATCH_ERROR_TEXTS } from '../../utils/describeDispatch';
import { describeError } from '../../utils/describeError';
import { getFormHeading } from '../../utils/describeForm';
import { formatCount } from '../../utils/format';
import { ConfirmDialog, showToast } from '../base';
import { AssignDialog } from './AssignDialog';
import { DueDateField } from './DueDateField';

export type DispatchAction = 'reassign' | 'setDueDate' | 'recall' | 'release' | 'dismiss';

interface ActionDialogProps {
  /** `release` and `dismiss` take one form. */
  forms: Schemas['DispatchForm'][];
  onFinish: () => void;
  onClose: () => void;
}

function describeForms(forms: Schemas['DispatchForm'][]): string {
  return forms.length === 1 ? `“${getFormHeading(forms[0])}”` : formatCount(forms.length, 'job');
}

function reportResults(
  pastTenseAction: string,
  onFinish: () => void,
): { onSuccess: (results: Schemas['AssignmentResult'][]) => void } {
  return {
    onSuccess(results) {
      const { title, refusalText } = describeResults(results, pastTenseAction);
      showToast(refusalText ? 'warning' : 'success', title, refusalText);
      onFinish();
    },
  };
}

function ReassignDialog({ forms, onFinish, onClose }: ActionDialogProps): React.JSX.Element {
  const mutation = useReassignForms(forms.map(form => form.id));
  return (
    <AssignDialog
      title={`Reassign ${describeForms(forms)}`}
      message="Synced answers move with the job. Anything not yet synced stays with the previous person as a draft."
      confirmLabel="Reassign"
      isSending={mutation.isPending}
      error={mutation.error}
      onAssign={assignment => mutation.mutate(assignment, reportResults('reassigned', onFinish))}
      onClose={onClose}
    />
  );
}

function DueDateDialog({ forms, onFinish, onClose }: ActionDialogProps): React.JSX.Element {
  const mutation = useSetDueDate(forms.map(form => form.id));
  const [dueDate, setDueDate] = useState(forms[0].dueDate);
  return (
    <ConfirmDialog
      title={`Due date of ${describeForms(forms)}`}
      confirmLabel="Save"
      isLoading={mutation.isPending}
      error={mutation.error && describeError(mutation.error)}
      onConfirm={() => mutation.mutate(dueDate, reportResults('updated', onFinish))}
      onClose={onClose}
    >
      <DueDateField value={dueDate} onChange={setDueDate} />
    </ConfirmDialog>
  );
}

function RecallDialog({ forms, onFinish, onClose }: ActionDialogProps): React.JSX.Element {
  const mutation = useRecallForms(forms.map(form => form.id));
  const startedCount = forms.filter(form => !form.canRecall).length;
  const startedText =
    startedCount > 0 ? ` Work has begun on ${startedCount} of them, which will stay assigned.` : '';
  return (
    <ConfirmDialog
      title={`Recall ${describeForms(forms)}?`}
      message={`A recalled job leaves the person’s Inbox at their next sync and becomes a draft in yours.${startedText}`}
      confirmLabel="Recall"
      isLoading={mutation.isPending}
      error={mutation.error && describeError(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, reportResults('recalled', onFinish))}
      onClose={onClose}
    />
  );
}

const DECISION_TEXTS = {
  release: {
    label: 'Release',
    message:
      'It continues as a separate job: it is approved, invoiced and delivered in addition to the earlier form.',
    result: 'Form released',
  },
  dismiss: {
    label: 'Dismiss',
    message:
      'It stays in the archive, but is never delivered, invoiced or counted in reports. This cannot be undone.',
    result: 'Duplicate dismissed',
  },
};

function DuplicateDialog({
  decision,
  forms,
  onFinish,
  onClose,
}: ActionDialogProps & { decision: 'release' | 'dismiss' }): React.JSX.Element {
  const mutation = useDuplicateDecision(forms[0].id);
  const { label, message, result } = DECISION_TEXTS[decision];

  function finishDecision(): void {
    showToast('success', result);
    onFinish();
  }

  return (
    <ConfirmDialog
      title={`${label} ${describeForms(forms)}?`}
      message={message}
      confirmLabel={label}
      isDestructive={decision === 'dismiss'}
      isLoading={mutation.isPending}
      error={mutation.error && describeError(mutation.error, DISPATCH_ERROR_TEXTS)}
      onConfirm={() => mutation.mutate(decision, { onSuccess: finishDecision })}
      onClose={onClose}
    />
  );
}

export function DispatchActionDialog({
  action,
  ...props
}: ActionDialogProps & { action: DispatchAction }): React.JSX.Element {
  switch (action) {
    case 'reassign':
      return <ReassignDialog {...props} />;
    case 'setDueDate':
      return <DueDateDialog {...props} />;
    case 'recall':
      return <RecallDialog {...props} />;
    case 'release':
    case 'dismiss':
      return <DuplicateDialog decision={action} {...props} />;
  }
}
