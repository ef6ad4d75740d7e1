import { getSignatureStrokeWidth, SIGNATURE_INK_COLOR } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../base';
import { DrawingSurface } from '../drawing/DrawingSurface';
import { FittedBox } from '../drawing/FittedBox';
import { StrokeCanvas, StrokePath } from '../drawing/StrokeCanvas';

/** The pad keeps this shape in every orientation, so a rotation neither clips nor stretches ink. */
export const PAD_SIZE = { width: 1000, height: 500 };

const STROKE_WIDTH = getSignatureStrokeWidth(PAD_SIZE);

interface SignaturePadProps {
  strokes: number[][];
  onStrokeEnd: (points: number[]) => void;
}

export function SignaturePad({ strokes, onStrokeEnd }: SignaturePadProps): React.JSX.Element {
  return (
    <FittedBox contentSize={PAD_SIZE} testID="signature-pad-area">
      {scale => (
        <>
          <View style={styles.paper}>
            <View style={styles.baseline}>
              <AppText variant="caption" color="muted" selectable={false}>
                Sign above the line
              </AppText>
            </View>
          </View>
          <StrokeCanvas contentSize={PAD_SIZE}>
            {strokes.map((points, index) => (
              <StrokePath
                key={index}
                points={points}
                color={SIGNATURE_INK_COLOR}
                width={STROKE_WIDTH}
              />
            ))}
          </StrokeCanvas>
          <DrawingSurface
            label="Signature pad"
            testID="signature-pad"
            contentSize={PAD_SIZE}
            scale={scale}
            color={SIGNATURE_INK_COLOR}
            strokeWidth={STROKE_WIDTH}
            onStrokeEnd={onStrokeEnd}
          />
        </>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  baseline: {
    minHeight: '22%',
    marginHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.muted,
  },
});
