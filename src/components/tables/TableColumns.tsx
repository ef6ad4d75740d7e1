import type { TableColumn } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { ruleStyles } from '../sheet/GridRow';

interface TableColumnsProps {
  columns: TableColumn[];
  renderColumn: (column: TableColumn) => React.ReactNode;
  /** The first `spanCount` columns are replaced by this content. */
  leadingSpan?: { spanCount: number; content: React.ReactNode };
}

function getColumnsWidth(part: TableColumn[], columns: TableColumn[]): { width: `${number}%` } {
  const sumWidths = (list: TableColumn[]): number =>
    list.reduce((sum, column) => sum + (column.width ?? 1), 0);
  return { width: `${(100 * sumWidths(part)) / sumWidths(columns)}%` };
}

/** Gives a table's header, rows and totals the same column widths. */
export function TableColumns({
  columns,
  renderColumn,
  leadingSpan,
}: TableColumnsProps): React.JSX.Element {
  const spanCount = leadingSpan?.spanCount ?? 0;
  return (
    <View style={styles.columns}>
      {leadingSpan && (
        <View style={getColumnsWidth(columns.slice(0, spanCount), columns)}>
          {leadingSpan.content}
        </View>
      )}
      {columns.slice(spanCount).map(column => (
        <View
          key={column.id}
          style={[getColumnsWidth([column], columns), column !== columns[0] && ruleStyles.left]}
        >
          {renderColumn(column)}
        </View>
      ))}
    </View>
  );
}

/** The column of Remove buttons, which only an editable table has. */
export function RowActionColumn({ children }: React.PropsWithChildren): React.JSX.Element {
  return <View style={[styles.actionColumn, ruleStyles.left]}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  actionColumn: { width: 49, justifyContent: 'center' },
});
