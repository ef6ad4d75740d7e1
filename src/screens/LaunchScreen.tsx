import { View } from 'react-native';
import { Logo } from '../components/base';
import { styles } from './LaunchScreen.styles';

/** Continues the native launch screen while the cached session opens. */
export function LaunchScreen(): React.JSX.Element {
  return (
    <View role="progressbar" aria-label="Opening Triplicate" style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}
