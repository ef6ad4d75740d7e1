import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber, type Point, type Size } from '../drawing/geometry';
import { RevealContext } from '../form/FormViewContext';
import { getRevealDistance } from '../form/useListScrolling';
import { getZoomedOffset, MAX_ZOOM, MIN_ZOOM } from './pageGeometry';

export interface ZoomFrameHandle {
  /** Zooms about the top-left corner of the viewport. */
  zoomTo: (zoom: number) => void;
}

interface ZoomFrameProps {
  zoom: number;
  /** The list scrolls vertically by itself, so it must keep `focalY` still for `zoomRatio`. */
  onZoomChange: (zoom: number, zoomRatio: number, focalY: number) => void;
  ref: React.Ref<ZoomFrameHandle>;
}

/**
 * Makes a vertical list `zoom` times as wide and scrolls it sideways. A pinch is previewed with a
 * transform and then laid out again, so that text stays sharp and boxes take taps where they are.
 */
export function ZoomFrame({
  zoom,
  onZoomChange,
  ref,
  children,
}: React.PropsWithChildren<ZoomFrameProps>): React.JSX.Element {
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const offsetX = useRef(0);
  const pendingOffsetX = useRef<number | null>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const preview = useSharedValue({ ratio: 1, x: 0, y: 0 });

  function applyZoom(requestedZoom: number, focalPoint: Point): void {
    const newZoom = clampNumber(requestedZoom, MIN_ZOOM, MAX_ZOOM);
    preview.set({ ratio: 1, x: 0, y: 0 });
    if (newZoom !== zoom) {
      pendingOffsetX.current = getZoomedOffset(offsetX.current, focalPoint.x, newZoom / zoom);
      onZoomChange(newZoom, newZoom / zoom, focalPoint.y);
    }
  }

  function applyPendingOffset(): void {
    if (pendingOffsetX.current !== null) {
      scrollRef.current?.scrollTo({ x: pendingOffsetX.current, animated: false });
      pendingOffsetX.current = null;
    }
  }

  useImperativeHandle(ref, () => ({ zoomTo: newZoom => applyZoom(newZoom, { x: 0, y: 0 }) }));

  const pinch = usePinchGesture({
    testID: 'page-pinch',
    onActivate: event => {
      preview.set({ ratio: 1, x: event.focalX, y: event.focalY });
    },
    onUpdate: event => {
      const ratio = clampNumber(zoom * event.scale, MIN_ZOOM, MAX_ZOOM) / zoom;
      preview.set({ ...preview.get(), ratio });
    },
    onDeactivate: () => {
      const { ratio, x, y } = preview.get();
      scheduleOnRN(applyZoom, zoom * ratio, { x, y });
    },
  });

  const previewStyle = useAnimatedStyle(() => {
    const { ratio, x, y } = preview.get();
    return {
      transform: [
        { translateX: (x - size.width / 2) * (1 - ratio) },
        { translateY: (y - size.height / 2) * (1 - ratio) },
        { scale: ratio },
      ],
    };
  });

  const revealSideways = useCallback((view: View | null) => {
    view?.measureInWindow((left, _top, width) =>
      frameRef.current?.measureInWindow((frameLeft, _frameTop, frameWidth) => {
        const distance = getRevealDistance(
          { start: left, length: width },
          { start: frameLeft, length: frameWidth },
        );
        scrollRef.current?.scrollTo({ x: Math.max(offsetX.current + distance, 0) });
      }),
    );
  }, []);

  return (
    <GestureDetector gesture={pinch} userSelect="auto">
      <View
        ref={frameRef}
        collapsable={false}
        style={styles.frame}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, previewStyle]}>
          <ScrollView
            ref={scrollRef}
            horizontal
            bounces={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={event => (offsetX.current = event.nativeEvent.contentOffset.x)}
            onContentSizeChange={applyPendingOffset}
            contentContainerStyle={{ width: size.width * zoom }}
          >
            <RevealContext value={revealSideways}>{children}</RevealContext>
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
