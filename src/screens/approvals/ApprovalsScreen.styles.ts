import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideList: { width: 284 },
  sideListContent: { gap: 10, padding: 20, paddingLeft: spacing.xl, paddingRight: spacing.xs },
});
