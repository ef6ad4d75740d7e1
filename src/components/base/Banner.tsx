import { StyleSheet, Text, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing, tones, type Tone } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  primary: 'info-outline',
  info: 'info',
  warning: 'warning-amber',
  danger: 'error',
  success: 'check-circle',
};

export interface BannerProps {
  tone: Tone;
  icon?: IconName;
  /** The bold start of the text. */
  title?: string;
  message?: string;
  numberOfLines?: number;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Rounded, for use inside a card or dialog; otherwise it spans the screen under the header. */
  isInline?: boolean;
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  numberOfLines,
  action,
  isInline = false,
}: BannerProps): React.JSX.Element {
  const { gutter } = useLayout();
  const { foreground, background } = tones[tone];
  const maxFontSizeMultiplier = isInline ? undefined : MAX_BAR_FONT_SCALE;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: background, paddingHorizontal: gutter },
        isInline && styles.inline,
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.text, { color: foreground }]}
      >
        {title !== undefined && <Text style={styles.title}>{title}</Text>}
        {title !== undefined && message !== undefined && ' '}
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[styles.actionLabel, { color: foreground }]}
          >
            {action.label}
          </AppText>
          {action.icon && <Icon name={action.icon} size={20} color={foreground} />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  inline: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  text: { flex: 1, marginVertical: 10, fontWeight: '500' },
  title: { fontWeight: '700' },
  action: {
    maxWidth: '40%',
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  actionLabel: { flexShrink: 1, textAlign: 'right' },
});
