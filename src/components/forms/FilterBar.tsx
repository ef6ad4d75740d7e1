import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { IconButton, SearchField } from '../base';

interface FilterBarProps {
  searchPlaceholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** The number of filters that are set, besides the search. */
  activeCount: number;
  /** Pickers: beside the search on a tablet. */
  pickers: React.ReactNode;
}

/** A search field with filters, which a phone shows behind a button. */
export function FilterBar({
  searchPlaceholder,
  query,
  onQueryChange,
  activeCount,
  pickers,
  children,
}: React.PropsWithChildren<FilterBarProps>): React.JSX.Element {
  const { isPhone } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFilters = activeCount > 0;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          placeholder={isPhone ? 'Search' : searchPlaceholder}
          value={query}
          onChangeText={onQueryChange}
          style={[styles.search, !isPhone && styles.tabletSearch]}
        />
        {isPhone ? (
          <IconButton
            icon="tune"
            label={hasFilters ? `Filters, ${activeCount} set` : 'Filters'}
            color={hasFilters ? 'onPrimary' : 'primary'}
            background={hasFilters ? 'primary' : 'tint'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <View style={[styles.row, styles.tabletPickers]}>{pickers}</View>
        )}
      </View>
      {isPhone && isExpanded && <View style={styles.row}>{pickers}</View>}
      {(!isPhone || isExpanded) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  search: { flexGrow: 6, flexBasis: 160 },
  tabletSearch: { flexBasis: 300 },
  // As a group, the pickers move under the search together when they do not fit beside it.
  tabletPickers: { flexGrow: 1, flexShrink: 1 },
});

/** The style of each picker in a FilterBar. */
export const filterPickerStyle = { flexGrow: 1, flexBasis: 156, minWidth: 156 };
