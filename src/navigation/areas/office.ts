import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type OfficeParams = {
  Dispatch: undefined;
  AssignJob: { formId: string };
  BulkDispatch: undefined;
  LookupLists: undefined;
  LookupList: { listId: string };
  /** With `listId`, the file replaces the rows of that list. */
  LookupImport: { listId?: string } | undefined;
  Reports: undefined;
  Report: { templateId: string; reportId?: string };
};

const DISPATCH_ROLES = ['office', 'manager', 'admin'] as const;
const DATA_ROLES = ['office', 'admin'] as const;

export const officeScreens: ScreenDefinition[] = [
  {
    name: 'Dispatch',
    title: 'Dispatch',
    path: 'dispatch',
    component: createLazyScreen(
      () => import('../../screens/office/DispatchScreen'),
      'DispatchScreen',
    ),
    access: DISPATCH_ROLES,
    menuItem: { icon: 'assignment-ind', group: 'work', order: 30 },
  },
  {
    name: 'AssignJob',
    title: 'New job',
    path: 'dispatch/jobs/:formId',
    component: createLazyScreen(
      () => import('../../screens/office/AssignJobScreen'),
      'AssignJobScreen',
    ),
    access: DISPATCH_ROLES,
  },
  {
    name: 'BulkDispatch',
    title: 'Bulk dispatch',
    path: 'dispatch/bulk',
    component: createLazyScreen(
      () => import('../../screens/office/BulkDispatchScreen'),
      'BulkDispatchScreen',
    ),
    access: DISPATCH_ROLES,
  },
  {
    name: 'LookupLists',
    title: 'Lookup lists',
    path: 'lookup-lists',
    component: createLazyScreen(
      () => import('../../screens/office/LookupListsScreen'),
      'LookupListsScreen',
    ),
    access: DATA_ROLES,
    menuItem: { icon: 'list-alt', group: 'work', order: 50 },
  },
  {
    name: 'LookupImport',
    title: 'Import a list',
    path: 'lookup-lists/import',
    component: createLazyScreen(
      () => import('../../screens/office/LookupImportScreen'),
      'LookupImportScreen',
    ),
    access: DATA_ROLES,
  },
  {
    name: 'LookupList',
    title: 'Lookup list',
    path: 'lookup-lists/:listId',
    component: createLazyScreen(
      () => import('../../screens/office/LookupListScreen'),
      'LookupListScreen',
    ),
    access: DATA_ROLES,
  },
  {
    name: 'Reports',
    title: 'Reports',
    path: 'reports',
    component: createLazyScreen(
      () => import('../../screens/office/ReportsScreen'),
      'ReportsScreen',
    ),
    access: DATA_ROLES,
    menuItem: { icon: 'bar-chart', group: 'admin', order: 60 },
  },
  {
    name: 'Report',
    title: 'Report',
    path: 'reports/:templateId',
    component: createLazyScreen(() => import('../../screens/office/ReportScreen'), 'ReportScreen'),
    access: DATA_ROLES,
  },
];
