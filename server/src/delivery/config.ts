import { z } from 'zod';

/** The environment variables of delivery; part of the server's configuration. */
export const deliveryConfigShape = {
  DELIVERY_ALLOWED_HOSTS: z
    .string()
    .default('')
    .transform(hosts => hosts.split(/[\s,]+/).filter(Boolean)),
};
