import type { PhotoValue } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { getFitScale, scaleSize } from '../drawing/geometry';
import { AnnotatedPhoto } from './AnnotatedPhoto';

export const THUMBNAIL_SIZE = { width: 96, height: 72 };

interface PhotoThumbnailProps {
  source: AttachmentSource;
  photo: PhotoValue;
}

/** Shows the whole photo, so that no annotation is cropped away. */
export function PhotoThumbnail({ source, photo }: PhotoThumbnailProps): React.JSX.Element {
  const scale = getFitScale(photo, THUMBNAIL_SIZE);
  return (
    <View style={styles.tile}>
      <View style={scaleSize(photo, scale)}>
        <AnnotatedPhoto source={source} photo={photo} scale={scale} isThumbnail />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
});
