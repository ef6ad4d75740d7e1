import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { ButtonStretchContext } from './Button';
import { IconButton } from './IconButton';
import { LayerParentContext, ModalLayer } from './ModalLayer';

export interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, with the primary one last. */
  actions?: React.ReactNode;
  /** True by default; a dialog can also be mounted only while it is open. */
  isVisible?: boolean;
  /** False when the content scrolls by itself, as a FlatList does. */
  isScrollable?: boolean;
  maxWidth?: number;
  /** Called on iOS once the dialog has left the screen. */
  onDismiss?: () => void;
  /** A layer that covers this dialog and can present a system picker, such as the camera. */
  overlay?: React.ReactNode;
}

/**
 * A centred dialog on a tablet and a bottom sheet on a phone. A tap outside closes it only when it
 * has no `actions`, so that a stray tap cannot discard typed text.
 */
export function Dialog({
  title,
  message,
  onClose,
  actions,
  isVisible = true,
  isScrollable = true,
  maxWidth = 480,
  onDismiss,
  overlay,
  children,
}: React.PropsWithChildren<DialogProps>): React.JSX.Element {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const content = (
    <LayerParentContext value="clipped">
      {message !== undefined && <AppText color="label">{message}</AppText>}
      {children}
    </LayerParentContext>
  );
  return (
    <ModalLayer {...{ title, isVisible, onClose, onDismiss }}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            isPhone ? styles.bottomAligned : styles.centered,
            { paddingTop: insets.top + spacing.lg },
          ]}
        >
          {!actions && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View
            style={[
              styles.panel,
              isPhone
                ? [styles.sheet, { paddingBottom: insets.bottom }]
                : { maxWidth, maxHeight: MAX_PANEL_HEIGHT },
            ]}
          >
            <View style={styles.header}>
              <AppText variant="heading" color="primary" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            {isScrollable ? (
              <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
                {content}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fixedBody]}>{content}</View>
            )}
            {Boolean(actions) && (
              <View style={styles.actions}>
                <LayerParentContext value="clipped">
                  <ButtonStretchContext value={isPhone}>{actions}</ButtonStretchContext>
                </LayerParentContext>
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </ModalLayer>
  );
}

const PADDING = 20;
const MAX_PANEL_HEIGHT = 720;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  bottomAligned: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: PADDING,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.lg, padding: PADDING, paddingTop: spacing.xs },
  fixedBody: { flexShrink: 1, gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: PADDING,
    paddingTop: spacing.xs,
  },
});
