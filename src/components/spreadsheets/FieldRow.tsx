import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/** Inputs side by side, wrapping to one per line on a phone. Give each `rowFieldStyle`. */
export function FieldRow({ children }: React.PropsWithChildren): React.JSX.Element {
  return <View style={styles.row}>{children}</View>;
}

export const rowFieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 220 };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
});
