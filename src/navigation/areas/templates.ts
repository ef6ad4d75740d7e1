import type { ScreenDefinition } from '../types';

export type TemplatesParams = Record<never, undefined>;

export const templatesScreens: ScreenDefinition[] = [];
