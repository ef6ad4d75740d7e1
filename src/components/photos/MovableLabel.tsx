import { useState } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type Point, toContentPoint } from '../drawing/geometry';
import { AnnotationLabel, type AnnotationLabelProps } from './AnnotationLabel';

const DRAG_THRESHOLD = 4;
const TOUCH_MARGIN = 10;

interface MovableLabelProps extends Pick<AnnotationLabelProps, 'label' | 'photoSize' | 'scale'> {
  onMove: (position: Point) => void;
  onEdit: () => void;
}

/** A label that a drag moves and a tap edits. */
export function MovableLabel({
  label,
  photoSize,
  scale,
  onMove,
  onEdit,
}: MovableLabelProps): React.JSX.Element {
  const [dragPosition, setDragPosition] = useState<Point | null>(null);

  const getPosition = (event: { translationX: number; translationY: number }): Point =>
    toContentPoint(
      { x: label.x * scale + event.translationX, y: label.y * scale + event.translationY },
      scale,
      photoSize,
    );

  const drag = usePanGesture({
    testID: 'annotation-label-drag',
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    hitSlop: TOUCH_MARGIN,
    onUpdate: event => setDragPosition(getPosition(event)),
    onDeactivate: event => {
      onMove(getPosition(event));
      setDragPosition(null);
    },
  });
  const tap = useTapGesture({ disableReanimated: true, hitSlop: TOUCH_MARGIN, onActivate: onEdit });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <AnnotationLabel
        label={{ ...label, ...dragPosition }}
        photoSize={photoSize}
        scale={scale}
        accessible
        role="button"
        aria-label={`Label: ${label.text}`}
        hitSlop={TOUCH_MARGIN}
        onAccessibilityTap={onEdit}
      />
    </GestureDetector>
  );
}
