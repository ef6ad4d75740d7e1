import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../config/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  completedCount,
  totalCount,
  style,
}: ProgressBarProps): React.JSX.Element {
  const percent = totalCount === 0 ? 100 : Math.round((100 * completedCount) / totalCount);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
