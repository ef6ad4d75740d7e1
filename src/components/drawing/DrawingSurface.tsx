import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { appendPoint, type Point, type Size, toContentPoint } from './geometry';
import { StrokeCanvas, StrokePath } from './StrokeCanvas';

interface DrawingSurfaceProps {
  label: string;
  contentSize: Size;
  scale: number;
  color: string;
  strokeWidth: number;
  /** Receives the finished stroke in content units, which do not change on rotation. */
  onStrokeEnd: (points: number[]) => void;
  testID: string;
}

/** Captures one stroke at a time. Only this component renders while the finger moves. */
export function DrawingSurface({
  label,
  contentSize,
  scale,
  color,
  strokeWidth,
  onStrokeEnd,
  testID,
}: DrawingSurfaceProps): React.JSX.Element {
  // Several gesture events can arrive between two renders, so the ref holds the current stroke.
  const pointsRef = useRef<number[]>([]);
  const [visiblePoints, setVisiblePoints] = useState<number[]>([]);

  const setPoints = (points: number[]): void => {
    pointsRef.current = points;
    setVisiblePoints(points);
  };
  const extendStroke = (viewPoint: Point): void => {
    setPoints(appendPoint(pointsRef.current, toContentPoint(viewPoint, scale, contentSize), scale));
  };
  const finishStroke = (): void => {
    if (pointsRef.current.length > 0) {
      onStrokeEnd(pointsRef.current);
    }
    setPoints([]);
  };

  const gesture = usePanGesture({
    testID,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onFinalize: finishStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <StrokeCanvas contentSize={contentSize}>
          {visiblePoints.length > 0 && (
            <StrokePath points={visiblePoints} color={color} width={strokeWidth} />
          )}
        </StrokeCanvas>
      </View>
    </GestureDetector>
  );
}
