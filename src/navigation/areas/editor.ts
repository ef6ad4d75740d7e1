import { FormEditorScreen } from '../../screens/FormEditorScreen';
import { FormHistoryScreen } from '../../screens/FormHistoryScreen';
import type { ScreenDefinition } from '../types';

export type EditorParams = {
  FormEditor: { formId: string };
  FormHistory: { formId: string };
};

export const editorScreens: ScreenDefinition[] = [
  {
    name: 'FormEditor',
    title: 'Form',
    path: 'forms/:formId',
    component: FormEditorScreen,
    access: 'everyone',
    isFullScreen: true,
  },
  {
    name: 'FormHistory',
    title: 'Form history',
    path: 'forms/:formId/history',
    component: FormHistoryScreen,
    access: 'everyone',
    isFullScreen: true,
  },
];
