import { createContext, useContext, useLayoutEffect, useState } from 'react';

const CountContext = createContext(0);
const SetCountContext = createContext<React.Dispatch<React.SetStateAction<number>> | null>(null);

/** Counts the "You are offline" states in a screen, so that its banner does not repeat them. */
export function OfflineStateTracker({ children }: React.PropsWithChildren): React.JSX.Element {
  const [count, setCount] = useState(0);
  return (
    <SetCountContext value={setCount}>
      <CountContext value={count}>{children}</CountContext>
    </SetCountContext>
  );
}

/** Counts the calling component while `isShown` is true. */
export function useTrackOfflineState(isShown: boolean): void {
  const setCount = useContext(SetCountContext);
  useLayoutEffect(() => {
    if (!isShown) {
      return undefined;
    }
    setCount?.(count => count + 1);
    return () => setCount?.(count => count - 1);
  }, [isShown, setCount]);
}

export function useHasOfflineState(): boolean {
  return useContext(CountContext) > 0;
}
