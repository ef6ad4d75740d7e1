import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../config/theme';
import type { Schemas } from '../../services/api/apiTypes';
import { decimalSeparator } from '../../utils/decimalSeparator';
import { formatDate } from '../../utils/format';
import { AppText, PillGroup } from '../base';
import { FieldRow, rowFieldStyle } from './FieldRow';

type ColumnFormat = Schemas['ColumnFormat'];

interface ColumnRowProps {
  column: {
    header: string;
    examples: string[];
    question?: Schemas['FormatQuestion'];
    isUndecided: boolean;
  };
  format: ColumnFormat | undefined;
  onFormatChange: (format: ColumnFormat) => void;
}

function describeChoice({ format, value }: Schemas['FormatQuestion']['choices'][number]): string {
  if (format !== 'decimalPoint' && format !== 'decimalComma') {
    return formatDate(value);
  }
  const number = String(Number(value)).replace('.', decimalSeparator);
  return `${number} (${value.includes('.') ? 'decimals' : 'thousands'})`;
}

/** A spreadsheet column with its first values, its setting as `children`, and any format question. */
export function ColumnRow({
  column,
  format,
  onFormatChange,
  children,
}: React.PropsWithChildren<ColumnRowProps>): React.JSX.Element {
  const { header, examples, question, isUndecided } = column;
  return (
    <View style={styles.row}>
      <FieldRow>
        <View style={[rowFieldStyle, styles.text]}>
          <AppText variant="bodyStrong">{header}</AppText>
          <AppText color="muted" numberOfLines={1}>
            {examples.length > 0 ? examples.join(' · ') : 'Empty'}
          </AppText>
        </View>
        {children}
      </FieldRow>
      {question && (
        <View style={[styles.question, isUndecided && styles.undecided]}>
          <AppText variant="bodyStrong" color={isUndecided ? 'warning' : 'label'}>
            {`What does “${question.text}” in row ${question.rowNumber} mean?`}
          </AppText>
          <PillGroup
            label={`Format of ${header}`}
            shape="box"
            options={question.choices.map(choice => ({
              value: choice.format,
              label: describeChoice(choice),
            }))}
            value={format ?? null}
            onChange={onFormatChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  text: { alignSelf: 'center' },
  question: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  undecided: { backgroundColor: tones.warning.background },
});
