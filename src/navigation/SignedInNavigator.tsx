import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../config/theme';
import { useAutoSync } from '../hooks/useAutoSync';
import { useCloseConfirmation } from '../hooks/useCloseConfirmation';
import { useLayout } from '../hooks/useLayout';
import { useSyncToasts } from '../hooks/useSyncToasts';
import { useWorkspace } from '../hooks/useWorkspace';
import { useAccount, useSyncStatus } from '../hooks/useWorkspaceState';
import { containerProps } from './containerProps';
import { createSignedInLinking, type DrawerParams } from './linking';
import { findScreen, getScreensForRole } from './screenRegistry';
import { ScreenStack } from './ScreenStack';
import { SideNavigation } from './SideNavigation';
import type { ScreenDefinition } from './types';
import { useEditorPreload } from './useEditorPreload';

const Drawer = createDrawerNavigator();

function usePermittedScreens(): ScreenDefinition[] {
  const { role } = useAccount().user;
  return useMemo(() => getScreensForRole(role), [role]);
}

function WorkspaceStack(): React.JSX.Element {
  return <ScreenStack screens={usePermittedScreens()} initialRouteName="Inbox" />;
}

function renderDrawerContent(props: DrawerContentComponentProps): React.JSX.Element {
  return <SideNavigation {...props} />;
}

export function SignedInNavigator(): React.JSX.Element {
  const { hasPermanentDrawer } = useLayout();
  const workspace = useWorkspace();
  const navigationRef = useNavigationContainerRef<DrawerParams>();
  const screens = usePermittedScreens();
  const linking = useMemo(() => createSignedInLinking(screens), [screens]);
  useSyncToasts();
  useAutoSync();
  useCloseConfirmation(useSyncStatus(status => status.hasSaveFailed));
  useEditorPreload();

  /** The system can end the process behind the camera; the user then returns to the same form. */
  function reopenLastForm(): void {
    const formId = workspace.getLastOpenFormId();
    if (formId !== null && navigationRef.getCurrentRoute()?.name === 'Inbox') {
      navigationRef.navigate('Workspace', { screen: 'FormEditor', params: { formId } });
    }
  }

  return (
    <NavigationContainer
      {...containerProps}
      ref={navigationRef}
      linking={linking}
      onReady={reopenLastForm}
    >
      <Drawer.Navigator
        drawerContent={renderDrawerContent}
        screenOptions={({ route }) => {
          const screen = findScreen(getFocusedRouteNameFromRoute(route) ?? 'Inbox');
          return {
            headerShown: false,
            drawerType: hasPermanentDrawer && !screen?.isFullScreen ? 'permanent' : 'front',
            swipeEnabled: screen?.menuItem !== undefined,
            drawerStyle: styles.drawer,
            overlayColor: colors.scrim,
            overlayAccessibilityLabel: 'Close menu',
          };
        }}
      >
        <Drawer.Screen name="Workspace" component={WorkspaceStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: sizes.drawer,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.drawer,
  },
});
