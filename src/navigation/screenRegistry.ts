import type { User } from '../services/api/apiTypes';
import { editorScreens } from './areas/editor';
import { formsScreens } from './areas/forms';
import { officeScreens } from './areas/office';
import { outputsScreens } from './areas/outputs';
import { peopleScreens } from './areas/people';
import { templatesScreens } from './areas/templates';
import { workflowScreens } from './areas/workflow';
import type { ScreenDefinition } from './types';

const allScreens: ScreenDefinition[] = [
  ...formsScreens,
  ...editorScreens,
  ...templatesScreens,
  ...workflowScreens,
  ...outputsScreens,
  ...peopleScreens,
  ...officeScreens,
];

export const signedOutScreens = allScreens.filter(screen => screen.access === 'signedOut');

export function getScreensForRole(role: User['role']): ScreenDefinition[] {
  return allScreens.filter(
    ({ access }) => access === 'everyone' || (access !== 'signedOut' && access.includes(role)),
  );
}

export function findScreen(name: string | undefined): ScreenDefinition | undefined {
  return allScreens.find(screen => screen.name === name);
}

/** Returns the menu screen that `name` belongs to: itself, or the one whose address it extends. */
export function findMenuScreen(name: string): ScreenDefinition | undefined {
  const [firstSegment] = findScreen(name)?.path.split('/') ?? [];
  return allScreens.find(screen => screen.menuItem && screen.path === firstSegment);
}
