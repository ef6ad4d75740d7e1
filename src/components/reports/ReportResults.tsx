import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount } from '../../utils/format';
import { describeDayRange } from '../../utils/reportDefinitions';
import { AppText, Card, EmptyState } from '../base';
import { DataTable } from '../spreadsheets/DataTable';
import { FormCountChart } from './FormCountChart';

const MAX_HEADLINE_TOTAL_COUNT = 3;

function Figure({ label, value }: { label: string; value: string }): React.JSX.Element {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <AppText variant="screenTitle" color="primary">
        {value}
      </AppText>
    </View>
  );
}

export function ReportResults({
  preview,
}: {
  preview: Schemas['ReportPreview'];
}): React.JSX.Element {
  const { formCount, lineCount, columns, lines, totals, chart } = preview;
  if (formCount === 0) {
    return (
      <EmptyState
        icon="search-off"
        title="No forms in this period"
        message="Choose a longer period or more statuses."
      />
    );
  }
  // Of a table's money columns only the last is a headline: a sum of unit prices means nothing.
  const amountColumn = columns.filter(column => column.isCurrency && column.tableFieldId).at(-1);
  const currencyTotals = columns.flatMap(({ key, label, isCurrency, tableFieldId }, index) => {
    const value = totals[index];
    const isHeadline = tableFieldId ? key === amountColumn?.key : isCurrency;
    return isHeadline && value !== null ? [{ key, label, value }] : [];
  });
  return (
    <>
      <Card>
        <View style={styles.figures}>
          <Figure label={describeDayRange(preview)} value={formatCount(formCount, 'form')} />
          {currencyTotals.slice(0, MAX_HEADLINE_TOTAL_COUNT).map(({ key, label, value }) => (
            <Figure key={key} label={label} value={value} />
          ))}
        </View>
        <FormCountChart chart={chart} />
      </Card>
      <Card>
        <DataTable
          label="Report"
          columns={columns.map(({ label, type }) => ({ label, isNumeric: type === 'number' }))}
          rows={lines}
          totals={totals}
        />
        {lineCount > lines.length && (
          <AppText color="muted">{`The first ${lines.length} of ${formatCount(lineCount, 'line')}. Totals and exports include them all.`}</AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 48, rowGap: spacing.md },
  figure: { flexShrink: 1, gap: 2 },
});
