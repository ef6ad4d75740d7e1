import { WelcomeLayout } from '../../components/account/WelcomeLayout';
import { AppText, Button } from '../../components/base';
import { useServerAddress } from '../../hooks/people/usePasswords';
import type { ScreenProps } from '../../navigation/types';
import { SetPasswordForm } from './SetPasswordForm';

export function AcceptInvitationScreen({
  navigation,
  route,
}: ScreenProps<'AcceptInvitation'>): React.JSX.Element {
  const { serverUrl, isEditable } = useServerAddress();
  const code = route.params?.code;
  return (
    <WelcomeLayout title="Choose your password">
      <AppText color="label">
        {code
          ? 'You will sign in with your email address and this password.'
          : 'Enter the code from your email, or the one that your administrator gave you.'}
      </AppText>
      <SetPasswordForm
        key={code}
        serverUrl={serverUrl}
        isServerShown={isEditable}
        initialCode={code}
      />
      <Button label="Back to sign in" variant="link" onPress={() => navigation.popTo('SignIn')} />
    </WelcomeLayout>
  );
}
