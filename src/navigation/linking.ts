import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { ScreenDefinition, ScreenParams } from './types';

/** Addresses are for the browser; the phone apps register no link scheme. */
const PREFIXES: string[] = [];
const BASE_PATH = 'app';

function getPaths(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(screen => [screen.name, screen.path]));
}

export function createSignedOutLinking(screens: ScreenDefinition[]): LinkingOptions<ParamListBase> {
  return {
    prefixes: PREFIXES,
    config: { path: BASE_PATH, initialRouteName: 'SignIn', screens: getPaths(screens) },
  };
}

export type DrawerParams = { Workspace: NavigatorScreenParams<ScreenParams> };

export function createSignedInLinking(screens: ScreenDefinition[]): LinkingOptions<DrawerParams> {
  const stackConfig = { initialRouteName: 'Inbox' as const, screens: getPaths(screens) };
  return { prefixes: PREFIXES, config: { path: BASE_PATH, screens: { Workspace: stackConfig } } };
}
