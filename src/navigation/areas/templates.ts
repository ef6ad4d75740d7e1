import { NewTemplateScreen } from '../../screens/admin/NewTemplateScreen';
import { TemplateBuilderScreen } from '../../screens/admin/TemplateBuilderScreen';
import { TemplatesScreen } from '../../screens/admin/TemplatesScreen';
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
    component: TemplatesScreen,
    access: ['admin'],
    menuItem: { icon: 'dashboard-customize', group: 'admin', order: 10 },
  },
  {
    name: 'NewTemplate',
    title: 'New template',
    path: 'new-template',
    component: NewTemplateScreen,
    access: ['admin'],
  },
  {
    name: 'TemplateBuilder',
    title: 'Template builder',
    path: 'templates/:templateId',
    component: TemplateBuilderScreen,
    access: ['admin'],
    isFullScreen: true,
  },
];
