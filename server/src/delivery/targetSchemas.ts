import { z } from '@hono/zod-openapi';

export const CLOUD_DRIVE_KINDS = ['dropbox', 'onedrive', 'gdrive'] as const;
export const TARGET_KINDS = ['email', 'ftp', 'webhook', ...CLOUD_DRIVE_KINDS] as const;

export type CloudDriveKind = (typeof CLOUD_DRIVE_KINDS)[number];
export type TargetKind = (typeof TARGET_KINDS)[number];

const MAX_ADDRESS_COUNT = 50;

function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u, 'must not contain control characters');
}

export const recipientAddressSchema = z.email({ pattern: z.regexes.html5Email }).max(254);

const directorySchema = createLineSchema(200)
  .trim()
  .refine(path => !path.split('/').includes('..'), 'must not contain a ".." segment');

const emailConfigSchema = z
  .object({
    kind: z.literal('email'),
    addresses: z.array(recipientAddressSchema).max(MAX_ADDRESS_COUNT),
    recipientFieldId: createLineSchema(200).min(1).nullable().optional().openapi({
      description: 'A text field of the form that holds one more address.',
    }),
    subject: createLineSchema(200).optional(),
    message: z.string().max(5000).optional(),
  })
  .refine(config => config.addresses.length > 0 || Boolean(config.recipientFieldId), {
    path: ['addresses'],
    message: 'must not be empty without recipientFieldId',
  })
  .openapi('EmailTargetConfig');

const ftpConfigSchema = z
  .object({
    kind: z.literal('ftp'),
    host: z.union([z.hostname(), z.ipv6()]),
    port: z.int().min(1).max(65535).optional(),
    security: z.enum(['explicitTls', 'implicitTls', 'none']).optional().openapi({
      description: '`explicitTls` by default.',
    }),
    username: createLineSchema(200).min(1),
    directory: directorySchema,
    trustedCertificate: z.string().max(20_000).optional().openapi({
      description: 'A PEM certificate to trust in place of the public authorities.',
    }),
  })
  .openapi('FtpTargetConfig');

const webhookConfigSchema = z
  .object({
    kind: z.literal('webhook'),
    url: z
      .url({ protocol: /^https?$/, abort: true })
      .max(2000)
      .refine(url => {
        const { username, password } = new URL(url);
        return !username && !password;
      }, 'must not contain credentials; use secrets.authorization'),
  })
  .openapi('WebhookTargetConfig');

const dropboxConfigSchema = z
  .object({ kind: z.literal('dropbox'), directory: directorySchema })
  .openapi('DropboxTargetConfig');

const oneDriveConfigSchema = z
  .object({ kind: z.literal('onedrive'), directory: directorySchema })
  .openapi('OneDriveTargetConfig');

const googleDriveConfigSchema = z
  .object({ kind: z.literal('gdrive'), directory: directorySchema })
  .openapi('GoogleDriveTargetConfig');

export const targetConfigSchema = z
  .discriminatedUnion('kind', [
    emailConfigSchema,
    ftpConfigSchema,
    webhookConfigSchema,
    dropboxConfigSchema,
    oneDriveConfigSchema,
    googleDriveConfigSchema,
  ])
  .openapi('DeliveryTargetConfig');

export type TargetConfig = z.infer<typeof targetConfigSchema>;
export type EmailConfig = z.infer<typeof emailConfigSchema>;
export type FtpConfig = z.infer<typeof ftpConfigSchema>;
export type WebhookConfig = z.infer<typeof webhookConfigSchema>;
export type CloudDriveConfig = Extract<TargetConfig, { kind: CloudDriveKind }>;

export function isCloudDriveConfig(config: TargetConfig): config is CloudDriveConfig {
  return CLOUD_DRIVE_KINDS.some(kind => kind === config.kind);
}

const secretsInputSchema = z
  .object({
    password: createLineSchema(500).optional(),
    signingSecret: createLineSchema(500).min(16).optional(),
    authorization: z
      .string()
      .max(4000)
      .regex(/^[ -~]*$/, 'must be printable ASCII')
      .optional(),
  })
  .openapi('DeliveryTargetSecrets', {
    description: 'Write-only. An omitted secret is kept; an empty one is removed.',
  });

export const targetInputSchema = z
  .object({
    name: createLineSchema(100).trim().min(1),
    config: targetConfigSchema,
    secrets: secretsInputSchema.optional(),
  })
  .openapi('DeliveryTargetInput');

export type TargetInput = z.infer<typeof targetInputSchema>;

export interface OAuthTokens {
  accessToken: string;
  refreshToken: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

export type TargetSecrets = z.infer<typeof secretsInputSchema> & { tokens?: OAuthTokens };

export const SECRET_NAMES = ['password', 'signingSecret', 'authorization', 'tokens'] as const;

export const targetSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    config: targetConfigSchema,
    storedSecretNames: z.array(z.enum(SECRET_NAMES)),
    usedBy: z.array(
      z.object({ templateId: z.uuid(), templateName: z.string(), routeName: z.string() }),
    ),
  })
  .openapi('DeliveryTarget');

export type Target = z.infer<typeof targetSchema>;
