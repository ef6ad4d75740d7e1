import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import type { PaperImport, usePaperImport } from '../../hooks/usePaperImport';
import { describeError } from '../../utils/describeError';
import { AppText, Banner, ConfirmDialog, Icon } from '../base';
import { describeImportedContent, describeOmissions, IMPORT_ERROR_TEXTS } from './describeImport';

export interface PaperImportHandler {
  onImport: (document: PaperImport['document'], name: string) => void;
}

interface PaperImportDialogProps extends PaperImportHandler {
  paperImport: ReturnType<typeof usePaperImport>;
}

/** Shows why an import failed, or what it found and left out. */
export function PaperImportDialog({
  paperImport,
  onImport,
}: PaperImportDialogProps): React.ReactNode {
  const { data, error, reset, mutate } = paperImport;
  if (error) {
    return (
      <ConfirmDialog
        title="This file could not be imported"
        error={describeError(error, IMPORT_ERROR_TEXTS)}
        confirmLabel="Choose a file"
        onConfirm={mutate}
        onClose={reset}
      />
    );
  }
  if (!data) {
    return null;
  }
  const omissions = describeOmissions(data.document);
  return (
    <ConfirmDialog
      title={`Import “${data.name}”`}
      confirmLabel="Use these pages"
      onConfirm={() => {
        reset();
        onImport(data.document, data.name);
      }}
      onClose={reset}
    >
      <Banner tone="success" isInline message={describeImportedContent(data.document)} />
      {omissions.length > 0 && (
        <View style={styles.omissions}>
          <AppText variant="bodyStrong">Left out</AppText>
          {omissions.map(omission => (
            <View key={omission} style={styles.omission}>
              <Icon name="remove-circle-outline" size={20} color={colors.muted} />
              <AppText style={styles.text}>{omission}</AppText>
            </View>
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  omissions: { gap: spacing.sm },
  omission: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
