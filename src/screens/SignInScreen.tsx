import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ServerAddressField } from '../components/account/ServerAddressField';
import { WelcomeLayout } from '../components/account/WelcomeLayout';
import { AppText, Banner, Button, ControlledTextField, Icon } from '../components/base';
import { colors } from '../config/theme';
import { usePlatform } from '../hooks/usePlatform';
import { useSession, useSessionState } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import type { Credentials } from '../services/session/SessionService';
import { describeError } from '../utils/describeError';
import { formatCount } from '../utils/format';
import { parseServerUrl } from '../utils/serverUrl';
import { styles } from './SignInScreen.styles';

const ERROR_TEXTS = {
  invalidCredentials: 'That email and password do not match. Check them and try again.',
  invalidRequest: 'That email and password do not match. Check them and try again.',
  offline: 'The server cannot be reached. Check your signal and the server address.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): React.JSX.Element {
  const session = useSession();
  const sessionState = useSessionState();
  const signedOutState = sessionState.status === 'signedOut' ? sessionState : null;
  const unsentFormCount = signedOutState?.unsentFormCount ?? 0;
  const { serverAddress } = usePlatform();
  const [isServerShown, setIsServerShown] = useState(!signedOutState?.serverUrl);
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: {
      serverUrl: signedOutState?.serverUrl ?? '',
      email: signedOutState?.expiredEmail ?? '',
      password: '',
    },
  });
  const signIn = useMutation({
    mutationFn: ({ serverUrl, email, password }: Credentials) =>
      session.signIn({
        serverUrl: parseServerUrl(serverUrl) ?? serverUrl,
        email: email.trim(),
        password,
      }),
  });
  const submit = handleSubmit(credentials => signIn.mutate(credentials));

  return (
    <WelcomeLayout title="Sign in">
      {Boolean(signedOutState?.expiredEmail) && (
        <Banner tone="info" isInline message="Your session has ended. Please sign in again." />
      )}
      {unsentFormCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          isInline
          title={`This device holds ${formatCount(unsentFormCount, 'unsent form')}.`}
          message="Sending continues when the same person signs in."
        />
      )}
      {isServerShown && <ServerAddressField control={control} name="serverUrl" />}
      <ControlledTextField
        control={control}
        name="email"
        rules={{ validate: email => email.includes('@') || 'Enter your email address.' }}
        label="Email"
        placeholder="you@company.com"
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        rules={{ required: 'Enter your password.' }}
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {signIn.isError && (
        <Banner tone="danger" isInline message={describeError(signIn.error, ERROR_TEXTS)} />
      )}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submit} />
      <View style={styles.links}>
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Button
          label="I have an invitation"
          variant="link"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </View>
      {serverAddress.isEditable && !isServerShown && (
        <View style={styles.server}>
          <Icon name="dns" size={18} color={colors.muted} />
          <AppText color="muted" numberOfLines={1} style={styles.serverName}>
            {signedOutState?.serverUrl?.replace(/^https?:\/\//, '')}
          </AppText>
          <Button
            label="Change"
            aria-label="Change server"
            variant="link"
            onPress={() => setIsServerShown(true)}
            style={styles.serverButton}
          />
        </View>
      )}
    </WelcomeLayout>
  );
}
