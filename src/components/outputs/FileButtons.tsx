import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../config/theme';
import type { FileActions } from '../../hooks/outputs/useStoredOutputs';
import { IconButton } from '../base';

interface FileButtonsProps {
  /** Tells screen readers which file the buttons act on. */
  fileTitle: string;
  actions: FileActions;
}

export function FileButtons({ fileTitle, actions }: FileButtonsProps): React.JSX.Element {
  const { saveFile, shareFile, isDownloading } = actions;
  if (isDownloading) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={`Downloading ${fileTitle}`}
        style={styles.indicator}
      />
    );
  }
  return (
    <View style={styles.row}>
      <IconButton icon="file-download" label={`Save ${fileTitle}`} onPress={saveFile} />
      {shareFile && <IconButton icon="share" label={`Share ${fileTitle}`} onPress={shareFile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
