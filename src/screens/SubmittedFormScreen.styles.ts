import { StyleSheet } from 'react-native';
import { MAX_SHEET_WIDTH } from '../components/form/FormView';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH, alignSelf: 'center' },
  toolbar: { paddingBottom: spacing.xs },
});
