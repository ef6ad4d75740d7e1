import type { PageRect } from '@triplicate/form-engine';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { moveRect, resizeRect, type PageSize } from '../../utils/pageRects';
import { AppText } from '../base';
import { getRectStyle, styles } from './PageDesigner.styles';
import { useRectGesture } from './useRectGesture';

/** The handle's touch area lies mostly outside the box, so that a small box can still be moved. */
const HANDLE_INSET = 6;

interface SelectedPageBoxProps {
  label: string;
  rect: PageRect;
  page: PageSize;
  scale: number;
  onChange: (rect: PageRect) => void;
  ref?: React.Ref<View>;
}

/** The selected field's box: dragging it moves the field, and dragging its corner resizes it. */
export function SelectedPageBox({
  label,
  rect,
  page,
  scale,
  onChange,
  ref,
}: SelectedPageBoxProps): React.JSX.Element {
  const [previewRect, setPreviewRect] = useState<PageRect | null>(null);
  const options = { scale, onPreview: setPreviewRect, onCommit: onChange };
  const moveGesture = useRectGesture({
    ...options,
    getRect: offset => moveRect(rect, offset, page),
  });
  const resizeGesture = useRectGesture({
    ...options,
    getRect: offset => resizeRect(rect, offset, page),
  });
  const shownRect = previewRect ?? rect;
  const handlePosition = {
    left: (shownRect.x + shownRect.width) * scale - HANDLE_INSET,
    top: (shownRect.y + shownRect.height) * scale - HANDLE_INSET,
  };

  return (
    <>
      <View ref={ref} collapsable={false} style={[styles.anchor, getRectStyle(rect, scale)]} />
      <GestureDetector gesture={moveGesture}>
        <View
          accessible
          role="img"
          aria-label={`${label}, selected`}
          style={[styles.box, styles.selectedBox, getRectStyle(shownRect, scale)]}
        >
          <AppText color="focus" allowFontScaling={false} selectable={false} style={styles.label}>
            {label}
          </AppText>
        </View>
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <View testID="page-box-resize-handle" style={[styles.handle, handlePosition]}>
          <View style={styles.knob} />
        </View>
      </GestureDetector>
    </>
  );
}
