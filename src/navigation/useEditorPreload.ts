import { useEffect } from 'react';
import { LazyFormEditorScreen } from './areas/editor';

const PRELOAD_DELAY_MS = 500;

/** Loads the editor's code after the first screen has been shown. */
export function useEditorPreload(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      // Opening the editor loads it again and reports a failure.
      LazyFormEditorScreen.preloadScreen().catch(() => undefined);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
