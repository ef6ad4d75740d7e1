import type { PageRect } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { moveRect, resizeRect, type Offset, type PageSize } from '../../utils/pageRects';
import { FieldFrame, IconButton, type IconName } from '../base';

/** In points. */
const STEP = 2;

interface Control {
  label: string;
  icon: IconName;
  offset: Offset;
}

const MOVE_CONTROLS: Control[] = [
  { label: 'Move left', icon: 'arrow-back', offset: { x: -STEP, y: 0 } },
  { label: 'Move right', icon: 'arrow-forward', offset: { x: STEP, y: 0 } },
  { label: 'Move up', icon: 'arrow-upward', offset: { x: 0, y: -STEP } },
  { label: 'Move down', icon: 'arrow-downward', offset: { x: 0, y: STEP } },
];

const RESIZE_CONTROLS: Control[] = [
  { label: 'Narrower', icon: 'first-page', offset: { x: -STEP, y: 0 } },
  { label: 'Wider', icon: 'last-page', offset: { x: STEP, y: 0 } },
  { label: 'Shorter', icon: 'unfold-less', offset: { x: 0, y: -STEP } },
  { label: 'Taller', icon: 'unfold-more', offset: { x: 0, y: STEP } },
];

interface PageRectControlsProps {
  rect: PageRect;
  page: PageSize;
  onChange: (rect: PageRect) => void;
}

/** Buttons that move and resize a field on its page, as an alternative to dragging. */
export function PageRectControls({
  rect,
  page,
  onChange,
}: PageRectControlsProps): React.JSX.Element {
  function renderControls(
    title: string,
    controls: Control[],
    apply: typeof moveRect,
  ): React.JSX.Element {
    return (
      <FieldFrame label={title}>
        <View style={styles.row}>
          {controls.map(({ offset, ...buttonProps }) => (
            <IconButton
              key={buttonProps.label}
              {...buttonProps}
              background="tint"
              onPress={() => onChange(apply(rect, offset, page))}
            />
          ))}
        </View>
      </FieldFrame>
    );
  }

  return (
    <>
      {renderControls('Position on the page', MOVE_CONTROLS, moveRect)}
      {renderControls('Size', RESIZE_CONTROLS, resizeRect)}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
