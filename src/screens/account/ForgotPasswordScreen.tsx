import { useForm } from 'react-hook-form';
import { ServerAddressField } from '../../components/account/ServerAddressField';
import { WelcomeLayout } from '../../components/account/WelcomeLayout';
import { AppText, Banner, Button } from '../../components/base';
import { EmailField } from '../../components/people/AccountFields';
import {
  useRequestPasswordReset,
  useServerAddress,
  type ResetRequest,
} from '../../hooks/people/usePasswords';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import { SIGNED_OUT_ERROR_TEXTS } from './errorTexts';
import { SetPasswordForm } from './SetPasswordForm';

export function ForgotPasswordScreen({
  navigation,
}: ScreenProps<'ForgotPassword'>): React.JSX.Element {
  const { serverUrl, isEditable } = useServerAddress();
  const request = useRequestPasswordReset();
  const { control, handleSubmit } = useForm<ResetRequest>({
    defaultValues: { serverUrl, email: '' },
  });
  const submit = handleSubmit(values => request.mutate(values));

  if (request.isSuccess) {
    return (
      <WelcomeLayout title="Check your email">
        <AppText color="label">
          If {request.variables.email.trim()} has an account, a code is on its way. Enter it here,
          or open the link in the email.
        </AppText>
        <SetPasswordForm serverUrl={request.variables.serverUrl} isServerShown={false} />
        <Button label="No email? Try again" variant="link" onPress={request.reset} />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout title="Forgot your password?">
      <AppText color="label">
        We will email you a code to choose a new one. The forms on this device are kept.
      </AppText>
      {isEditable && <ServerAddressField control={control} name="serverUrl" />}
      <EmailField
        control={control}
        name="email"
        label="Your email"
        autoComplete="username"
        onSubmitEditing={() => submit()}
      />
      {request.isError && (
        <Banner
          tone="danger"
          isInline
          message={describeError(request.error, SIGNED_OUT_ERROR_TEXTS)}
        />
      )}
      <Button label="Send code" isLoading={request.isPending} onPress={submit} />
      <Button label="Back to sign in" variant="link" onPress={() => navigation.popTo('SignIn')} />
    </WelcomeLayout>
  );
}
