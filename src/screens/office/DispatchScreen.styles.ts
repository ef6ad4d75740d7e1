import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md },
  selectAll: { alignSelf: 'flex-start', marginLeft: 17, marginBottom: -spacing.sm },
  selection: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  selectionActions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
  phoneSelectionActions: { width: '100%' },
});
