import { createContext, useContext } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface ModalLayerProps {
  title: string;
  /** Called by the Android back button, the Escape key and VoiceOver's escape gesture. */
  onClose: () => void;
  isVisible?: boolean;
  /** Called on iOS once the layer has left the screen. */
  onDismiss?: () => void;
}

/**
 * True where the parent view fills an open layer, so that a nested layer can cover that view.
 * Content that is clipped or scrolls sets it to false.
 */
export const CanCoverParentContext = createContext(false);

/**
 * A transparent layer over the whole window.
 *
 * On iOS a nested layer is a plain view where possible: a Modal that unmounts while it presents
 * another one stays on screen, empty, and blocks every touch.
 */
export function ModalLayer({
  title,
  onClose,
  isVisible = true,
  onDismiss,
  children,
}: React.PropsWithChildren<ModalLayerProps>): React.ReactNode {
  const canCoverParent = useContext(CanCoverParentContext);

  // Only a Modal reports its dismissal.
  if (Platform.OS === 'ios' && canCoverParent && !onDismiss) {
    return (
      isVisible && (
        <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      )
    );
  }
  return (
    <Modal
      visible={isVisible}
      // An opaque Modal detaches the app's views on iOS, so a rotation leaves their insets stale.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      aria-label={title}
    >
      <CanCoverParentContext value>{children}</CanCoverParentContext>
    </Modal>
  );
}
