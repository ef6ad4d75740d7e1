import { useForm } from 'react-hook-form';
import {
  AppText,
  Banner,
  Button,
  Card,
  ControlledTextField,
  Screen,
  ScreenScroll,
  showToast,
} from '../../components/base';
import { NewPasswordField } from '../../components/people/AccountFields';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useChangePassword } from '../../hooks/people/usePasswords';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError, getErrorCode } from '../../utils/describeError';

function isWrongPassword(error: unknown): boolean {
  return getErrorCode(error) === 'wrongPassword';
}

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): React.JSX.Element {
  const change = useChangePassword();
  const { control, handleSubmit, setFocus, setError } = useForm<Schemas['ChangePasswordRequest']>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = handleSubmit(passwords =>
    change.mutate(passwords, {
      onSuccess: () => {
        showToast('success', 'Password changed');
        navigation.goBack();
      },
      onError: error => {
        if (isWrongPassword(error)) {
          setError(
            'currentPassword',
            { message: 'This is not your current password' },
            { shouldFocus: true },
          );
        }
      },
    }),
  );

  return (
    <Screen
      title="Change password"
      onBack={navigation.goBack}
      banner={<OfflineBanner message="Changing your password needs a connection." />}
    >
      <ScreenScroll isNarrow>
        <Card>
          <AppText color="muted">
            Your other devices will ask you to sign in again. The forms on them are kept.
          </AppText>
          <ControlledTextField
            control={control}
            name="currentPassword"
            rules={{ required: 'Enter your current password.' }}
            label="Current password"
            isPassword
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <NewPasswordField
            control={control}
            name="newPassword"
            label="New password"
            onSubmitEditing={() => submit()}
          />
          {change.isError && !isWrongPassword(change.error) && (
            <Banner tone="danger" isInline message={describeError(change.error)} />
          )}
          <Button label="Save password" isLoading={change.isPending} onPress={submit} />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
