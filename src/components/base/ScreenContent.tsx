import { FlatList, ScrollView, StyleSheet, type FlatListProps, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useBottomClearance } from './Screen';

function useContentPadding(): ViewStyle {
  const { gutter, topGutter } = useLayout();
  return {
    paddingHorizontal: gutter,
    paddingTop: topGutter,
    paddingBottom: useBottomClearance(),
  };
}

/** Scrolling content of a Screen. `isNarrow` centres it at a width that suits forms and text. */
export function ScreenScroll({
  isNarrow = false,
  children,
}: React.PropsWithChildren<{ isNarrow?: boolean }>): React.JSX.Element {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scroll, isNarrow && styles.narrow, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualised list of cards that fills a Screen. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): React.JSX.Element {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, useContentPadding()]}
      ListHeaderComponentStyle={styles.listHeader}
      windowSize={7}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, gap: spacing.lg },
  narrow: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  list: { flexGrow: 1, gap: 10 },
  listHeader: { marginBottom: spacing.xs },
});
