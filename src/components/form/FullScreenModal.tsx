import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../config/theme';
import { AppText, IconButton, ModalLayer } from '../base';

interface FullScreenModalProps {
  title: string;
  /** Called by the close button and the Android back button. */
  onClose: () => void;
  actions?: React.ReactNode;
  isDark?: boolean;
}

/** Covers the form for drawing or viewing. Mount it only while it is open. */
export function FullScreenModal({
  title,
  onClose,
  actions,
  isDark = false,
  children,
}: React.PropsWithChildren<FullScreenModalProps>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ModalLayer title={title} onClose={onClose}>
      {isDark && <StatusBar barStyle="light-content" />}
      {/* An Android modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={isDark ? styles.darkRoot : styles.lightRoot}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, safeAreaStyle]}>
            <View style={styles.header}>
              <IconButton
                icon="close"
                label="Close"
                color={isDark ? 'onPrimary' : 'primary'}
                background={isDark ? 'darkSurface' : 'tint'}
                onPress={onClose}
              />
              <AppText
                variant="heading"
                color={isDark ? 'onPrimary' : 'primary'}
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.fill}
              >
                {title}
              </AppText>
              {actions}
            </View>
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  lightRoot: { flex: 1, backgroundColor: colors.surface },
  darkRoot: { flex: 1, backgroundColor: colors.darkBackground },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
