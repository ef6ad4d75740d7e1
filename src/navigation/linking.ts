import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { ScreenDefinition } from './types';

const PREFIXES = ['triplicate://'];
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

type SignedInParams = { Workspace: { screen: 'Inbox' } };

export function createSignedInLinking(screens: ScreenDefinition[]): LinkingOptions<SignedInParams> {
  const stackConfig = { initialRouteName: 'Inbox', screens: getPaths(screens) };
  return { prefixes: PREFIXES, config: { path: BASE_PATH, screens: { Workspace: stackConfig } } };
}
