import {
  getLookupFills,
  type Field,
  type LookupBinding,
  type LookupFill,
  type TableColumn,
} from '@triplicate/form-engine';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useLookupContent } from '../../hooks/useLookupLists';
import type { LookupContent } from '../../services/lookups/lookupCache';
import { joinDetails } from '../../utils/format';
import { formatLookupCell } from '../../utils/formatLookupCell';
import { searchLookupRows } from '../../utils/searchLookupRows';
import { AppText, Button, Dialog, OptionRow, QueryView, SearchField } from '../base';

/** A keystroke renders one page; scrolling adds more. */
const PAGE_SIZE = 12;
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

interface LookupRowProps {
  row: string[];
  columns: LookupContent['columns'];
  valueIndex: number;
  isSelected: boolean;
  onSelectRow: (row: string[]) => void;
}

/** Memoised, because a keystroke leaves many of the first matches at their index. */
const LookupRow = memo(function LookupRowBase({
  row,
  columns,
  valueIndex,
  isSelected,
  onSelectRow,
}: LookupRowProps): React.JSX.Element {
  const details = columns.map(
    (column, index) => index !== valueIndex && formatLookupCell(row[index], column.type),
  );
  return (
    <OptionRow
      role="radio"
      label={row[valueIndex]}
      description={joinDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT))}
      isSelected={isSelected}
      onPress={() => onSelectRow(row)}
    />
  );
});

type LookupSearchProps = Omit<LookupPickerProps, 'title' | 'onClear'>;

function LookupResults({
  content: { columns, rows },
  query,
  binding,
  targets,
  selectedValues,
  onSelect,
  onClose,
}: LookupSearchProps & { content: LookupContent; query: string }): React.JSX.Element {
  const valueIndex = columns.findIndex(column => column.name === binding.valueColumn);
  const listRef = useRef<FlatList<string[]>>(null);
  const scrollOffset = useRef(0);
  const [paging, setPaging] = useState({ query, rowCount: PAGE_SIZE });
  const rowCount = paging.query === query ? paging.rowCount : PAGE_SIZE;
  const { rowIndexes, matchCount } = useMemo(
    () => searchLookupRows(rows, query, rowCount),
    [rows, query, rowCount],
  );
  useEffect(() => {
    // Scrolling forces a layout, so a list that is already at the top is left alone.
    if (scrollOffset.current > 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);
  const matches = rowIndexes.map(rowIndex => rows[rowIndex]).filter(row => row[valueIndex]);

  const selectRow = useCallback(
    (row: string[]) => {
      onSelect({ value: row[valueIndex], fills: getLookupFills(binding, columns, row, targets) });
      onClose();
    },
    [binding, columns, targets, valueIndex, onSelect, onClose],
  );

  return (
    <FlatList
      ref={listRef}
      data={matches}
      initialNumToRender={PAGE_SIZE}
      // Rows are keyed by position, so that a keystroke updates their text and mounts nothing.
      keyExtractor={(_row, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      renderItem={({ item: row }) => (
        <LookupRow
          {...{ row, columns, valueIndex }}
          isSelected={selectedValues.includes(row[valueIndex])}
          onSelectRow={selectRow}
        />
      )}
      ListEmptyComponent={
        <AppText color="muted" style={styles.note}>
          Nothing matches your search.
        </AppText>
      }
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onEndReached={() =>
        matchCount > rowCount && setPaging({ query, rowCount: rowCount + PAGE_SIZE })
      }
      onEndReachedThreshold={0.3}
    />
  );
}

/** Holds the query, so that a keystroke does not render the dialog. */
function LookupSearch(props: LookupSearchProps): React.JSX.Element {
  const contentQuery = useLookupContent(props.binding.listId);
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField placeholder="Search the list" value={query} onChangeText={setQuery} autoFocus />
      <QueryView query={contentQuery} errorTexts={ERROR_TEXTS} isInline>
        {content => <LookupResults {...props} content={content} query={query} />}
      </QueryView>
    </>
  );
}

/** Searches a lookup list, offline too, and closes after a selection. Mount it only while open. */
export function LookupPicker({
  title,
  onClear,
  ...searchProps
}: LookupPickerProps): React.JSX.Element {
  const { selectedValues, onClose } = searchProps;

  function clearSelection(): void {
    onClear?.();
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose} isScrollable={false} maxWidth={560}>
      <LookupSearch {...searchProps} />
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
