import { useForm } from 'react-hook-form';
import { Banner, ConfirmDialog, QueryView, showToast } from '../../../components/base';
import { NameField } from '../../../components/people/AccountFields';
import { RoleField } from '../../../components/people/RoleField';
import { ApproverField, FormRecipientField } from '../../../components/people/SuccessorFields';
import { useUpdateUser, useWorkload } from '../../../hooks/people/useUsers';
import { useAccount } from '../../../hooks/useWorkspaceState';
import type { Schemas } from '../../../services/api/apiTypes';
import { describeError } from '../../../utils/describeError';
import { describeApprovalDuties, USER_ERROR_TEXTS } from '../../../utils/describeUser';
import type { UserDialogProps } from './types';

export function EditUserDialog({ user, candidates, onClose }: UserDialogProps): React.JSX.Element {
  const isCurrentUser = useAccount().user.id === user.id;
  const workloadQuery = useWorkload(user.id);
  const update = useUpdateUser(user.id);
  const { control, handleSubmit, watch, setValue } = useForm<Schemas['UserUpdate']>({
    defaultValues: { displayName: user.displayName, role: user.role },
  });
  const role = watch('role');
  const isRoleChanged = role !== user.role;
  const submit = handleSubmit(values =>
    update.mutate(values, {
      onSuccess: ({ displayName }) => {
        showToast('success', `Changes to ${displayName} saved`);
        onClose();
      },
    }),
  );

  return (
    <ConfirmDialog
      title={user.displayName}
      confirmLabel="Save"
      isLoading={update.isPending}
      isConfirmDisabled={isRoleChanged && !workloadQuery.data}
      error={update.error && describeError(update.error, USER_ERROR_TEXTS)}
      onConfirm={submit}
      onClose={onClose}
    >
      <NameField
        control={control}
        name="displayName"
        label="Name"
        hint={`Signs in as ${user.email}`}
        autoComplete="off"
        readOnly={update.isPending}
      />
      <RoleField value={role} onChange={newRole => setValue('role', newRole)} />
      {isRoleChanged && isCurrentUser && !update.isError && (
        <Banner tone="warning" isInline message="You will lose access to the admin screens." />
      )}
      {isRoleChanged && (
        <QueryView query={workloadQuery} isInline>
          {workload => (
            <>
              {describeApprovalDuties(workload) !== '' && (
                <ApproverField {...{ control, workload, candidates }} />
              )}
              {workload.formCount > 0 && (
                <FormRecipientField {...{ control, workload, candidates }} isOptional />
              )}
            </>
          )}
        </QueryView>
      )}
    </ConfirmDialog>
  );
}
