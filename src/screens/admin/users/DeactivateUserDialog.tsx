import { useForm } from 'react-hook-form';
import { Banner, ConfirmDialog, QueryView, showToast } from '../../../components/base';
import { ApproverField, FormRecipientField } from '../../../components/people/SuccessorFields';
import { useDeactivateUser, useWorkload } from '../../../hooks/people/useUsers';
import type { Schemas } from '../../../services/api/apiTypes';
import { describeError } from '../../../utils/describeError';
import {
  describeApprovalDuties,
  describeLastSync,
  USER_ERROR_TEXTS,
} from '../../../utils/describeUser';
import type { UserDialogProps } from './types';

export function DeactivateUserDialog({
  user,
  candidates,
  onClose,
}: UserDialogProps): React.JSX.Element {
  const workloadQuery = useWorkload(user.id);
  const deactivation = useDeactivateUser(user.id);
  const { control, handleSubmit } = useForm<Schemas['Deactivation']>();
  const submit = handleSubmit(successors =>
    deactivation.mutate(successors, {
      onSuccess: () => {
        showToast('success', `${user.displayName} is deactivated`);
        onClose();
      },
    }),
  );

  return (
    <ConfirmDialog
      title={`Deactivate ${user.displayName}?`}
      message="They are signed out on every device. Their submitted forms and history stay, and you can reactivate them later."
      confirmLabel="Deactivate"
      isDestructive
      isLoading={deactivation.isPending}
      isConfirmDisabled={!workloadQuery.data}
      error={deactivation.error && describeError(deactivation.error, USER_ERROR_TEXTS)}
      onConfirm={submit}
      onClose={onClose}
    >
      {user.status === 'active' && (
        <Banner
          tone="warning"
          icon="sync"
          isInline
          title={`${describeLastSync(user)}.`}
          message="Work that is only on their device cannot be sent while they are deactivated."
        />
      )}
      <QueryView query={workloadQuery} isInline>
        {workload => (
          <>
            {workload.formCount > 0 && (
              <FormRecipientField {...{ control, workload, candidates }} />
            )}
            {describeApprovalDuties(workload) !== '' && (
              <ApproverField {...{ control, workload, candidates }} />
            )}
          </>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
