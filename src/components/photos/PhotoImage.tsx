import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { usePhotoUri } from '../../hooks/editor/useAttachment';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { AppText, Icon } from '../base';

interface PhotoImageProps {
  source: AttachmentSource;
  photoId: string;
  isThumbnail?: boolean;
}

/** Fills its parent, which must have the photo's aspect ratio. */
export function PhotoImage({ source, photoId, isThumbnail }: PhotoImageProps): React.JSX.Element {
  const { data: uri, isError } = usePhotoUri(source, photoId);
  if (uri !== undefined) {
    return (
      <Image
        source={{ uri }}
        aria-hidden
        resizeMode="contain"
        // Decodes a thumbnail at its displayed size on Android.
        resizeMethod={isThumbnail ? 'resize' : 'none'}
        style={styles.image}
      />
    );
  }
  return (
    <View style={[styles.image, styles.placeholder]}>
      {isError ? (
        <Icon name="cloud-off" color={colors.muted} />
      ) : (
        <ActivityIndicator color={colors.muted} aria-label="Loading the photo" />
      )}
      {isError && !isThumbnail && <AppText color="label">Connect to see this photo.</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.border,
  },
});
