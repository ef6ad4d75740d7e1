import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { Card } from './Card';

/** Placeholder cards for a list that is loading. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): React.JSX.Element {
  return (
    <View role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const SHEET_FIELD_COUNT = 5;

/** A placeholder sheet for a form or its settings that are loading. */
export function SheetSkeleton(): React.JSX.Element {
  return (
    <View role="progressbar" aria-label="Loading" aria-busy style={styles.sheet}>
      <Card style={styles.fields}>
        {Array.from({ length: SHEET_FIELD_COUNT }, (_, index) => (
          <View key={index} style={[styles.list, { opacity: 1 - index / (SHEET_FIELD_COUNT + 1) }]}>
            <View style={[styles.line, styles.labelLine]} />
            <View style={styles.input} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: 10 },
  line: { width: '65%', height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  titleLine: { width: '40%', height: 14 },
  sheet: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  fields: { gap: spacing.lg },
  labelLine: { width: '25%' },
  input: { height: sizes.touchTarget, borderRadius: radii.input, backgroundColor: colors.border },
});
