import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { SearchField } from './SearchField';

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search field with `children`, such as filter pills, beside it or, if they do not fit, below. */
export function SearchBar({
  children,
  ...searchProps
}: React.PropsWithChildren<SearchBarProps>): React.JSX.Element {
  return (
    <View style={styles.bar}>
      <SearchField {...searchProps} style={styles.search} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  search: { flexGrow: 1, flexBasis: 260 },
});
