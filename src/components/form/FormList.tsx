import { getWorkOrder } from '@triplicate/form-engine';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
} from 'react';
import { FlatList, Platform, StyleSheet, View, type ViewToken } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useBottomClearance } from '../base';
import { SHEET_PADDING, SheetTitle, sheetStyles } from '../sheet/PaperSheet';
import {
  containsInput,
  type FormItem,
  type FormLayout,
  getStructureKeys,
  listFormItems,
} from './formItems';
import { FormItemView } from './FormItemView';
import {
  RevealContext,
  RowWidthContext,
  useFormViewContext,
  useScopedSelector,
  useSessionSelector,
  useViewSelector,
} from './FormViewContext';
import { type ListScrolling, useListScrolling } from './useListScrolling';

const SHEET_MARGIN = 20;
const SHEET_SIDE_MARGIN = spacing.xl;
const INITIAL_STACKED_ITEM_COUNT = 24;
const INITIAL_GRID_ITEM_COUNT = 16;
const INITIAL_PAGE_ITEM_COUNT = 3;
/** Small, so that a keystroke does not wait for a batch of items outside the viewport. */
const RENDER_BATCH_ITEM_COUNT = 6;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

export interface FormListHandle {
  scrollToSection: (sectionId: string) => void;
  anchorNextResize: ListScrolling['anchorNextResize'];
}

export interface FormListProps extends FormLayout {
  title: string;
  subtitle?: string;
  /** In points at the default text size. */
  width: number;
  ref: React.Ref<FormListHandle>;
}

function renderItem({ item }: { item: FormItem }): React.JSX.Element {
  return <FormItemView item={item} />;
}

/** The virtualised sheet. It renders again only when sections or table rows come and go. */
export const FormList = memo(function FormListBase({
  title,
  subtitle,
  width,
  isStacked,
  maxColumnCount,
  showsPages,
  ref,
}: FormListProps): React.JSX.Element {
  const { session, viewStore } = useFormViewContext();
  const bottomClearance = Math.max(useBottomClearance(), spacing.lg);
  // One render behind, so that a hidden section is given its exit animation before it is removed.
  const structureKeys = useDeferredValue(
    useScopedSelector(
      'structure',
      useShallow(state => getStructureKeys(state.formState)),
    ),
  );
  useEffect(() => viewStore.setState({ listedKeys: structureKeys }), [structureKeys, viewStore]);
  const items = useMemo(
    () =>
      structureKeys.length === 0
        ? []
        : listFormItems(session.store.getState().formState, {
            isStacked,
            maxColumnCount,
            showsPages,
          }),
    [session, structureKeys, isStacked, maxColumnCount, showsPages],
  );
  const rowItemCount = isStacked ? INITIAL_STACKED_ITEM_COUNT : INITIAL_GRID_ITEM_COUNT;
  const hasSheet = !isStacked && !showsPages;
  const { isPhone, gutter } = useLayout();
  const stackPadding = isPhone ? spacing.md : gutter;
  const rowWidth = width - 2 * (hasSheet ? SHEET_SIDE_MARGIN + SHEET_PADDING : stackPadding);
  const { viewportProps, anchorRef, listProps, revealView, scrollToItem, anchorNextResize } =
    useListScrolling(hasSheet ? SHEET_MARGIN + sheetStyles.sheet.paddingTop : 0);

  useImperativeHandle(ref, () => ({
    anchorNextResize,
    scrollToSection: sectionId => {
      scrollToItem(items.findIndex(item => item.section.id === sectionId));
      viewStore.setState({ activeSectionId: sectionId });
    },
  }));

  const trackActiveSection = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FormItem>[] }) => {
      const { activeSectionId } = viewStore.getState();
      // The last sections cannot scroll to the top, so one stays active while its band is visible.
      const isActiveBandVisible = viewableItems.some(
        ({ item }) => item.kind === 'sectionHeader' && item.section.id === activeSectionId,
      );
      const firstItem = viewableItems[0];
      if (firstItem && (!isActiveBandVisible || firstItem.index === 0)) {
        viewStore.setState({ activeSectionId: firstItem.item.section.id });
      }
    },
    [viewStore],
  );

  return (
    <View {...viewportProps} style={styles.viewport}>
      <RevealContext value={revealView}>
        <RowWidthContext value={rowWidth}>
          <FlatList
            {...listProps}
            role="document"
            data={items}
            renderItem={renderItem}
            initialNumToRender={showsPages ? INITIAL_PAGE_ITEM_COUNT : rowItemCount}
            windowSize={3}
            maxToRenderPerBatch={RENDER_BATCH_ITEM_COUNT}
            // Clipping a focused text box closes the keyboard on Android.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={trackActiveSection}
            contentContainerStyle={[
              hasSheet ? [sheetStyles.sheet, styles.sheet] : { paddingHorizontal: stackPadding },
              // A native ScrollView cannot scroll into the bottom margin of its content.
              { paddingBottom: bottomClearance },
            ]}
            ListHeaderComponent={
              <View ref={anchorRef} collapsable={false}>
                {hasSheet && <FormTitle title={title} subtitle={subtitle} />}
              </View>
            }
          />
        </RowWidthContext>
      </RevealContext>
      <RequestedInputScroller items={items} scrollToItem={scrollToItem} />
    </View>
  );
});

function FormTitle(props: Pick<FormListProps, 'title' | 'subtitle'>): React.JSX.Element {
  const workOrder = useSessionSelector(state => getWorkOrder(state.formState));
  return <SheetTitle {...props} workOrder={workOrder} />;
}

/** Scrolls towards a requested input that is not mounted; a mounted one has taken the request. */
function RequestedInputScroller({
  items,
  scrollToItem,
}: {
  items: FormItem[];
  scrollToItem: (index: number) => void;
}): null {
  const { viewStore } = useFormViewContext();
  const address = useViewSelector(state => state.requestedAddress);
  useEffect(() => {
    if (address && viewStore.getState().requestedAddress === address) {
      scrollToItem(items.findIndex(item => containsInput(item, address)));
    }
  }, [address, items, scrollToItem, viewStore]);
  return null;
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  sheet: { marginVertical: SHEET_MARGIN, marginHorizontal: SHEET_SIDE_MARGIN },
});
