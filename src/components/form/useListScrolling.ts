import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, View, ViewProps } from 'react-native';
import { getZoomedOffset } from '../pages/pageGeometry';
import type { FormItem } from './formItems';
import { RevealContext } from './FormViewContext';

const REVEAL_MARGIN = 24;
const RETRY_DELAY_MS = 50;

/** A range on one axis of the window. */
interface Extent {
  start: number;
  length: number;
}

export interface ListScrolling {
  viewportProps: ViewProps & { ref: React.Ref<View> };
  /** For an empty view that stays mounted at `anchorOffset` from the top of the content. */
  anchorRef: React.Ref<View>;
  listProps: Partial<FlatListProps<FormItem>> & { ref: React.Ref<FlatList<FormItem>> };
  revealView: (view: View | null) => void;
  scrollToItem: (index: number) => void;
  /** Keeps the content at `focalY` still when it next grows by `zoomRatio`. */
  anchorNextResize: (zoomRatio: number, focalY: number) => void;
}

function measureExtent(view: View | null): Promise<Extent> {
  return new Promise(resolve =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ start: top, length: height })),
  );
}

/** Returns how far to scroll to show `target`, or its start if it is too long; 0 if visible. */
export function getRevealDistance(target: Extent, viewport: Extent): number {
  const distanceToStart = target.start - REVEAL_MARGIN - viewport.start;
  const distanceToEnd =
    target.start + target.length + REVEAL_MARGIN - (viewport.start + viewport.length);
  const isTooLong = distanceToEnd > distanceToStart;
  if (isTooLong) {
    // The text box keeps its own caret visible once it covers the viewport.
    return distanceToStart > 0 ? distanceToStart : Math.min(distanceToEnd, 0);
  }
  return distanceToStart < 0 ? distanceToStart : Math.max(distanceToEnd, 0);
}

/** Scrolls a list of items with unknown heights to an item or to a mounted view. */
export function useListScrolling(anchorOffset: number): ListScrolling {
  const listRef = useRef<FlatList<FormItem>>(null);
  const viewportRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scrollOffset = useRef(0);
  const pendingOffset = useRef<number | null>(null);
  const revealInOuterScroller = useContext(RevealContext);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => () => clearTimeout(retryTimer.current), []);

  const scrollToItem = useCallback((index: number) => {
    clearTimeout(retryTimer.current);
    if (index >= 0 && index < (listRef.current?.props.data?.length ?? 0)) {
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }, []);

  const revealView = useCallback(
    async (view: View | null) => {
      clearTimeout(retryTimer.current);
      revealInOuterScroller(view);
      const [target, viewport, anchor] = await Promise.all(
        [view, viewportRef.current, anchorRef.current].map(measureExtent),
      );
      const distance = getRevealDistance(target, { start: viewport.start, length: viewportHeight });
      if (distance !== 0 && viewportHeight > 0) {
        const currentOffset = viewport.start - anchor.start + anchorOffset;
        listRef.current?.scrollToOffset({ offset: Math.max(currentOffset + distance, 0) });
      }
    },
    [anchorOffset, viewportHeight, revealInOuterScroller],
  );

  return {
    anchorRef,
    revealView,
    scrollToItem,
    anchorNextResize: (zoomRatio, focalY) => {
      pendingOffset.current = getZoomedOffset(scrollOffset.current, focalY, zoomRatio);
    },
    viewportProps: {
      ref: viewportRef,
      collapsable: false,
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    },
    listProps: {
      ref: listRef,
      // The list measures items as it renders them, so a distant one is reached in steps.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        retryTimer.current = setTimeout(() => scrollToItem(index), RETRY_DELAY_MS);
      },
      onScroll: event => (scrollOffset.current = event.nativeEvent.contentOffset.y),
      onContentSizeChange: () => {
        if (pendingOffset.current !== null) {
          listRef.current?.scrollToOffset({ offset: pendingOffset.current, animated: false });
          pendingOffset.current = null;
        }
      },
      onScrollBeginDrag: () => clearTimeout(retryTimer.current),
    },
  };
}
