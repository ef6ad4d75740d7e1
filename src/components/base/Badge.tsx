import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): React.JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="label" style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its own width inside a column.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
