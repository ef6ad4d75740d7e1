import { z } from 'zod';
import { deliveryConfigShape } from './delivery/config';
import { DEFAULT_CONSOLE_DIRECTORY } from './paths';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  SECRET_KEY: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(8),
  WORKER_TIMEOUT_SECONDS: z.coerce.number().int().min(1).default(60),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CONSOLE_DIRECTORY: z.string().default(DEFAULT_CONSOLE_DIRECTORY),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...deliveryConfigShape,
});

export const CONFIG_VARIABLE_NAMES = Object.keys(configSchema.shape);

export type Config = z.infer<typeof configSchema>;

/** Validates environment variables. A variable that is set to an empty string counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables), {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration; see .env.example\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
