import { useForm } from 'react-hook-form';
import { Banner, Button, Dialog } from '../../../components/base';
import { AccountCodeDetails } from '../../../components/people/AccountCodeDetails';
import { EmailField, NameField } from '../../../components/people/AccountFields';
import { RoleField } from '../../../components/people/RoleField';
import { useInviteUser } from '../../../hooks/people/useUsers';
import type { Schemas } from '../../../services/api/apiTypes';
import { describeError, getErrorCode } from '../../../utils/describeError';
import { USER_ERROR_TEXTS } from '../../../utils/describeUser';

export function InviteUserDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const invitation = useInviteUser();
  const { control, handleSubmit, watch, setValue, setError, reset } = useForm<
    Schemas['InvitationRequest']
  >({
    defaultValues: { displayName: '', email: '', role: 'field' },
  });
  const isEmailError = (error: unknown): boolean => getErrorCode(error) === 'emailTaken';
  const submit = handleSubmit(values =>
    invitation.mutate(values, {
      onError: error => {
        if (isEmailError(error)) {
          setError('email', { message: USER_ERROR_TEXTS.emailTaken }, { shouldFocus: true });
        }
      },
    }),
  );

  function startAnother(): void {
    reset();
    invitation.reset();
  }

  // Both steps return a Dialog, so one modal stays on screen: iOS cannot swap two at once.
  if (invitation.data) {
    return (
      <Dialog
        title={`${invitation.data.user.displayName} is invited`}
        onClose={onClose}
        actions={
          <>
            <Button label="Invite another" variant="secondary" onPress={startAnother} />
            <Button label="Done" onPress={onClose} />
          </>
        }
      >
        <AccountCodeDetails accountCode={invitation.data} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Invite a user"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Send invitation" isLoading={invitation.isPending} onPress={submit} />
        </>
      }
    >
      <NameField control={control} name="displayName" label="Name" autoComplete="off" autoFocus />
      <EmailField control={control} name="email" label="Email" autoComplete="off" />
      <RoleField value={watch('role')} onChange={role => setValue('role', role)} />
      {invitation.isError && !isEmailError(invitation.error) && (
        <Banner tone="danger" isInline message={describeError(invitation.error)} />
      )}
    </Dialog>
  );
}
