import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Like zustand's `useStore`, but a change does not render a screen that is under another one. The
 * screen catches up when it regains the focus. `select` must return a part of the state as it is.
 */
export function useStoreWhileFocused<State, Selection>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Selection,
): Selection {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && notify());
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
