import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../base';
import type { RowSummary } from './summarizeRow';

export function RowSummaryView({
  summary,
  rowNumber,
}: {
  summary: RowSummary;
  rowNumber: number;
}): React.JSX.Element {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="value" color={summary.title ? 'text' : 'muted'}>
          {summary.title || `Row ${rowNumber}`}
        </AppText>
        {summary.details !== '' && (
          <AppText variant="caption" color="muted">
            {summary.details}
          </AppText>
        )}
      </View>
      {summary.amount !== '' && (
        <AppText variant="value" style={styles.amount}>
          {summary.amount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  amount: { maxWidth: '45%', fontVariant: ['tabular-nums'] },
});
