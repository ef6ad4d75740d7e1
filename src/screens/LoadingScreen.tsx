import { ActivityIndicator } from 'react-native';
import { colors } from '../config/theme';
import { styles } from './LoadingScreen.styles';

/** Shown while the code of a screen loads. */
export function LoadingScreen(): React.JSX.Element {
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.indicator} />;
}
