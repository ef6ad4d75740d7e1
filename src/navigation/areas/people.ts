import { createLazyScreen } from '../createLazyScreen';
import type { ScreenDefinition } from '../types';

export type PeopleParams = {
  ForgotPassword: undefined;
  /** `code` comes from the link in an invitation or reset email. */
  AcceptInvitation: { code?: string } | undefined;
  ChangePassword: undefined;
  Users: undefined;
  Organisation: undefined;
};

export const peopleScreens: ScreenDefinition[] = [
  {
    name: 'ForgotPassword',
    title: 'Forgot password',
    path: 'forgot-password',
    component: createLazyScreen(
      () => import('../../screens/account/ForgotPasswordScreen'),
      'ForgotPasswordScreen',
    ),
    access: 'signedOut',
  },
  {
    name: 'AcceptInvitation',
    title: 'Choose your password',
    path: 'set-password',
    component: createLazyScreen(
      () => import('../../screens/account/AcceptInvitationScreen'),
      'AcceptInvitationScreen',
    ),
    access: 'signedOut',
  },
  {
    name: 'ChangePassword',
    title: 'Change password',
    path: 'settings/password',
    component: createLazyScreen(
      () => import('../../screens/account/ChangePasswordScreen'),
      'ChangePasswordScreen',
    ),
    access: 'everyone',
  },
  {
    name: 'Users',
    title: 'Users',
    path: 'users',
    component: createLazyScreen(() => import('../../screens/admin/UsersScreen'), 'UsersScreen'),
    access: ['admin'],
    menuItem: { icon: 'group', group: 'admin', order: 50 },
  },
  {
    name: 'Organisation',
    title: 'Organisation',
    path: 'organisation',
    component: createLazyScreen(
      () => import('../../screens/admin/OrganisationScreen'),
      'OrganisationScreen',
    ),
    access: ['admin'],
    menuItem: { icon: 'business', group: 'admin', order: 70 },
  },
];
