import type { ScreenDefinition } from '../types';

export type WorkflowParams = Record<never, undefined>;

export const workflowScreens: ScreenDefinition[] = [];
