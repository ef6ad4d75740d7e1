import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../config/theme';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  tone?: Tone;
}

export function CountBadge({ count, tone = 'primary' }: CountBadgeProps): React.JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="label" style={[styles.count, { color: foreground }]}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontWeight: '800' },
});
