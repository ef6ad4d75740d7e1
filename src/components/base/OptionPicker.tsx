import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { filterBySearch } from '../../utils/search';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon` in a picker, for example with an Avatar. */
  leading?: React.ReactNode;
}

interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Called with the tapped option's value. A single selection then closes the picker. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
  emptyMessage?: string;
  /** Shown under the list, for example a button that adds an option. */
  footer?: React.ReactNode;
}

/** A searchable list in a dialog. Mount it only while it is open. */
export function OptionPicker<Value>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple = false,
  emptyMessage = 'There is nothing to choose from yet.',
  footer,
}: OptionPickerProps<Value>): React.JSX.Element {
  const [query, setQuery] = useState('');
  const matches = filterBySearch(options, query, o => `${o.label} ${o.description ?? ''}`);

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      isScrollable={false}
      actions={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={matches}
        initialNumToRender={20}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { value, ...rowProps } }) => (
          <OptionRow
            {...rowProps}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        )}
        ListEmptyComponent={
          <AppText color="muted" style={styles.empty}>
            {options.length === 0 ? emptyMessage : 'Nothing matches your search.'}
          </AppText>
        }
      />
      {footer}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  empty: { padding: spacing.lg, textAlign: 'center' },
});
