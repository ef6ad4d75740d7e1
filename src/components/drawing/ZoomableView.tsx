import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from './geometry';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Magnifies its content by pinch or double tap, and pans it while it is magnified. */
export function ZoomableView({ children }: { children: React.ReactNode }): React.JSX.Element {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    'worklet';
    const maxX = (size.get().width * (zoom.get() - 1)) / 2;
    const maxY = (size.get().height * (zoom.get() - 1)) / 2;
    return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
  };

  const pinch = usePinchGesture({
    onUpdate: event => {
      zoom.set(clampNumber(zoom.get() * event.scaleChange, 1, MAX_ZOOM));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      offset.set(clampOffset(offset.get().x + event.changeX, offset.get().y + event.changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={event => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
