import { OutputFormatEditorScreen } from '../../screens/admin/OutputFormatEditorScreen';
import { OutputFormatsScreen } from '../../screens/admin/OutputFormatsScreen';
import { StoredOutputScreen } from '../../screens/outputs/StoredOutputScreen';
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
    component: OutputFormatsScreen,
    access: ['admin'],
    menuItem: { icon: 'description', group: 'admin', order: 30 },
  },
  {
    name: 'OutputFormatEditor',
    title: 'Output format',
    path: 'output-formats/edit',
    component: OutputFormatEditorScreen,
    access: ['admin'],
    isFullScreen: true,
  },
  {
    name: 'StoredOutput',
    title: 'Document',
    path: 'documents/:outputId',
    component: StoredOutputScreen,
    access: 'everyone',
  },
];
