import { getFieldValue, type PhotoValue } from '@triplicate/form-engine';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText, Button, ConfirmDialog, IconButton } from '../base';
import { FittedBox } from '../drawing/FittedBox';
import { ZoomableView } from '../drawing/ZoomableView';
import { useFormViewContext, useSessionSelector } from '../form/FormViewContext';
import { FullScreenModal } from '../form/FullScreenModal';
import { getInputAccess, requireField } from '../form/inputs';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { PhotoAnnotator } from './PhotoAnnotator';

interface PhotoDialogProps {
  fieldId: string;
  initialPhotoId: string;
  /** Skips the viewer, for a photo that has just been added. */
  startsAnnotating: boolean;
  onClose: () => void;
}

/** The full-screen viewer of a field's photos, from which they are annotated and removed. */
export function PhotoDialog({
  fieldId,
  initialPhotoId,
  startsAnnotating,
  onClose,
}: PhotoDialogProps): React.ReactNode {
  const { session } = useFormViewContext();
  const photos = useSessionSelector(
    state => getFieldValue(state.formState, fieldId) as PhotoValue[] | null,
  );
  const isEditable = useSessionSelector(state => getInputAccess(state, fieldId) === 'editable');
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [step, setStep] = useState<'viewing' | 'annotating' | 'removing'>('viewing');
  const index = photos?.findIndex(({ id }) => id === photoId) ?? -1;

  useEffect(() => {
    if (index === -1) {
      onClose();
    }
  }, [index, onClose]);

  if (!photos || index === -1) {
    return null;
  }

  const photo = photos[index];
  const annotator = (
    <PhotoAnnotator
      source={session}
      photo={photo}
      onSave={annotations => {
        session.setAnnotations(fieldId, photoId, annotations);
        onClose();
      }}
      onClose={startsAnnotating ? onClose : () => setStep('viewing')}
    />
  );
  if (startsAnnotating) {
    return annotator;
  }

  return (
    <FullScreenModal
      title={requireField(session, fieldId).label}
      isDark
      onClose={onClose}
      actions={
        isEditable && (
          <>
            <IconButton
              icon="delete-outline"
              label="Remove photo"
              color="onPrimary"
              background="darkSurface"
              onPress={() => setStep('removing')}
            />
            <Button label="Annotate" variant="secondary" onPress={() => setStep('annotating')} />
          </>
        )
      }
    >
      <ZoomableView key={photoId}>
        <FittedBox contentSize={photo}>
          {scale => <AnnotatedPhoto source={session} photo={photo} scale={scale} />}
        </FittedBox>
      </ZoomableView>
      {photos.length > 1 && (
        <PhotoPager
          index={index}
          photoCount={photos.length}
          onChange={newIndex => setPhotoId(photos[newIndex].id)}
        />
      )}
      {step === 'annotating' && annotator}
      {step === 'removing' && (
        <ConfirmDialog
          title="Remove this photo?"
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => session.removePhoto(fieldId, photoId)}
          onClose={() => setStep('viewing')}
        />
      )}
    </FullScreenModal>
  );
}

interface PhotoPagerProps {
  index: number;
  photoCount: number;
  onChange: (index: number) => void;
}

function PhotoPager({ index, photoCount, onChange }: PhotoPagerProps): React.JSX.Element {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        color="onPrimary"
        background="darkSurface"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="bodyStrong" color="onPrimary" aria-live="polite">
        {index + 1} of {photoCount}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        color="onPrimary"
        background="darkSurface"
        disabled={index === photoCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
