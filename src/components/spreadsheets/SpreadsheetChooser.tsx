import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { SpreadsheetUpload } from '../../hooks/office/useSpreadsheetUpload';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount, joinDetails } from '../../utils/format';
import { AppText, Banner, Button, IconTile, SelectField } from '../base';
import { FieldRow, rowFieldStyle } from './FieldRow';

interface SpreadsheetChooserProps {
  upload: SpreadsheetUpload;
  /** Undefined until the preview has loaded. */
  layout: Schemas['SpreadsheetLayout'] | undefined;
}

function LayoutSettings({
  upload,
  layout,
}: {
  upload: SpreadsheetUpload;
  layout: Schemas['SpreadsheetLayout'];
}): React.JSX.Element {
  return (
    <FieldRow>
      {layout.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={layout.sheetNames.map(name => ({ value: name, label: name }))}
          value={layout.sheetName}
          onChange={sheetName => upload.selectTable({ sheetName })}
          style={rowFieldStyle}
        />
      )}
      <SelectField
        label="Column names are in"
        options={layout.headerCandidates.map(({ rowNumber, text }) => ({
          value: rowNumber,
          label: `Row ${rowNumber}`,
          description: text,
        }))}
        value={layout.headerRowNumber}
        onChange={headerRowNumber =>
          upload.selectTable({ sheetName: layout.sheetName, headerRowNumber })
        }
        style={rowFieldStyle}
      />
    </FieldRow>
  );
}

/** Picks a file, and then its sheet and header row. */
export function SpreadsheetChooser({ upload, layout }: SpreadsheetChooserProps): React.JSX.Element {
  const { fileName, isUploading, errorText, chooseFile } = upload;
  const summary = layout
    ? joinDetails(
        formatCount(layout.rowCount, 'row'),
        layout.totalsRowNumber !== null &&
          `The totals in row ${layout.totalsRowNumber} are left out`,
      )
    : '';
  return (
    <>
      {fileName === null ? (
        <View style={styles.emptyBox}>
          <IconTile icon="upload-file" tone="primary" />
          <AppText color="muted" style={styles.hint}>
            An Excel workbook or a CSV file, up to 20&nbsp;MB and 50,000 rows
          </AppText>
          <Button
            label="Choose file"
            icon="folder-open"
            isLoading={isUploading}
            onPress={chooseFile}
          />
        </View>
      ) : (
        <View style={styles.file}>
          <IconTile icon="table-chart" tone="success" />
          <View style={styles.fileText}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {fileName}
            </AppText>
            <AppText color="muted">{summary}</AppText>
          </View>
          <Button
            label="Change"
            aria-label="Choose another file"
            variant="secondary"
            isLoading={isUploading}
            onPress={chooseFile}
          />
        </View>
      )}
      {errorText !== null && <Banner isInline tone="danger" icon="error" message={errorText} />}
      {fileName !== null && layout && <LayoutSettings upload={upload} layout={layout} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyBox: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.rule,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  hint: { textAlign: 'center' },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileText: { flex: 1 },
});
