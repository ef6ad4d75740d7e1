import type { TableColumn } from '@triplicate/form-engine';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { RowWidthContext, useFormViewContext, useScopedSelector } from '../form/FormViewContext';
import { requireField } from '../form/inputs';
import { getInputScope } from '../form/scopedStores';
import { ruleStyles } from '../sheet/GridRow';
import { distributeWidth, getMinColumnWidths, sumValues } from './columnWidths';

const ACTION_COLUMN_WIDTH = 49;

interface TableColumnsProps {
  fieldId: string;
  /** `widthFraction` is the part of the whole row's width that the column has. */
  renderColumn: (column: TableColumn, widthFraction: number) => React.ReactNode;
  /** The first `spanCount` columns are replaced by this content. */
  leadingSpan?: { spanCount: number; content: React.ReactNode };
}

function toWidthStyle(fraction: number): { width: `${number}%` } {
  return { width: `${100 * fraction}%` };
}

/** Gives a table's header, rows and totals the same column widths. */
export function TableColumns({
  fieldId,
  renderColumn,
  leadingSpan,
}: TableColumnsProps): React.JSX.Element {
  const { session, formatValue } = useFormViewContext();
  const { columns = [] } = requireField(session, fieldId);
  const rowWidth = useContext(RowWidthContext);
  const tableWidth = rowWidth - ACTION_COLUMN_WIDTH;
  const weights = columns.map(column => column.width ?? 1);
  const fractions = useScopedSelector(
    getInputScope({ fieldId }),
    useShallow(({ formState }) =>
      distributeWidth(tableWidth, weights, getMinColumnWidths(formState, fieldId, formatValue)),
    ),
  );
  const spanCount = leadingSpan?.spanCount ?? 0;
  return (
    <View style={styles.columns}>
      {leadingSpan && (
        <View style={toWidthStyle(sumValues(fractions.slice(0, spanCount)))}>
          {leadingSpan.content}
        </View>
      )}
      {columns.map(
        (column, index) =>
          index >= spanCount && (
            <View
              key={column.id}
              style={[toWidthStyle(fractions[index]), index > 0 && ruleStyles.left]}
            >
              {renderColumn(column, (fractions[index] * tableWidth) / rowWidth)}
            </View>
          ),
      )}
    </View>
  );
}

/** The column of Remove buttons, which only an editable table has. */
export function RowActionColumn({ children }: React.PropsWithChildren): React.JSX.Element {
  return <View style={[styles.actionColumn, ruleStyles.left]}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  actionColumn: { width: ACTION_COLUMN_WIDTH, justifyContent: 'center' },
});
