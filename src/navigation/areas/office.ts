import type { ScreenDefinition } from '../types';

export type OfficeParams = Record<never, undefined>;

export const officeScreens: ScreenDefinition[] = [];
