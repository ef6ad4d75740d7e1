import { z } from 'zod';

/** The environment variables of delivery; part of the server's configuration. */
export const deliveryConfigShape = {
  DELIVERY_ALLOWED_HOSTS: z
    .string()
    .default('')
    .transform(hosts => hosts.split(/[\s,]+/).filter(Boolean)),
  DELIVERY_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(120),
  DROPBOX_CLIENT_ID: z.string().optional(),
  DROPBOX_CLIENT_SECRET: z.string().optional(),
  ONEDRIVE_CLIENT_ID: z.string().optional(),
  ONEDRIVE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_DRIVE_CLIENT_ID: z.string().optional(),
  GOOGLE_DRIVE_CLIENT_SECRET: z.string().optional(),
};
