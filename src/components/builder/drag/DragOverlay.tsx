import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, shadows, spacing } from '../../../config/theme';
import { AppText, Icon } from '../../base';
import { useBuilderContext } from '../BuilderContext';
import { measureFrame } from './DragController';

/** Keeps the dragged item's label clear of the finger. */
const POINTER_OFFSET = { x: -24, y: -56 };

/** Draws the dragged item and the line where it will land. It covers its parent. */
export function DragOverlay(): React.JSX.Element {
  const { dragController } = useBuilderContext();
  const { item, pointer, indicator } = useStore(dragController.store);
  const viewRef = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  useEffect(() => {
    if (item && viewRef.current) {
      void measureFrame(viewRef.current).then(setOrigin);
    }
  }, [item]);
  useEffect(() => () => dragController.cancelDrag(), [dragController]);

  const getPosition = (x: number, y: number): { left: number; top: number } => ({
    left: x - origin.x,
    top: y - origin.y,
  });

  return (
    <View ref={viewRef} collapsable={false} aria-hidden style={styles.overlay}>
      {indicator && (
        <View
          style={[
            styles.indicator,
            getPosition(indicator.x, indicator.y),
            { width: indicator.width, height: indicator.height },
          ]}
        />
      )}
      {item && (
        <View
          style={[
            styles.ghost,
            getPosition(pointer.x + POINTER_OFFSET.x, pointer.y + POINTER_OFFSET.y),
          ]}
        >
          <Icon name={item.icon} size={20} color={colors.onPrimary} />
          <AppText variant="bodyStrong" color="onPrimary" numberOfLines={1} style={styles.label}>
            {item.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  indicator: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.focus },
  ghost: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  label: { maxWidth: 220 },
});
