import {
  CommonActions,
  NavigationContainerRefContext,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import type { ScreenName } from './types';

/**
 * Returns a function that opens a menu screen in the stack of the drawer route `stackRouteKey`.
 *
 * It dispatches to the stack itself: navigating through the drawer's nested params removes screens
 * without the `beforeRemove` event, on which a screen asks about its unsaved changes.
 */
export function useMenuNavigation(stackRouteKey: string): (name: ScreenName) => void {
  const container = useContext(NavigationContainerRefContext);
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[stackRouteKey]?.preventRemove;

  return function openMenuScreen(name) {
    if (hasUnsavedChanges && container?.getCurrentRoute()?.name !== name) {
      // The edited screen is removed, not covered, so that it asks now and no sign-out discards it.
      const routes = name === 'Inbox' ? [{ name }] : [{ name: 'Inbox' }, { name }];
      container?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    } else {
      container?.dispatch(CommonActions.navigate(name, undefined, { pop: true }));
    }
  };
}
