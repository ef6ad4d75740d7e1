import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IconName } from '../components/base';
import type { User } from '../services/api/apiTypes';
import type { EditorParams } from './areas/editor';
import type { FormsParams } from './areas/forms';
import type { OfficeParams } from './areas/office';
import type { OutputsParams } from './areas/outputs';
import type { PeopleParams } from './areas/people';
import type { TemplatesParams } from './areas/templates';
import type { WorkflowParams } from './areas/workflow';

/** Every screen is in one stack, so any screen can navigate to any other by name. */
export type ScreenParams = FormsParams &
  EditorParams &
  TemplatesParams &
  WorkflowParams &
  OutputsParams &
  PeopleParams &
  OfficeParams;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export interface MenuItem {
  icon: IconName;
  group: 'work' | 'admin' | 'footer';
  /** Items of a group are sorted by this number. */
  order: number;
  /** Runs for as long as a user who may open the screen is signed in. */
  useBadgeCount?: () => number;
}

interface ScreenDefinitionOf<Name extends ScreenName> {
  name: Name;
  /** The menu label and the browser tab's title. */
  title: string;
  /** The address below /app/, with `:name` for a parameter. */
  path: string;
  component: React.ComponentType<ScreenProps<Name>>;
  /** `signedOut` screens are the only ones available without a session. */
  access: 'signedOut' | 'everyone' | readonly User['role'][];
  menuItem?: MenuItem;
  /** Hides the drawer, as the editor and the builder do. */
  isFullScreen?: boolean;
}

export type ScreenDefinition = { [Name in ScreenName]: ScreenDefinitionOf<Name> }[ScreenName];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
