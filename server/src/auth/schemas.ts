import { z } from '@hono/zod-openapi';
import { organisationSchema } from '../organisations/schemas';
import { emailSchema, userSchema } from '../users/schemas';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const loginRequestSchema = z
  .object({ email: z.string().trim().toLowerCase().max(254), password: passwordSchema })
  .openapi('LoginRequest');

export const accountSchema = z
  .object({ user: userSchema, organisation: organisationSchema })
  .openapi('Account');

export const sessionSchema = z
  .object({ token: z.string(), ...accountSchema.shape })
  .openapi('Session');

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .openapi('PasswordResetRequest');

export const setPasswordRequestSchema = z
  .object({ code: z.string().max(100), password: newPasswordSchema })
  .openapi('SetPasswordRequest');

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .openapi('ChangePasswordRequest');

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
