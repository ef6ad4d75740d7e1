import { buildStrokePath } from '@triplicate/form-engine';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size } from './geometry';

interface StrokeCanvasProps {
  contentSize: Size;
  /** An SVG `preserveAspectRatio` value; centred and uncropped by default. */
  alignment?: string;
  children: React.ReactNode;
}

/** A vector layer over its parent, in content units. It takes no touches. */
export function StrokeCanvas({
  contentSize,
  alignment,
  children,
}: StrokeCanvasProps): React.JSX.Element {
  return (
    <View style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${contentSize.width} ${contentSize.height}`}
        preserveAspectRatio={alignment}
      >
        {children}
      </Svg>
    </View>
  );
}

interface StrokePathProps {
  points: number[];
  color: string;
  width: number;
}

export const StrokePath = memo(function StrokePathBase({
  points,
  color,
  width,
}: StrokePathProps): React.JSX.Element {
  return (
    <Path
      d={buildStrokePath(points)}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
