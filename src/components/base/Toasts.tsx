import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, shadows, spacing, tones } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastTone = 'success' | 'info' | 'warning' | 'danger';

const ICONS: Record<ToastTone, IconName> = {
  success: 'check-circle',
  info: 'info',
  warning: 'warning-amber',
  danger: 'error',
};

// Above a footer or floating button, so that a toast covers no primary action.
const BOTTOM_OFFSET = 88;

export function showToast(tone: ToastTone, title: string, message?: string): void {
  Toast.show({ type: 'notice', text1: title, text2: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility([title, message].join(' '));
}

function renderToast({
  text1,
  text2,
  isVisible,
  props: { tone },
}: ToastConfigParams<{ tone: ToastTone }>): React.ReactNode {
  return (
    isVisible && (
      <View role="status" style={styles.toast}>
        <Icon name={ICONS[tone]} color={tones[tone].background} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onPrimary">
            {text1}
          </AppText>
          {Boolean(text2) && <AppText color="onDrawerMuted">{text2}</AppText>}
        </View>
      </View>
    )
  );
}

const toastConfig: ToastConfig = { notice: renderToast };

export function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.darkBackground,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
