import { getSignatureStrokeWidth, SIGNATURE_INK_COLOR } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { useSignatureDrawing } from '../../hooks/editor/useAttachment';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { AppText } from '../base';
import { StrokeCanvas, StrokePath } from '../drawing/StrokeCanvas';

/** Keeps the ink legible when a tall drawing is scaled down to a form's box. */
const MIN_STROKE_WIDTH_PER_HEIGHT = 1 / 40;

interface SignatureImageProps {
  source: AttachmentSource;
  signatureId: string;
  label: string;
}

/** Fills its parent with the signature, left-aligned and undistorted. */
export function SignatureImage({
  source,
  signatureId,
  label,
}: SignatureImageProps): React.ReactNode {
  const { data: drawing, isError } = useSignatureDrawing(source, signatureId);
  if (!drawing) {
    return isError && <AppText color="muted">Signed. Connect to see the signature.</AppText>;
  }
  const strokeWidth = Math.max(
    getSignatureStrokeWidth(drawing),
    drawing.height * MIN_STROKE_WIDTH_PER_HEIGHT,
  );
  return (
    <View accessible role="img" aria-label={`${label}, signed`} style={StyleSheet.absoluteFill}>
      <StrokeCanvas contentSize={drawing} alignment="xMinYMid meet">
        {drawing.strokes.map((points, index) => (
          <StrokePath key={index} points={points} color={SIGNATURE_INK_COLOR} width={strokeWidth} />
        ))}
      </StrokeCanvas>
    </View>
  );
}
