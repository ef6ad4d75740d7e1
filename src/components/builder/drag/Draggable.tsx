import { useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Touchable } from '../../base';
import type { TouchableProps } from '../../base/Touchable';
import { useBuilderContext } from '../BuilderContext';
import type { DragItem } from './DragController';

const HORIZONTAL_THRESHOLD = 12;
/** Below the distance at which a native scroll view takes the touch. */
const VERTICAL_THRESHOLD = 5;

interface DraggableProps extends Omit<TouchableProps, 'onPress'> {
  item: DragItem;
  onPress: () => void;
  /** Whether a finger drags the item in any direction. Otherwise a vertical swipe scrolls. */
  isGrabbed?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A button that can also be dragged onto the sheet. */
export function Draggable({
  item,
  onPress,
  isGrabbed = false,
  containerStyle,
  ...touchableProps
}: DraggableProps): React.JSX.Element {
  const { dragController } = useBuilderContext();
  const [isHovered, setIsHovered] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const hasDragged = useRef(false);
  // A mouse does not scroll by dragging, so it needs no selection first.
  const isFree = isGrabbed || isHovered || isDragging;
  const verticalThreshold = isFree ? VERTICAL_THRESHOLD : Number.MAX_SAFE_INTEGER;

  const gesture = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD],
    activeOffsetY: [-verticalThreshold, verticalThreshold],
    onBegin: () => {
      hasDragged.current = false;
    },
    onActivate: ({ absoluteX, absoluteY }) => {
      hasDragged.current = true;
      setIsDragging(true);
      dragController.startDrag(item, { x: absoluteX, y: absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => dragController.moveDrag({ x: absoluteX, y: absoluteY }),
    onDeactivate: ({ canceled }) => {
      setIsDragging(false);
      if (canceled) {
        dragController.cancelDrag();
      } else {
        void dragController.finishDrag();
      }
    },
  });

  function pressUnlessDragged(): void {
    if (!hasDragged.current) {
      onPress();
    }
    hasDragged.current = false;
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isGrabbed ? 'none' : 'pan-y'}>
      <View collapsable={false} style={[containerStyle, isDragging && styles.dragging]}>
        <Touchable
          onHoverIn={() => setIsHovered(true)}
          onHoverOut={() => setIsHovered(false)}
          onPress={pressUnlessDragged}
          {...touchableProps}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragging: { opacity: 0.4 } });
