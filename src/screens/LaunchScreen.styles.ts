import { StyleSheet } from 'react-native';
import { colors } from '../config/theme';

export const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.drawer,
  },
});
