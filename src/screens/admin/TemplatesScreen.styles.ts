import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  search: { flexGrow: 1, flexBasis: 260 },
});
