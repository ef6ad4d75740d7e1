import { DrawerActions, useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Button, ButtonStretchContext, type ButtonProps } from './Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
import { IconButton } from './IconButton';
import { OfflineStateTracker } from './OfflineStateTracker';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The space that scrolling content leaves at its end, for the home bar and a floating button. */
const BottomClearanceContext = createContext(0);

export function useBottomClearance(): number {
  return useContext(BottomClearanceContext);
}

interface ScreenProps extends Omit<ScreenHeaderProps, 'leading' | 'isCompact'> {
  /** Shows a back button. Without it, the screen is a drawer screen and shows the menu button. */
  onBack?: () => void;
  /** The last header button on a tablet, and a floating button on a phone. */
  primaryAction?: ButtonProps | false;
  /** Banners, fixed under the header. */
  banner?: React.ReactNode;
  /** Buttons in a bar that stays at the bottom, above the keyboard. */
  footer?: React.ReactNode;
  /** On a phone, the footer's buttons share its width. */
  isFooterStretched?: boolean;
}

/** The frame of every screen: header, safe areas and keyboard avoidance. It does not scroll. */
export function Screen({
  onBack,
  primaryAction,
  banner,
  footer,
  isFooterStretched = false,
  actions,
  children,
  ...headerProps
}: React.PropsWithChildren<ScreenProps>): React.JSX.Element {
  const navigation = useNavigation();
  const { isPhone, hasPermanentDrawer, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const floatingAction = isPhone && primaryAction;
  const headerAction = !isPhone && primaryAction;
  const bottomClearance =
    (footer ? 0 : insets.bottom) + (floatingAction ? FLOATING_BUTTON_CLEARANCE : gutter);

  const leading = onBack ? (
    <IconButton icon="arrow-back" label="Back" background="tint" onPress={onBack} />
  ) : (
    !hasPermanentDrawer && (
      <IconButton
        icon="menu"
        label="Open menu"
        background="tint"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    )
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader
        {...headerProps}
        leading={leading}
        isCompact={onBack !== undefined}
        actions={
          (actions || headerAction) && (
            <>
              {actions}
              {headerAction && <Button {...headerAction} />}
            </>
          )
        }
      />
      <OfflineStateTracker>
        {banner}
        <View role="main" style={styles.content}>
          <BottomClearanceContext value={bottomClearance}>{children}</BottomClearanceContext>
          {floatingAction && <FloatingButton {...floatingAction} />}
        </View>
      </OfflineStateTracker>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <ButtonStretchContext value={isPhone && isFooterStretched}>{footer}</ButtonStretchContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
