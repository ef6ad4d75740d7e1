import { type Annotation, ANNOTATION_COLORS, getAnnotationSizes } from '@triplicate/form-engine';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../base';
import { clampNumber, scaleSize, type Size } from '../drawing/geometry';

export type LabelAnnotation = Extract<Annotation, { kind: 'label' }>;

const MAX_WIDTH_FRACTION = 0.9;

export interface AnnotationLabelProps extends ViewProps {
  label: LabelAnnotation;
  photoSize: Size;
  scale: number;
  ref?: React.Ref<View>;
}

/** A text label centred on its point, and shifted as needed to stay inside the photo. */
export function AnnotationLabel({
  label,
  photoSize,
  scale,
  ...viewProps
}: AnnotationLabelProps): React.JSX.Element {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const bounds = scaleSize(photoSize, scale);
  const fontSize = getAnnotationSizes(photoSize).fontSize * scale;
  const left = clampNumber(label.x * scale - size.width / 2, 0, bounds.width - size.width);
  const top = clampNumber(label.y * scale - size.height / 2, 0, bounds.height - size.height);
  return (
    <View
      {...viewProps}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        styles.label,
        {
          maxWidth: bounds.width * MAX_WIDTH_FRACTION,
          paddingHorizontal: fontSize / 2,
          paddingVertical: fontSize / 4,
          borderRadius: fontSize / 3,
          backgroundColor: ANNOTATION_COLORS[label.color],
          // A transform, unlike `left`, does not change the width at which the text wraps.
          transform: [{ translateX: left }, { translateY: top }],
        },
      ]}
    >
      <AppText
        variant="cardTitle"
        color={label.color === 'yellow' ? 'text' : 'onPrimary'}
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize }}
      >
        {label.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0 },
});
