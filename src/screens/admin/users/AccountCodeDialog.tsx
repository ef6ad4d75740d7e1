import { AppText, Banner, Button, Dialog } from '../../../components/base';
import { AccountCodeDetails } from '../../../components/people/AccountCodeDetails';
import { useIssueAccountCode } from '../../../hooks/people/useUsers';
import { describeError } from '../../../utils/describeError';
import { USER_ERROR_TEXTS } from '../../../utils/describeUser';
import type { UserDialogProps } from './types';

/** Sends a new invitation, or a password reset to a user who has joined. */
export function AccountCodeDialog({ user, onClose }: UserDialogProps): React.JSX.Element {
  const request = useIssueAccountCode();
  const isInvited = user.status === 'invited';
  return (
    <Dialog
      title={
        isInvited ? `Invite ${user.displayName} again` : `Reset ${user.displayName}’s password`
      }
      onClose={onClose}
      actions={
        request.data ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
            <Button
              label="Send code"
              isLoading={request.isPending}
              onPress={() => request.mutate(user.id)}
            />
          </>
        )
      }
    >
      {request.data ? (
        <AccountCodeDetails accountCode={request.data} />
      ) : (
        <AppText color="label">
          {isInvited
            ? 'They get a new code by email, and earlier codes stop working.'
            : 'They get a code by email to choose a new password. Their current password works until they use it.'}
        </AppText>
      )}
      {request.isError && (
        <Banner tone="danger" isInline message={describeError(request.error, USER_ERROR_TEXTS)} />
      )}
    </Dialog>
  );
}
