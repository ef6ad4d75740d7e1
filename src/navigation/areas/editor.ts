import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition, ScreenProps } from '../types';

export type EditorParams = {
  FormEditor: { formId: string };
  FormHistory: { formId: string };
};

export const LazyFormEditorScreen = createLazyScreen<'FormEditorScreen', ScreenProps<'FormEditor'>>(
  () => import('../../screens/FormEditorScreen'),
  'FormEditorScreen',
);

export const editorScreens: ScreenDefinition[] = [
  {
    name: 'FormEditor',
    title: 'Form',
    path: 'forms/:formId',
    component: LazyFormEditorScreen,
    access: 'everyone',
    isFullScreen: true,
  },
  {
    name: 'FormHistory',
    title: 'Form history',
    path: 'forms/:formId/history',
    component: createLazyScreen(
      () => import('../../screens/FormHistoryScreen'),
      'FormHistoryScreen',
    ),
    access: 'everyone',
    isFullScreen: true,
  },
];
