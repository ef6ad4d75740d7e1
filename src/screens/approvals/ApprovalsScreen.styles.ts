import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideList: { width: 280 },
  sideListContent: { gap: 10, padding: 20, paddingRight: spacing.xs },
});
