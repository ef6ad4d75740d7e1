import { LIMITS, type TableColumn, type TableRow } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { AppText, Icon } from '../base';
import { InputFrame } from '../fields/InputFrame';
import { getLockControl } from '../fields/ReadOnlyInput';
import {
  type FormInput,
  type InputStatus,
  useFormInput,
  useInputStatus,
} from '../fields/useFormInput';
import { useFormViewContext, useScopedSelector } from '../form/FormViewContext';
import { requireField } from '../form/inputs';
import { getInputScope } from '../form/scopedStores';
import { RuledRow } from '../sheet/GridRow';
import { formatColumnTotal } from './columnWidths';
import { RowActionColumn, TableColumns } from './TableColumns';
import { addTableRow } from './tableEdits';

interface TableFooterProps {
  fieldId: string;
  hasCards: boolean;
}

/** The Add row button and the column totals. */
export function TableFooter({ fieldId, hasCards }: TableFooterProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const input = useFormInput(useInputStatus({ fieldId }) as InputStatus);
  const isEditable = input.access === 'editable';
  const { columns = [] } = requireField(session, fieldId);
  const totalledColumns = columns.filter(column => column.showTotal);
  const rowCount = (input.value as TableRow[] | null)?.length ?? 0;
  const addRowBox = (isEditable || rowCount === 0) && (
    <AddRowBox input={input} rowCount={rowCount} />
  );
  const firstTotalIndex = columns.findIndex(column => column.showTotal);

  if (hasCards || firstTotalIndex < 2) {
    return (
      <>
        {addRowBox && <RuledRow>{addRowBox}</RuledRow>}
        {rowCount > 0 &&
          totalledColumns.map(column => (
            <RuledRow key={column.id} style={[styles.total, styles.totalRow]}>
              <AppText variant="cardTitle" style={styles.totalLabel}>
                {totalledColumns.length === 1 ? 'Total' : `${column.label}, total`}
              </AppText>
              <ColumnTotal fieldId={fieldId} column={column} />
            </RuledRow>
          ))}
      </>
    );
  }

  return (
    <RuledRow>
      <TableColumns
        fieldId={fieldId}
        leadingSpan={{ spanCount: firstTotalIndex - 1, content: addRowBox }}
        renderColumn={column => (
          <View style={[styles.total, styles.totalCell]}>
            {column === columns[firstTotalIndex - 1] && (
              <AppText variant="cardTitle">Total</AppText>
            )}
            {column.showTotal && <ColumnTotal fieldId={fieldId} column={column} />}
          </View>
        )}
      />
      {isEditable && <RowActionColumn />}
    </RuledRow>
  );
}

function AddRowBox({ input, rowCount }: { input: FormInput; rowCount: number }): React.JSX.Element {
  const context = useFormViewContext();
  // Missing and invalid cells are marked where they are.
  const tableInput: InputStatus = {
    ...input,
    isGridCell: true,
    isMarkedMissing: input.isMarkedMissing && input.isRequired && rowCount <= 1,
    issueText: input.issue === 'invalidCell' ? null : input.issueText,
    warning: null,
  };
  if (input.access !== 'editable' || rowCount >= LIMITS.tableRows) {
    return (
      <InputFrame input={tableInput} control={getLockControl(input)}>
        <AppText color="muted">
          {rowCount === 0 ? 'No rows' : `A table holds up to ${LIMITS.tableRows} rows`}
        </AppText>
      </InputFrame>
    );
  }
  return (
    <InputFrame
      input={tableInput}
      control={{
        'aria-label': `Add row to ${input.label}`,
        onPress: () => addTableRow(context, input.address.fieldId),
      }}
    >
      <View style={styles.addRow}>
        <Icon name="add" size={20} />
        <AppText variant="button" color="primary">
          Add row
        </AppText>
      </View>
    </InputFrame>
  );
}

function ColumnTotal({
  fieldId,
  column,
}: {
  fieldId: string;
  column: TableColumn;
}): React.JSX.Element {
  const { formatValue } = useFormViewContext();
  const totalText = useScopedSelector(getInputScope({ fieldId }), state =>
    formatColumnTotal(state.formState, fieldId, column, formatValue),
  );
  return (
    <AppText variant="cardTitle" style={styles.totalValue}>
      {totalText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  addRow: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  total: {
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  totalRow: { alignItems: 'center', gap: spacing.md },
  totalCell: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
  totalLabel: { flex: 1 },
  totalValue: {
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
