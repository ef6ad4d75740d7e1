import { AssignJobScreen } from '../../screens/office/AssignJobScreen';
import { BulkDispatchScreen } from '../../screens/office/BulkDispatchScreen';
import { DispatchScreen } from '../../screens/office/DispatchScreen';
import { LookupImportScreen } from '../../screens/office/LookupImportScreen';
import { LookupListScreen } from '../../screens/office/LookupListScreen';
import { LookupListsScreen } from '../../screens/office/LookupListsScreen';
import { ReportScreen } from '../../screens/office/ReportScreen';
import { ReportsScreen } from '../../screens/office/ReportsScreen';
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
    component: DispatchScreen,
    access: DISPATCH_ROLES,
    menuItem: { icon: 'assignment-ind', group: 'work', order: 30 },
  },
  {
    name: 'AssignJob',
    title: 'New job',
    path: 'dispatch/jobs/:formId',
    component: AssignJobScreen,
    access: DISPATCH_ROLES,
  },
  {
    name: 'BulkDispatch',
    title: 'Bulk dispatch',
    path: 'dispatch/bulk',
    component: BulkDispatchScreen,
    access: DISPATCH_ROLES,
  },
  {
    name: 'LookupLists',
    title: 'Lookup lists',
    path: 'lookup-lists',
    component: LookupListsScreen,
    access: DATA_ROLES,
    menuItem: { icon: 'list-alt', group: 'work', order: 50 },
  },
  {
    name: 'LookupImport',
    title: 'Import a list',
    path: 'lookup-lists/import',
    component: LookupImportScreen,
    access: DATA_ROLES,
  },
  {
    name: 'LookupList',
    title: 'Lookup list',
    path: 'lookup-lists/:listId',
    component: LookupListScreen,
    access: DATA_ROLES,
  },
  {
    name: 'Reports',
    title: 'Reports',
    path: 'reports',
    component: ReportsScreen,
    access: DATA_ROLES,
    menuItem: { icon: 'bar-chart', group: 'admin', order: 60 },
  },
  {
    name: 'Report',
    title: 'Report',
    path: 'reports/:templateId',
    component: ReportScreen,
    access: DATA_ROLES,
  },
];
