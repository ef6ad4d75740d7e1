import type { PageRect } from '@triplicate/form-engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createRect, type PageSize } from '../../utils/pageRects';
import { getRectStyle, styles } from './PageDesigner.styles';
import { useRectGesture } from './useRectGesture';

interface PageDrawingLayerProps {
  page: PageSize;
  scale: number;
  onDraw: (rect: PageRect) => void;
}

/** Covers the page while the user drags out a new box. */
export function PageDrawingLayer({
  page,
  scale,
  onDraw,
}: PageDrawingLayerProps): React.JSX.Element {
  const [previewRect, setPreviewRect] = useState<PageRect | null>(null);
  const gesture = useRectGesture({
    scale,
    getRect: (offset, start) =>
      createRect(start, { x: start.x + offset.x, y: start.y + offset.y }, page),
    onPreview: setPreviewRect,
    onCommit: onDraw,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Drawing area" style={StyleSheet.absoluteFill}>
        {previewRect && (
          <View style={[styles.box, styles.selectedBox, getRectStyle(previewRect, scale)]} />
        )}
      </View>
    </GestureDetector>
  );
}
