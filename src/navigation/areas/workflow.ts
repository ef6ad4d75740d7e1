import { useNotifiedAlertCount } from '../../hooks/workflow/useDeliveries';
import { DeliveryScreen } from '../../screens/admin/DeliveryScreen';
import {
  DeliveryTargetScreen,
  NewDeliveryTargetScreen,
} from '../../screens/admin/DeliveryTargetScreen';
import type { TargetKind } from '../../utils/workflow/targetKinds';
import type { ScreenDefinition } from '../types';

export type WorkflowParams = {
  Delivery: undefined;
  DeliveryTarget: { targetId: string };
  NewDeliveryTarget: { kind: TargetKind; templateId?: string };
};

export const workflowScreens: ScreenDefinition[] = [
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
