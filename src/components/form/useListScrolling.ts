import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, View, ViewProps } from 'react-native';
import type { FormItem } from './formItems';

const REVEAL_MARGIN = 24;
const RETRY_DELAY_MS = 50;

interface VerticalExtent {
  top: number;
  height: number;
}

export interface ListScrolling {
  viewportProps: ViewProps & { ref: React.Ref<View> };
  /** For an empty view that stays mounted at `anchorOffset` from the top of the content. */
  anchorRef: React.Ref<View>;
  listProps: Partial<FlatListProps<FormItem>> & { ref: React.Ref<FlatList<FormItem>> };
  revealView: (view: View | null) => void;
  scrollToItem: (index: number) => void;
}

function measureExtent(view: View | null): Promise<VerticalExtent> {
  return new Promise(resolve =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
}

/** Returns how far to scroll down to show `target`, or its top if it is too tall; 0 if visible. */
export function getRevealDistance(target: VerticalExtent, viewport: VerticalExtent): number {
  const distanceToTop = target.top - REVEAL_MARGIN - viewport.top;
  const distanceToBottom =
    target.top + target.height + REVEAL_MARGIN - (viewport.top + viewport.height);
  const isTooTall = distanceToBottom > distanceToTop;
  if (isTooTall) {
    // The text box keeps its own caret visible once it covers the viewport.
    return distanceToTop > 0 ? distanceToTop : Math.min(distanceToBottom, 0);
  }
  return distanceToTop < 0 ? distanceToTop : Math.max(distanceToBottom, 0);
}

/** Scrolls a list of items with unknown heights to an item or to a mounted view. */
export function useListScrolling(anchorOffset: number): ListScrolling {
  const listRef = useRef<FlatList<FormItem>>(null);
  const viewportRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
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
      const [target, viewport, anchor] = await Promise.all(
        [view, viewportRef.current, anchorRef.current].map(measureExtent),
      );
      const distance = getRevealDistance(target, { top: viewport.top, height: viewportHeight });
      if (distance !== 0 && viewportHeight > 0) {
        const currentOffset = viewport.top - anchor.top + anchorOffset;
        listRef.current?.scrollToOffset({ offset: Math.max(currentOffset + distance, 0) });
      }
    },
    [anchorOffset, viewportHeight],
  );

  return {
    anchorRef,
    revealView,
    scrollToItem,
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
      onScrollBeginDrag: () => clearTimeout(retryTimer.current),
    },
  };
}
