import {
  getLookupFills,
  type Field,
  type LookupBinding,
  type LookupFill,
  type TableColumn,
} from '@triplicate/form-engine';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useLookupContent } from '../../hooks/useLookupLists';
import type { LookupContent } from '../../services/lookups/lookupCache';
import { formatCount, joinDetails } from '../../utils/format';
import { formatLookupCell } from '../../utils/formatLookupCell';
import { searchLookupRows } from '../../utils/searchLookupRows';
import { AppText, Button, Dialog, OptionRow, QueryView, SearchField } from '../base';

const MAX_RESULT_COUNT = 50;
const MAX_DETAIL_COUNT = 4;

const ERROR_TEXTS = {
  offline: 'This list is not on this device yet. It downloads with the next sync.',
  notFound: 'This list has been deleted. Ask your administrator.',
};

export interface LookupSelection {
  /** The text of the binding's `valueColumn`. */
  value: string;
  fills: LookupFill[];
}

interface LookupPickerProps {
  title: string;
  binding: LookupBinding;
  /** The template's fields, or the table's columns when a column is bound. */
  targets: readonly (Field | TableColumn)[];
  selectedValues: readonly string[];
  onSelect: (selection: LookupSelection) => void;
  /** Offers to empty the field. */
  onClear?: () => void;
  onClose: () => void;
}

function LookupResults({
  content: { columns, rows },
  query,
  binding,
  selectedValues,
  onSelectRow,
}: Pick<LookupPickerProps, 'binding' | 'selectedValues'> & {
  content: LookupContent;
  query: string;
  onSelectRow: (value: string, row: string[]) => void;
}): React.JSX.Element {
  const valueIndex = columns.findIndex(column => column.name === binding.valueColumn);
  const { rowIndexes, matchCount } = useMemo(
    () => searchLookupRows(rows, query, MAX_RESULT_COUNT),
    [rows, query],
  );
  const matches = rowIndexes.map(rowIndex => rows[rowIndex]).filter(row => row[valueIndex]);

  function describeRow(row: string[]): string {
    const details = columns.map(
      (column, index) => index !== valueIndex && formatLookupCell(row[index], column.type),
    );
    return joinDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));
  }

  return (
    <FlatList
      data={matches}
      // Rows are keyed by position, so that a keystroke updates their text and mounts nothing.
      keyExtractor={(_row, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      renderItem={({ item: row }) => (
        <OptionRow
          role="radio"
          label={row[valueIndex]}
          description={describeRow(row)}
          isSelected={selectedValues.includes(row[valueIndex])}
          onPress={() => onSelectRow(row[valueIndex], row)}
        />
      )}
      ListEmptyComponent={
        <AppText color="muted" style={styles.note}>
          Nothing matches your search.
        </AppText>
      }
      ListFooterComponent={
        matchCount > MAX_RESULT_COUNT ? (
          <AppText color="muted" style={styles.note}>
            {`${formatCount(matchCount - MAX_RESULT_COUNT, 'more row')}. Keep typing to narrow the list.`}
          </AppText>
        ) : null
      }
    />
  );
}

/** Searches a lookup list, offline too, and closes after a selection. Mount it only while open. */
export function LookupPicker({
  title,
  binding,
  targets,
  selectedValues,
  onSelect,
  onClear,
  onClose,
}: LookupPickerProps): React.JSX.Element {
  const contentQuery = useLookupContent(binding.listId);
  const [query, setQuery] = useState('');

  function clearSelection(): void {
    onClear?.();
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose} isScrollable={false} maxWidth={560}>
      <SearchField placeholder="Search the list" value={query} onChangeText={setQuery} autoFocus />
      <QueryView query={contentQuery} errorTexts={ERROR_TEXTS} isInline>
        {content => (
          <LookupResults
            {...{ content, query, binding, selectedValues }}
            onSelectRow={(value, row) => {
              onSelect({ value, fills: getLookupFills(binding, content.columns, row, targets) });
              onClose();
            }}
          />
        )}
      </QueryView>
      {onClear && selectedValues.length > 0 && (
        <Button label="Clear" variant="secondary" onPress={clearSelection} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field in one position while the results change.
  list: { height: 420, flexGrow: 0, flexShrink: 1 },
  note: { padding: spacing.lg, textAlign: 'center' },
});
