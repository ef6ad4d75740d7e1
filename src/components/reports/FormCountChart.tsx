import { parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount } from '../../utils/format';
import { AppText } from '../base';

type Chart = Schemas['ReportChart'];

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;
const LABEL_WIDTH = 80;

const LABEL_STYLES: Record<Chart['unit'], Intl.DateTimeFormatOptions> = {
  day: { day: 'numeric', month: 'short' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

/** A bar chart of forms per day, week, month or year. */
export function FormCountChart({ chart: { unit, buckets } }: { chart: Chart }): React.JSX.Element {
  const { isPhone } = useLayout();
  const labelFormat = new Intl.DateTimeFormat(undefined, LABEL_STYLES[unit]);
  const labels = buckets.map(bucket => labelFormat.format(parseISO(bucket.firstDay)));
  const maxCount = Math.max(...buckets.map(bucket => bucket.formCount));
  const peakIndex = buckets.findIndex(bucket => bucket.formCount === maxCount);
  const labelInterval = Math.ceil(buckets.length / (isPhone ? 3 : 7));
  // Where the counts would overlap, only the highest is printed.
  const hasRoomForCounts = buckets.length * String(maxCount).length <= (isPhone ? 31 : 62);
  const description = buckets
    .flatMap((bucket, index) =>
      bucket.formCount > 0 ? [`${labels[index]}: ${formatCount(bucket.formCount, 'form')}`] : [],
    )
    .join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Forms per ${unit}. ${description}`}
      style={styles.chart}
    >
      <AppText variant="label" color="muted">{`Forms per ${unit}`}</AppText>
      <View style={styles.columns}>
        {buckets.map(({ firstDay, formCount }, index) => (
          <View key={firstDay} style={styles.column}>
            <View style={styles.plot}>
              {formCount > 0 && (hasRoomForCounts || index === peakIndex) && (
                <AppText
                  variant="label"
                  color="label"
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {formCount}
                </AppText>
              )}
              <View
                style={[
                  styles.bar,
                  formCount === 0 && styles.emptyBar,
                  {
                    height: Math.max(
                      MIN_BAR_HEIGHT,
                      (PLOT_HEIGHT * formCount) / Math.max(1, maxCount),
                    ),
                  },
                ]}
              />
            </View>
            {index % labelInterval === Math.floor(labelInterval / 2) && (
              <AppText
                variant="caption"
                color="muted"
                allowFontScaling={false}
                style={styles.label}
              >
                {labels[index]}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: {
    width: '100%',
    height: PLOT_HEIGHT + 20,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  bar: {
    width: '70%',
    maxWidth: 48,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.border },
  label: { width: LABEL_WIDTH, textAlign: 'center' },
});
