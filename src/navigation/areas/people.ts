import { AcceptInvitationScreen } from '../../screens/account/AcceptInvitationScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { OrganisationScreen } from '../../screens/admin/OrganisationScreen';
import { UsersScreen } from '../../screens/admin/UsersScreen';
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
    component: ForgotPasswordScreen,
    access: 'signedOut',
  },
  {
    name: 'AcceptInvitation',
    title: 'Choose your password',
    path: 'set-password',
    component: AcceptInvitationScreen,
    access: 'signedOut',
  },
  {
    name: 'ChangePassword',
    title: 'Change password',
    path: 'change-password',
    component: ChangePasswordScreen,
    access: 'everyone',
  },
  {
    name: 'Users',
    title: 'Users',
    path: 'users',
    component: UsersScreen,
    access: ['admin'],
    menuItem: { icon: 'group', group: 'admin', order: 50 },
  },
  {
    name: 'Organisation',
    title: 'Organisation',
    path: 'organisation',
    component: OrganisationScreen,
    access: ['admin'],
    menuItem: { icon: 'business', group: 'admin', order: 70 },
  },
];
