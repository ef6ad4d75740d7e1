import { getFieldState, type TableRow } from '@triplicate/form-engine';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors, spacing } from '../../config/theme';
import { AppText, Button, Icon, Touchable } from '../base';
import { WARNING_TEXTS } from '../fields/describeInputIssue';
import { InputBox } from '../fields/InputBox';
import { useFormViewContext, useScopedSelector, useViewSelector } from '../form/FormViewContext';
import { getInputAccess, requireField } from '../form/inputs';
import { getInputScope } from '../form/scopedStores';
import { RuledRow, ruleStyles } from '../sheet/GridRow';
import { RuledBox } from '../sheet/RuledBox';
import { RowSummaryView } from './RowSummaryView';
import { summarizeRow } from './summarizeRow';
import { requestRowRemoval } from './tableEdits';
import type { TableRowProps } from './TableGridRow';

/** A table row on a narrow screen: a summary that opens into its inputs. */
export function TableCardRow(props: TableRowProps): React.JSX.Element {
  const isEditable = useScopedSelector(
    'structure',
    state => getInputAccess(state, props.fieldId) === 'editable',
  );
  const isExpanded = useViewSelector(state => state.expandedRowId === props.rowId);
  return isEditable && isExpanded ? <ExpandedCard {...props} /> : <CollapsedCard {...props} />;
}

function CollapsedCard({ fieldId, rowId, rowNumber }: TableRowProps): React.ReactNode {
  const { session, viewStore, formatValue } = useFormViewContext();
  const { row, cells, access } = useScopedSelector(
    getInputScope({ fieldId, rowId }),
    useShallow(state => {
      const { rows, value } = getFieldState(state.formState, fieldId);
      const rowIndex = rows.findIndex(({ id }) => id === rowId);
      return {
        row: (value as TableRow[] | null)?.[rowIndex],
        cells: rows[rowIndex]?.cells,
        access: getInputAccess(state, fieldId),
      };
    }),
  );
  if (!row) {
    return null;
  }

  const field = requireField(session, fieldId);
  const summary = summarizeRow(field, row, formatValue);
  const problemLabels = (field.columns ?? [])
    .filter((_, index) => cells[index].isMissing || cells[index].issue)
    .map(column => column.label);
  const warning = cells.find(cell => cell.warning)?.warning;
  const content = (
    <View style={styles.summary}>
      <RowSummaryView summary={summary} rowNumber={rowNumber} />
      {problemLabels.length > 0 && (
        <AppText variant="label" color="danger">
          Check: {problemLabels.join(', ')}
        </AppText>
      )}
      {warning && (
        <AppText variant="label" color="warning">
          {WARNING_TEXTS[warning]}
        </AppText>
      )}
    </View>
  );
  const openRow = (): void =>
    viewStore.setState(
      access === 'locked' ? { dialog: { kind: 'locked', fieldId } } : { expandedRowId: rowId },
    );
  const restingAppearance = access === 'locked' ? 'muted' : 'plain';

  return (
    <RuledRow>
      <RuledBox
        appearance={problemLabels.length > 0 ? 'error' : restingAppearance}
        style={styles.box}
      >
        {access === 'readOnly' ? (
          <View style={styles.body}>{content}</View>
        ) : (
          <Touchable
            aria-label={`Row ${rowNumber}: ${[summary.title, summary.details, summary.amount].join(' ')}`}
            onPress={openRow}
            style={styles.body}
          >
            {content}
            {access === 'editable' && <Icon name="expand-more" color={colors.muted} />}
          </Touchable>
        )}
      </RuledBox>
    </RuledRow>
  );
}

function ExpandedCard({ fieldId, rowId, rowNumber }: TableRowProps): React.JSX.Element {
  const context = useFormViewContext();
  const { columns = [] } = requireField(context.session, fieldId);

  function collapseRow(): void {
    Keyboard.dismiss();
    context.session.commitEdits();
    context.viewStore.setState({ expandedRowId: null, focusedKey: null, typingKey: null });
  }

  return (
    <RuledRow style={styles.card}>
      <View style={styles.cardHeader}>
        <AppText variant="bodyStrong" color="label" style={styles.cardTitle}>
          Row {rowNumber}
        </AppText>
        <Button
          label="Remove"
          aria-label={`Remove row ${rowNumber}`}
          variant="link"
          onPress={() => requestRowRemoval(context, fieldId, rowId)}
        />
        <Button
          label="Done"
          aria-label={`Close row ${rowNumber}`}
          variant="link"
          onPress={collapseRow}
        />
      </View>
      {columns.map(column => (
        <View key={column.id} style={ruleStyles.top}>
          <InputBox fieldId={fieldId} rowId={rowId} columnId={column.id} rowNumber={rowNumber} />
        </View>
      ))}
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, gap: 2 },
  card: { flexDirection: 'column' },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.background,
  },
  cardTitle: { flex: 1 },
});
