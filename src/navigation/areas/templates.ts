import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type TemplatesParams = {
  Templates: undefined;
  NewTemplate: undefined;
  TemplateBuilder: { templateId: string; action?: 'publish' };
};

export const templatesScreens: ScreenDefinition[] = [
  {
    name: 'Templates',
    title: 'Templates',
    path: 'templates',
    component: createLazyScreen(
      () => import('../../screens/admin/TemplatesScreen'),
      'TemplatesScreen',
    ),
    access: ['admin'],
    menuItem: { icon: 'dashboard-customize', group: 'admin', order: 10 },
  },
  {
    name: 'NewTemplate',
    title: 'New template',
    path: 'templates/new',
    component: createLazyScreen(
      () => import('../../screens/admin/NewTemplateScreen'),
      'NewTemplateScreen',
    ),
    access: ['admin'],
  },
  {
    name: 'TemplateBuilder',
    title: 'Template builder',
    path: 'templates/:templateId',
    component: createLazyScreen(
      () => import('../../screens/admin/TemplateBuilderScreen'),
      'TemplateBuilderScreen',
    ),
    access: ['admin'],
    isFullScreen: true,
  },
];
