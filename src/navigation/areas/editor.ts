import type { ScreenDefinition } from '../types';

export type EditorParams = Record<never, undefined>;

export const editorScreens: ScreenDefinition[] = [];
