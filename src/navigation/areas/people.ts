import type { ScreenDefinition } from '../types';

export type PeopleParams = Record<never, undefined>;

export const peopleScreens: ScreenDefinition[] = [];
