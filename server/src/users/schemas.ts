import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, nameSchema } from '../http/schemas';
import { ALL_ROLES } from './roles';

const roleSchema = z.enum(ALL_ROLES).openapi('Role');

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const userSchema = z
  .object({ id: idSchema, email: z.string(), displayName: z.string(), role: roleSchema })
  .openapi('User');

export const managedUserSchema = z
  .object({
    ...userSchema.shape,
    status: z.enum(['invited', 'active', 'deactivated']),
    lastSyncAt: instantSchema.nullable(),
  })
  .openapi('ManagedUser');

export const invitationRequestSchema = z
  .object({ email: emailSchema, displayName: nameSchema, role: roleSchema })
  .openapi('InvitationRequest');

export const accountCodeSchema = z
  .object({
    user: managedUserSchema,
    code: z.string().describe('Single-use; sets the password through POST /auth/set-password'),
    link: z.string(),
    expiresAt: instantSchema,
  })
  .openapi('AccountCode');

const successorsShape = {
  formRecipientId: idSchema.nullish().describe('Takes the open forms'),
  approverId: idSchema.nullish().describe('Takes the routes and pending approvals'),
};

export const deactivationSchema = z.object(successorsShape).openapi('Deactivation');

export const userUpdateSchema = z
  .object({ displayName: nameSchema, role: roleSchema, ...successorsShape })
  .openapi('UserUpdate');

export const workloadSchema = z
  .object({ formCount: z.int(), routeCount: z.int(), approvalCount: z.int() })
  .openapi('Workload');

export type User = z.infer<typeof userSchema>;
export type ManagedUser = z.infer<typeof managedUserSchema>;
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
export type Successors = z.infer<typeof deactivationSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type Workload = z.infer<typeof workloadSchema>;
