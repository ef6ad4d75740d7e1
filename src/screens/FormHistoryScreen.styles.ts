import { StyleSheet } from 'react-native';
import { sizes } from '../config/theme';

export const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
});
