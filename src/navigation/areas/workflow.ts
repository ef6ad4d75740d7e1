import { useApprovalCount } from '../../hooks/workflow/useApprovals';
import { useNotifiedAlertCount } from '../../hooks/workflow/useDeliveries';
import type { TargetKind } from '../../utils/workflow/targetKinds';
import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type WorkflowParams = {
  Approvals: undefined;
  Approval: { approvalId: string };
  Workflows: undefined;
  WorkflowBuilder: { templateId: string };
  Delivery: undefined;
  DeliveryTarget: { targetId: string };
  NewDeliveryTarget: { kind: TargetKind; templateId?: string };
};

export const workflowScreens: ScreenDefinition[] = [
  {
    name: 'Approvals',
    title: 'Approvals',
    path: 'approvals',
    component: createLazyScreen(
      () => import('../../screens/approvals/ApprovalsScreen'),
      'ApprovalsScreen',
    ),
    access: ['manager'],
    menuItem: { icon: 'fact-check', group: 'work', order: 20, useBadgeCount: useApprovalCount },
  },
  {
    name: 'Approval',
    title: 'Approval',
    path: 'approvals/:approvalId',
    component: createLazyScreen(
      () => import('../../screens/approvals/ApprovalScreen'),
      'ApprovalScreen',
    ),
    access: ['manager'],
  },
  {
    name: 'Workflows',
    title: 'Workflows',
    path: 'workflows',
    component: createLazyScreen(
      () => import('../../screens/admin/WorkflowsScreen'),
      'WorkflowsScreen',
    ),
    access: ['admin'],
    menuItem: { icon: 'alt-route', group: 'admin', order: 20 },
  },
  {
    name: 'WorkflowBuilder',
    title: 'Workflow',
    path: 'workflows/:templateId',
    component: createLazyScreen(
      () => import('../../screens/admin/WorkflowBuilderScreen'),
      'WorkflowBuilderScreen',
    ),
    access: ['admin'],
  },
  {
    name: 'Delivery',
    title: 'Delivery',
    path: 'delivery',
    component: createLazyScreen(
      () => import('../../screens/admin/DeliveryScreen'),
      'DeliveryScreen',
    ),
    access: ['admin'],
    menuItem: { icon: 'send', group: 'admin', order: 40, useBadgeCount: useNotifiedAlertCount },
  },
  {
    name: 'DeliveryTarget',
    title: 'Delivery target',
    path: 'delivery/targets/:targetId',
    component: createLazyScreen(
      () => import('../../screens/admin/DeliveryTargetScreen'),
      'DeliveryTargetScreen',
    ),
    access: ['admin'],
  },
  {
    name: 'NewDeliveryTarget',
    title: 'New delivery target',
    path: 'delivery/new/:kind',
    component: createLazyScreen(
      () => import('../../screens/admin/DeliveryTargetScreen'),
      'NewDeliveryTargetScreen',
    ),
    access: ['admin'],
  },
];
