import { useForm } from 'react-hook-form';
import { ServerAddressField } from '../../components/account/ServerAddressField';
import { Banner, Button, ControlledTextField } from '../../components/base';
import { NewPasswordField } from '../../components/people/AccountFields';
import { useRedeemCode, type CodeRedemption } from '../../hooks/people/usePasswords';
import { describeError } from '../../utils/describeError';
import { SIGNED_OUT_ERROR_TEXTS } from './errorTexts';

interface SetPasswordFormProps {
  serverUrl: string;
  isServerShown: boolean;
  initialCode?: string;
}

export function SetPasswordForm({
  serverUrl,
  isServerShown,
  initialCode = '',
}: SetPasswordFormProps): React.JSX.Element {
  const redemption = useRedeemCode();
  const { control, handleSubmit, setFocus } = useForm<CodeRedemption>({
    defaultValues: { serverUrl, code: initialCode, password: '' },
  });
  const submit = handleSubmit(values => redemption.mutate(values));
  return (
    <>
      {isServerShown && <ServerAddressField control={control} name="serverUrl" />}
      <ControlledTextField
        control={control}
        name="code"
        rules={{ validate: code => code.trim() !== '' || 'Enter your code.' }}
        label="Code"
        placeholder="XXXX-XXXX-XXXX"
        icon="key"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submit()}
      />
      {redemption.isError && (
        <Banner
          tone="danger"
          isInline
          message={describeError(redemption.error, SIGNED_OUT_ERROR_TEXTS)}
        />
      )}
      <Button label="Save and sign in" isLoading={redemption.isPending} onPress={submit} />
    </>
  );
}
