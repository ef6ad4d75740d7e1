import type { PageRect } from '@triplicate/form-engine';
import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import type { Offset } from '../../utils/pageRects';

interface RectGestureOptions {
  /** Screen points per page point. */
  scale: number;
  /** Both arguments are in page points; `start` is relative to the touched view. */
  getRect: (offset: Offset, start: Offset) => PageRect;
  /** Receives the rectangle while the pointer moves, and null at the end. */
  onPreview: (rect: PageRect | null) => void;
  onCommit: (rect: PageRect) => void;
}

/** A drag that draws, moves or resizes a box on a page. */
export function useRectGesture({
  scale,
  getRect,
  onPreview,
  onCommit,
}: RectGestureOptions): ReturnType<typeof usePanGesture> {
  // Window coordinates, because the touched view moves with the pointer.
  const origin = useRef({ absoluteX: 0, absoluteY: 0, x: 0, y: 0 });

  function getRectAt(pointer: { absoluteX: number; absoluteY: number }): PageRect {
    const { absoluteX, absoluteY, x, y } = origin.current;
    return getRect(
      { x: (pointer.absoluteX - absoluteX) / scale, y: (pointer.absoluteY - absoluteY) / scale },
      { x: x / scale, y: y / scale },
    );
  }

  return usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    maxPointers: 1,
    onBegin: event => {
      origin.current = event;
    },
    onUpdate: event => onPreview(getRectAt(event)),
    onDeactivate: event => {
      if (!event.canceled) {
        onCommit(getRectAt(event));
      }
    },
    onFinalize: () => onPreview(null),
  });
}
