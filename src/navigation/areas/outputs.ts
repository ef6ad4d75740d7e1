import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type OutputsParams = {
  OutputFormats: undefined;
  /** Without `formatId` it creates a format, for `templateId` or from `copiedFormatId` if given. */
  OutputFormatEditor:
    { formatId?: string; copiedFormatId?: string; templateId?: string } | undefined;
  StoredOutput: { outputId: string; title?: string };
};

export const outputsScreens: ScreenDefinition[] = [
  {
    name: 'OutputFormats',
    title: 'Output formats',
    path: 'output-formats',
    component: createLazyScreen(
      () => import('../../screens/admin/OutputFormatsScreen'),
      'OutputFormatsScreen',
    ),
    access: ['admin'],
    menuItem: { icon: 'description', group: 'admin', order: 30 },
  },
  {
    name: 'OutputFormatEditor',
    title: 'Output format',
    path: 'output-formats/edit',
    component: createLazyScreen(
      () => import('../../screens/admin/OutputFormatEditorScreen'),
      'OutputFormatEditorScreen',
    ),
    access: ['admin'],
    isFullScreen: true,
  },
  {
    name: 'StoredOutput',
    title: 'Document',
    path: 'documents/:outputId',
    component: createLazyScreen(
      () => import('../../screens/outputs/StoredOutputScreen'),
      'StoredOutputScreen',
    ),
    access: 'everyone',
  },
];
