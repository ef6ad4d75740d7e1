import { getField, type Section } from '@triplicate/form-engine';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { findSelectedSection } from '../../../utils/templateEdits/selection';
import { Button, Touchable, useBottomClearance } from '../../base';
import { sheetStyles, SheetTitle } from '../../sheet/PaperSheet';
import { useBuilder, useBuilderContext } from '../BuilderContext';
import { describeInputType } from '../describeField';
import { addNewSection } from '../paletteItems';
import { SectionBlock } from './SectionBlock';

const MAX_SHEET_WIDTH = 900;
const SCROLL_RETRY_DELAY_MS = 100;
const RENDER_BATCH_SECTION_COUNT = 3;

/** Fills the viewport with fields that are a third of the sheet wide. */
const INITIAL_BOX_COUNT = 30;
/** A section's band is about as high as a row of three boxes. */
const BAND_BOX_COUNT = 3;

/** Returns how many of the first sections the first render needs. */
function countInitialSections(sections: Section[]): number {
  let boxCount = 0;
  let sectionCount = 0;
  while (boxCount < INITIAL_BOX_COUNT) {
    boxCount += BAND_BOX_COUNT + (sections[sectionCount]?.fields.length ?? 0);
    sectionCount += 1;
  }
  return sectionCount;
}

const renderSection: ListRenderItem<Section> = ({ item, index }) => (
  <SectionBlock section={item} index={index} />
);

function SheetHeading({ subtitle }: { subtitle: string }): React.JSX.Element {
  const selectItem = useBuilder(state => state.selectItem);
  const name = useBuilder(state => state.draft.name);
  const workOrderField = useBuilder(({ template }) =>
    getField(template, template.definition.workOrderFieldId ?? ''),
  );
  return (
    <Touchable
      accessibilityHint="Opens the form settings"
      onPress={() => selectItem({ kind: 'template' })}
    >
      <SheetTitle
        title={name}
        subtitle={subtitle}
        workOrder={workOrderField && describeInputType(workOrderField)}
      />
    </Touchable>
  );
}

/** The paper sheet that the template is laid out on. Only sections near the viewport are mounted. */
export function BuilderSheet({ subtitle }: { subtitle: string }): React.JSX.Element {
  const { store, dragController } = useBuilderContext();
  const { hasPermanentDrawer: isWide } = useLayout();
  const bottomClearance = useBottomClearance();
  const sections = useBuilder(state => state.draft.definition.sections);
  const selectionKey = useBuilder(state => state.selectionKey);
  const listRef = useRef<FlatList<Section>>(null);
  const scrollOffset = useRef(0);

  const setViewport = useCallback(
    (view: View | null) => {
      dragController.viewport = view && {
        view,
        scrollBy: (distance, animated) =>
          listRef.current?.scrollToOffset({ offset: scrollOffset.current + distance, animated }),
      };
    },
    [dragController],
  );

  // A selected item scrolls itself into sight, but only once its section is mounted.
  const mountSelectedSection = useCallback(() => {
    const { draft, selection } = store.getState();
    const section = findSelectedSection(draft.definition, selection);
    if (section && !dragController.findView(section.id)) {
      listRef.current?.scrollToItem({ item: section, animated: false });
    }
  }, [store, dragController]);
  useEffect(mountSelectedSection, [mountSelectedSection, selectionKey]);

  return (
    <View
      role="region"
      aria-label="Sheet"
      ref={setViewport}
      collapsable={false}
      style={styles.viewport}
    >
      <FlatList
        ref={listRef}
        data={sections}
        keyExtractor={section => section.id}
        renderItem={renderSection}
        initialNumToRender={countInitialSections(sections)}
        maxToRenderPerBatch={RENDER_BATCH_SECTION_COUNT}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          setTimeout(() => listRef.current && mountSelectedSection(), SCROLL_RETRY_DELAY_MS);
        }}
        style={isWide ? styles.list : styles.narrowList}
        contentContainerStyle={[
          sheetStyles.sheet,
          styles.sheet,
          !isWide && styles.narrowSheet,
          // A native ScrollView cannot scroll into the bottom margin of its content.
          { paddingBottom: bottomClearance },
        ]}
        ListHeaderComponent={<SheetHeading subtitle={subtitle} />}
        ListFooterComponent={
          <Button
            variant="link"
            icon="add"
            label="Add a section"
            onPress={() => addNewSection(store, sections.length)}
            style={styles.addButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  list: { paddingHorizontal: spacing.lg },
  narrowList: { paddingHorizontal: spacing.sm },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    marginVertical: 20,
  },
  narrowSheet: { marginTop: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  addButton: { alignSelf: 'center', marginTop: spacing.md },
});
