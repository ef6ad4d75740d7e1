import {
  type Annotation,
  ANNOTATION_COLORS,
  type AnnotationColor,
  getAnnotationSizes,
  type PhotoValue,
} from '@triplicate/form-engine';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { DrawingSurface } from '../drawing/DrawingSurface';
import { FittedBox } from '../drawing/FittedBox';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { MovableLabel } from './MovableLabel';

interface AnnotationCanvasProps {
  source: AttachmentSource;
  photo: PhotoValue;
  color: AnnotationColor;
  onAdd: (annotation: Annotation) => void;
  onReplace: (index: number, annotation: Annotation) => void;
  onEditLabel: (index: number) => void;
}

/** The photo with a pen surface over it, and movable labels over that. */
export function AnnotationCanvas({
  source,
  photo,
  color,
  onAdd,
  onReplace,
  onEditLabel,
}: AnnotationCanvasProps): React.JSX.Element {
  const strokes = photo.annotations.filter(annotation => annotation.kind === 'stroke');
  return (
    <FittedBox contentSize={photo} testID="annotation-area">
      {scale => (
        <>
          <AnnotatedPhoto
            source={source}
            photo={{ ...photo, annotations: strokes }}
            scale={scale}
          />
          <DrawingSurface
            label="Photo to draw on"
            testID="annotation-pen"
            contentSize={photo}
            scale={scale}
            color={ANNOTATION_COLORS[color]}
            strokeWidth={getAnnotationSizes(photo).strokeWidth}
            onStrokeEnd={points => onAdd({ kind: 'stroke', color, points })}
          />
          {photo.annotations.map(
            (annotation, index) =>
              annotation.kind === 'label' && (
                <MovableLabel
                  key={index}
                  label={annotation}
                  photoSize={photo}
                  scale={scale}
                  onMove={position => onReplace(index, { ...annotation, ...position })}
                  onEdit={() => onEditLabel(index)}
                />
              ),
          )}
        </>
      )}
    </FittedBox>
  );
}
