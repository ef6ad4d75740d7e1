import { LIMITS, type PhotoValue } from '@triplicate/form-engine';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { type PhotoFailure, usePhotoPicker } from '../../hooks/editor/usePhotoPicker';
import { AppText, Button, Icon, type IconName, Touchable } from '../base';
import { useFormViewContext } from '../form/FormViewContext';
import { PhotoThumbnail, THUMBNAIL_SIZE } from '../photos/PhotoThumbnail';
import { InputFrame } from './InputFrame';
import { ReadOnlyInput } from './ReadOnlyInput';
import type { FormInput } from './useFormInput';

const FORM_LIMIT_MB = LIMITS.attachmentBytesPerForm / (1024 * 1024);

const FAILURE_TEXTS: Record<PhotoFailure, string> = {
  tooManyPhotos: `This field holds up to ${LIMITS.photosPerField} photos.`,
  formTooLarge: `A form holds up to ${FORM_LIMIT_MB} MB of photos. Remove one to add another.`,
  storageFailed: 'The photo was not saved. This device may be full.',
  galleryDenied: 'Triplicate may not open your photos. Allow it in the system settings.',
  unavailable: 'This device has no camera. Choose a photo from the gallery.',
  failed: 'The photo could not be read. Try another one.',
};

function getPhotos(input: FormInput): PhotoValue[] {
  return input.text ? (input.value as PhotoValue[]) : [];
}

export function PhotoInput({ input }: { input: FormInput }): React.JSX.Element {
  const { session } = useFormViewContext();
  const { fieldId } = input.address;
  const photos = getPhotos(input);
  const isEditable = input.access === 'editable';

  const openPhoto = (photoId: string, isAnnotating: boolean): void =>
    input.openDialog({ kind: 'photo', fieldId, photoId, isAnnotating });
  const picker = usePhotoPicker({
    session,
    fieldId,
    photoCount: photos.length,
    onPhotoAdded: photoId => openPhoto(photoId, true),
  });

  if (!isEditable && photos.length === 0) {
    return <ReadOnlyInput input={input} />;
  }

  const canAdd = isEditable && photos.length < LIMITS.photosPerField && !picker.isBusy;
  const countText =
    isEditable && photos.length > 0 ? ` · ${photos.length} of ${LIMITS.photosPerField}` : '';
  return (
    <InputFrame input={input} label={input.definition.label + countText}>
      <View role="group" aria-label={input.label} style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => openPhoto(photo.id, false)}
          >
            <PhotoThumbnail source={session} photo={photo} />
          </Touchable>
        ))}
        {picker.isBusy && (
          <View style={styles.addTile}>
            <ActivityIndicator color={colors.primary} aria-label="Saving the photo" />
          </View>
        )}
        {canAdd && !picker.isCameraDenied && (
          <AddTile icon="add-a-photo" label="Take photo" onPress={picker.takePhoto} />
        )}
        {canAdd && <AddTile icon="photo-library" label="Gallery" onPress={picker.choosePhotos} />}
      </View>
      {canAdd && picker.isCameraDenied && (
        <AppText variant="caption" color="muted" style={styles.message}>
          The camera is turned off for Triplicate. Allow it in the system settings.
        </AppText>
      )}
      {isEditable && picker.failure && (
        <AppText variant="label" color="danger" role="alert" style={styles.message}>
          {FAILURE_TEXTS[picker.failure]}
        </AppText>
      )}
      {canAdd &&
        (picker.isCameraDenied || picker.failure === 'galleryDenied') &&
        picker.openSystemSettings && (
          <Button
            label="Open settings"
            variant="link"
            onPress={picker.openSystemSettings}
            style={styles.settingsButton}
          />
        )}
    </InputFrame>
  );
}

interface AddTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function AddTile({ icon, label, onPress }: AddTileProps): React.JSX.Element {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.addTile}>
      <Icon name={icon} size={24} />
      <AppText variant="label" color="primary" style={styles.addLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginVertical: spacing.xs },
  addTile: {
    minWidth: THUMBNAIL_SIZE.width,
    minHeight: THUMBNAIL_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.input,
  },
  addLabel: { fontWeight: '700' },
  message: { marginTop: spacing.xs },
  settingsButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
