import { useApprovalCount } from '../../hooks/workflow/useApprovals';
import { useNotifiedAlertCount } from '../../hooks/workflow/useDeliveries';
import { DeliveryScreen } from '../../screens/admin/DeliveryScreen';
import {
  DeliveryTargetScreen,
  NewDeliveryTargetScreen,
} from '../../screens/admin/DeliveryTargetScreen';
import { WorkflowBuilderScreen } from '../../screens/admin/WorkflowBuilderScreen';
import { WorkflowsScreen } from '../../screens/admin/WorkflowsScreen';
import { ApprovalScreen } from '../../screens/approvals/ApprovalScreen';
import { ApprovalsScreen } from '../../screens/approvals/ApprovalsScreen';
import type { TargetKind } from '../../utils/workflow/targetKinds';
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
    component: ApprovalsScreen,
    access: ['manager'],
    menuItem: { icon: 'fact-check', group: 'work', order: 20, useBadgeCount: useApprovalCount },
  },
  {
    name: 'Approval',
    title: 'Approval',
    path: 'approvals/:approvalId',
    component: ApprovalScreen,
    access: ['manager'],
  },
  {
    name: 'Workflows',
    title: 'Workflows',
    path: 'workflows',
    component: WorkflowsScreen,
    access: ['admin'],
    menuItem: { icon: 'alt-route', group: 'admin', order: 20 },
  },
  {
    name: 'WorkflowBuilder',
    title: 'Workflow',
    path: 'workflows/:templateId',
    component: WorkflowBuilderScreen,
    access: ['admin'],
  },
  {
    name: 'Delivery',
    title: 'Delivery',
    path: 'delivery',
    component: DeliveryScreen,
    access: ['admin'],
    menuItem: { icon: 'send', group: 'admin', order: 40, useBadgeCount: useNotifiedAlertCount },
  },
  {
    name: 'DeliveryTarget',
    title: 'Delivery target',
    path: 'delivery/targets/:targetId',
    component: DeliveryTargetScreen,
    access: ['admin'],
  },
  {
    name: 'NewDeliveryTarget',
    title: 'New delivery target',
    path: 'delivery/new/:kind',
    component: NewDeliveryTargetScreen,
    access: ['admin'],
  },
];
