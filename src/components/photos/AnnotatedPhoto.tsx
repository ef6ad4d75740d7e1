import { ANNOTATION_COLORS, getAnnotationSizes, type PhotoValue } from '@triplicate/form-engine';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { StrokeCanvas, StrokePath } from '../drawing/StrokeCanvas';
import { AnnotationLabel } from './AnnotationLabel';
import { PhotoImage } from './PhotoImage';

interface AnnotatedPhotoProps {
  source: AttachmentSource;
  photo: PhotoValue;
  /** Screen points per pixel of the photo; the parent has the resulting size. */
  scale: number;
  isThumbnail?: boolean;
}

export function AnnotatedPhoto({
  source,
  photo,
  scale,
  isThumbnail,
}: AnnotatedPhotoProps): React.JSX.Element {
  const { strokeWidth } = getAnnotationSizes(photo);
  return (
    <>
      <PhotoImage source={source} photoId={photo.id} isThumbnail={isThumbnail} />
      <StrokeCanvas contentSize={photo}>
        {photo.annotations.map(
          (annotation, index) =>
            annotation.kind === 'stroke' && (
              <StrokePath
                key={index}
                points={annotation.points}
                color={ANNOTATION_COLORS[annotation.color]}
                width={Math.max(strokeWidth, 1.5 / scale)}
              />
            ),
        )}
      </StrokeCanvas>
      {photo.annotations.map(
        (annotation, index) =>
          annotation.kind === 'label' && (
            <AnnotationLabel
              key={index}
              label={annotation}
              photoSize={photo}
              scale={scale}
              aria-hidden={isThumbnail}
            />
          ),
      )}
    </>
  );
}
