import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  title: string;
  /** Called by the Android back button, the Escape key and VoiceOver's escape gesture. */
  onClose: () => void;
  isVisible?: boolean;
  /** Called on iOS once the layer has left the screen. */
  onDismiss?: () => void;
}

/**
 * What encloses a component: no layer, a view that fills an open layer, or content of an open layer
 * that is clipped or scrolls.
 */
export const LayerParentContext = createContext<'none' | 'filled' | 'clipped'>('none');

/** React Native exports it, and its Modal resets it, but its type declarations omit it. */
const { Context: ScrollViewContext } = ScrollView as unknown as { Context: React.Context<null> };

function NestedIosLayer({
  onClose,
  onDismiss,
  children,
}: React.PropsWithChildren<Pick<ModalLayerProps, 'onClose' | 'onDismiss'>>): React.JSX.Element {
  const layerParent = useContext(LayerParentContext);
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => () => reportDismissal(), []);

  const layer = (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      // Keeps a touch from reaching a pressable ancestor in the component tree.
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    >
      <LayerParentContext value="filled">{children}</LayerParentContext>
    </View>
  );
  // A layer with `onDismiss` is a menu, which is mounted beside its button at any depth.
  return layerParent === 'filled' && !onDismiss ? (
    layer
  ) : (
    <FullWindowOverlay>
      <ScrollViewContext value={null}>{layer}</ScrollViewContext>
    </FullWindowOverlay>
  );
}

/**
 * A transparent layer over the whole window.
 *
 * On iOS a nested layer is never a Modal: a Modal that unmounts while it presents another one stays
 * on screen, empty, and blocks every touch.
 */
export function ModalLayer({
  title,
  onClose,
  isVisible = true,
  onDismiss,
  children,
}: React.PropsWithChildren<ModalLayerProps>): React.ReactNode {
  const layerParent = useContext(LayerParentContext);

  if (Platform.OS === 'ios' && layerParent !== 'none') {
    return isVisible && <NestedIosLayer {...{ onClose, onDismiss }}>{children}</NestedIosLayer>;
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
      <LayerParentContext value="filled">{children}</LayerParentContext>
    </Modal>
  );
}
