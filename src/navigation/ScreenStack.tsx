import {
  type NavigationState,
  usePreventRemoveContext,
  type ParamListBase,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { createContext, Suspense, useContext } from 'react';
import { RecoveryBoundary } from '../components/status/RecoveryBoundary';
import { LoadingScreen } from '../screens/LoadingScreen';
import { findScreen } from './screenRegistry';
import type { ScreenDefinition, ScreenName } from './types';

const Stack = createNativeStackNavigator();

/** The key of the last menu screen in the stack. */
const CurrentMenuRouteContext = createContext<string | undefined>(undefined);

function renderStackLayout({
  state,
  children,
}: React.PropsWithChildren<{ state: NavigationState }>): React.JSX.Element {
  const menuRoute = state.routes.filter(route => findScreen(route.name)?.menuItem).at(-1);
  return <CurrentMenuRouteContext value={menuRoute?.key}>{children}</CurrentMenuRouteContext>;
}

/**
 * Unmounts a menu screen under a later one, so that each visit starts with current data. A screen
 * with unsaved changes stays mounted.
 */
function MenuScreenLayout({
  routeKey,
  children,
}: React.PropsWithChildren<{ routeKey: string }>): React.ReactNode {
  const isSuperseded = useContext(CurrentMenuRouteContext) !== routeKey;
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove;
  return isSuperseded && !hasUnsavedChanges ? null : children;
}

function renderScreenLayout({
  route,
  navigation,
  children,
}: NativeStackScreenProps<ParamListBase> & { children: React.ReactNode }): React.JSX.Element {
  const screen = findScreen(route.name);
  return (
    <RecoveryBoundary onRecover={() => navigation.canGoBack() && navigation.goBack()}>
      <Suspense fallback={<LoadingScreen />}>
        {screen?.menuItem ? (
          <MenuScreenLayout routeKey={route.key}>{children}</MenuScreenLayout>
        ) : (
          children
        )}
      </Suspense>
    </RecoveryBoundary>
  );
}

interface ScreenStackProps {
  screens: ScreenDefinition[];
  initialRouteName: ScreenName;
}

export function ScreenStack({ screens, initialRouteName }: ScreenStackProps): React.JSX.Element {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      layout={renderStackLayout}
      screenLayout={renderScreenLayout}
    >
      {screens.map(({ name, title, component, menuItem, isFullScreen }) => (
        <Stack.Screen
          key={name}
          name={name}
          // ScreenDefinition has already matched each component to its name.
          component={component as React.ComponentType}
          options={{
            title,
            animation: menuItem ? 'none' : 'default',
            // A swipe from the edge opens the drawer, or draws on a full-screen surface.
            gestureEnabled: !menuItem && !isFullScreen,
          }}
        />
      ))}
    </Stack.Navigator>
  );
}
