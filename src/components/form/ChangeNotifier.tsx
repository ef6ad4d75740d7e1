import { startTransition, useEffect, useLayoutEffect, useState } from 'react';
import { useFormViewContext } from './FormViewContext';

/**
 * Tells the form's components of each change. During typing it does so in a transition, so that the
 * character is painted before the totals, rules and progress that depend on it are rendered.
 */
export function ChangeNotifier(): null {
  const { session, scopedStores, viewStore } = useFormViewContext();
  const [keystrokeCount, setKeystrokeCount] = useState(0);

  useEffect(
    () =>
      session.store.subscribe((state, previous) => {
        scopedStores.recordChange(previous, state);
        if (viewStore.getState().typingKey === null) {
          scopedStores.notifySubscribers();
        } else {
          startTransition(() => setKeystrokeCount(count => count + 1));
        }
      }),
    [session, scopedStores, viewStore],
  );
  useLayoutEffect(() => scopedStores.notifySubscribers(), [scopedStores, keystrokeCount]);
  return null;
}
