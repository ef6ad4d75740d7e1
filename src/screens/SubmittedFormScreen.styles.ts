import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

export const styles = StyleSheet.create({
  toolbar: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
