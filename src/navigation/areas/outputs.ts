import { StoredOutputScreen } from '../../screens/outputs/StoredOutputScreen';
import type { ScreenDefinition } from '../types';

export type OutputsParams = {
  StoredOutput: { outputId: string; title?: string };
};

export const outputsScreens: ScreenDefinition[] = [
  {
    name: 'StoredOutput',
    title: 'Document',
    path: 'documents/:outputId',
    component: StoredOutputScreen,
    access: 'everyone',
  },
];
