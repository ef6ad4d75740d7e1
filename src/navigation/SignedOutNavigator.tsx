import { NavigationContainer } from '@react-navigation/native';
import { containerProps } from './containerProps';
import { createSignedOutLinking } from './linking';
import { signedOutScreens } from './screenRegistry';
import { ScreenStack } from './ScreenStack';

const linking = createSignedOutLinking(signedOutScreens);

export function SignedOutNavigator(): React.JSX.Element {
  return (
    <NavigationContainer {...containerProps} linking={linking}>
      <ScreenStack screens={signedOutScreens} initialRouteName="SignIn" />
    </NavigationContainer>
  );
}
