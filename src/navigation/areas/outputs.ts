import type { ScreenDefinition } from '../types';

export type OutputsParams = Record<never, undefined>;

export const outputsScreens: ScreenDefinition[] = [];
