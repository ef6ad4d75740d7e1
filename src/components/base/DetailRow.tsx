import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';

/** A read-only label and value. */
export function DetailRow({ label, value }: { label: string; value: string }): React.JSX.Element {
  return (
    <View style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1, fontWeight: '600' },
});
