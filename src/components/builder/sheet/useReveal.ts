import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useBuilderContext } from '../BuilderContext';

/** Lets the inspector open and the sheet settle before the view is measured. */
const SETTLE_DELAY_MS = 100;

/** Returns a ref for a view that scrolls into sight when it is selected or `position` changes. */
export function useReveal(
  isSelected: boolean,
  position: number | string,
): React.RefObject<View | null> {
  const { dragController } = useBuilderContext();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!isSelected) {
      return undefined;
    }
    const timer = setTimeout(
      () => viewRef.current && void dragController.revealView(viewRef.current),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isSelected, position, dragController]);
  return viewRef;
}
