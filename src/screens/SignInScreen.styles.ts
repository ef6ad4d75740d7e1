import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
    marginTop: -spacing.xs,
  },
  serverLink: { alignSelf: 'center', marginTop: -spacing.lg },
});
