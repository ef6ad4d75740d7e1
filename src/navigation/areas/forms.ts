import { useInboxCount } from '../../hooks/useWorkspaceState';
import { InboxScreen } from '../../screens/InboxScreen';
import { NewFormScreen } from '../../screens/NewFormScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { SubmittedScreen } from '../../screens/SubmittedScreen';
import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type FormsParams = {
  SignIn: undefined;
  Inbox: undefined;
  NewForm: undefined;
  Submitted: undefined;
  SubmittedForm: { formId: string };
  Settings: undefined;
};

export const formsScreens: ScreenDefinition[] = [
  {
    name: 'SignIn',
    title: 'Sign in',
    path: 'sign-in',
    component: SignInScreen,
    access: 'signedOut',
  },
  {
    name: 'Inbox',
    title: 'Inbox',
    path: 'inbox',
    component: InboxScreen,
    access: 'everyone',
    menuItem: { icon: 'inbox', group: 'work', order: 10, useBadgeCount: useInboxCount },
  },
  {
    name: 'NewForm',
    title: 'New form',
    path: 'new-form',
    component: NewFormScreen,
    access: 'everyone',
  },
  {
    name: 'Submitted',
    title: 'Submitted',
    path: 'submitted',
    component: SubmittedScreen,
    access: 'everyone',
    menuItem: { icon: 'archive', group: 'work', order: 40 },
  },
  {
    name: 'SubmittedForm',
    title: 'Submitted form',
    path: 'submitted/:formId',
    component: createLazyScreen(
      () => import('../../screens/SubmittedFormScreen'),
      'SubmittedFormScreen',
    ),
    access: 'everyone',
  },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    component: SettingsScreen,
    access: 'everyone',
    menuItem: { icon: 'settings', group: 'footer', order: 10 },
  },
];
