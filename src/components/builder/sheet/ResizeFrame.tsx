import type { Field } from '@triplicate/form-engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../../config/theme';
import { resizeField } from '../../../utils/templateEdits/layoutEdits';
import { findField } from '../../../utils/templateEdits/selection';
import { useBuilderContext } from '../BuilderContext';

type Edge = 'left' | 'right';

interface ResizeHandleProps {
  edge: Edge;
  /** `distance` is positive away from the field. */
  onMove: (distance: number) => void;
  onRelease: (distance: number) => void;
}

function ResizeHandle({ edge, onMove, onRelease }: ResizeHandleProps): React.JSX.Element {
  const direction = edge === 'left' ? -1 : 1;
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onUpdate: ({ translationX }) => onMove(translationX * direction),
    onDeactivate: ({ translationX, canceled }) =>
      onRelease(canceled ? 0 : translationX * direction),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`resize-${edge}`} collapsable={false} style={[styles.handle, styles[edge]]}>
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

/** The selected field's outline, whose sides are dragged. The inspector has buttons for the same. */
export function ResizeFrame({ field }: { field: Field }): React.JSX.Element {
  const { store } = useBuilderContext();
  const [width, setWidth] = useState(0);
  const [overhang, setOverhang] = useState({ left: 0, right: 0 });
  const columnWidth = width / field.layout.w;

  function previewResize(edge: Edge, distance: number): void {
    const growth = Math.round(distance / columnWidth);
    const resized = resizeField(store.getState().draft.definition, field.id, edge, growth);
    const allowedGrowth = (findField(resized, field.id) ?? field).layout.w - field.layout.w;
    setOverhang({ left: 0, right: 0, [edge]: allowedGrowth * columnWidth });
  }

  function commitResize(edge: Edge, distance: number): void {
    const growth = Math.round(distance / columnWidth);
    setOverhang({ left: 0, right: 0 });
    store.getState().editDefinition(definition => resizeField(definition, field.id, edge, growth));
  }

  const edges: Edge[] = field.layout.x > 0 ? ['left', 'right'] : ['right'];
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.outline, { left: -overhang.left, right: -overhang.right }]} />
      {width > 0 &&
        edges.map(edge => (
          <ResizeHandle
            key={edge}
            edge={edge}
            onMove={distance => previewResize(edge, distance)}
            onRelease={distance => commitResize(edge, distance)}
          />
        ))}
    </View>
  );
}

const GRIP_OVERHANG = -3;

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.focus,
    pointerEvents: 'none',
  },
  handle: { position: 'absolute', top: 0, bottom: 0, width: spacing.xxl, justifyContent: 'center' },
  left: { left: GRIP_OVERHANG, alignItems: 'flex-start' },
  right: { right: GRIP_OVERHANG, alignItems: 'flex-end' },
  grip: { width: 10, height: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.focus },
});
