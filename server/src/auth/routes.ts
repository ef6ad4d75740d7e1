import type { Dependencies } from '../dependencies';
import { getClientAddress } from '../http/clientAddress';
import { defineRoute, jsonBody, jsonResponse, noContentResponse, type App } from '../http/route';
import { ALL_ROLES } from '../users/roles';
import { enqueueAccountEmail } from './accountCodes';
import { changePassword, getAccount, setPasswordWithCode, signIn } from './accounts';
import { createAttemptLimiter, limitFailures } from './rateLimits';
import {
  accountSchema,
  changePasswordRequestSchema,
  loginRequestSchema,
  passwordResetRequestSchema,
  sessionSchema,
  setPasswordRequestSchema,
} from './schemas';
import { revokeSession } from './sessions';

export function registerAuthRoutes(app: App, { db, pool, config }: Dependencies): void {
  // The strictest limit is per account and address, so that one client cannot lock a user out.
  const accountAddressLimiter = createAttemptLimiter(pool, 'accountAddress', 10);
  const addressLimiter = createAttemptLimiter(pool, 'address', 100);
  const accountLimiter = createAttemptLimiter(pool, 'account', 100);
  const resetEmailLimiter = createAttemptLimiter(pool, 'resetEmail', 3);

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/auth/login',
      operationId: 'login',
      summary: 'Exchange an email address and a password for a session token',
      access: 'public',
      request: { body: jsonBody(loginRequestSchema) },
      responses: { 200: jsonResponse(sessionSchema) },
    }),
    async context => {
      const { email, password } = context.req.valid('json');
      const address = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
      const session = await limitFailures(
        [
          [accountAddressLimiter, `${address} ${email}`],
          [addressLimiter, address],
          [accountLimiter, email],
        ],
        () => signIn(db, email, password),
      );
      return context.json(session, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/auth/logout',
      operationId: 'logout',
      summary: 'Revoke the session token',
      access: ALL_ROLES,
      responses: { 204: noContentResponse },
    }),
    async context => {
      await revokeSession(db, context.var.user.tokenHash);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/auth/session',
      operationId: 'getSession',
      summary: 'Get the signed-in user and their organisation',
      access: ALL_ROLES,
      responses: { 200: jsonResponse(accountSchema) },
    }),
    async context => context.json(await getAccount(db, context.var.user), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/auth/password-reset',
      operationId: 'requestPasswordReset',
      summary: 'Email a code if the address has an account; the response is the same either way',
      access: 'public',
      request: { body: jsonBody(passwordResetRequestSchema) },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { email } = context.req.valid('json');
      await addressLimiter.countAttempt(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
      await resetEmailLimiter.countAttempt(email);
      await enqueueAccountEmail(db, email);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/auth/set-password',
      operationId: 'setPassword',
      summary: 'Redeem an invitation or reset code, revoke other sessions and sign in',
      access: 'public',
      request: { body: jsonBody(setPasswordRequestSchema) },
      responses: { 200: jsonResponse(sessionSchema) },
    }),
    async context => {
      const { code, password } = context.req.valid('json');
      const address = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
      const session = await limitFailures([[addressLimiter, address]], () =>
        setPasswordWithCode(db, config, code, password),
      );
      return context.json(session, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/auth/change-password',
      operationId: 'changePassword',
      summary: "Change the signed-in user's password and revoke their other sessions",
      access: ALL_ROLES,
      request: { body: jsonBody(changePasswordRequestSchema) },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { user } = context.var;
      const { currentPassword, newPassword } = context.req.valid('json');
      await limitFailures([[accountAddressLimiter, user.id]], () =>
        changePassword(db, user, currentPassword, newPassword),
      );
      return context.body(null, 204);
    },
  );
}
