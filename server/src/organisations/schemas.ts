import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, nameSchema } from '../http/schemas';

function isAcceptedByIntl(locale: string | undefined, timeZone?: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat(locale, { timeZone }));
  } catch {
    return false;
  }
}

export const organisationDetailsSchema = z
  .object({
    name: nameSchema,
    address: z.string().trim().max(500).default(''),
    phone: z.string().trim().max(50).default(''),
    email: z.string().trim().max(254).default(''),
    taxNumber: z.string().trim().max(50).default(''),
    timeZone: z
      .string()
      .max(100)
      .refine(timeZone => isAcceptedByIntl(undefined, timeZone), 'Expected an IANA time zone'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 currency code'),
    locale: z
      .string()
      .max(35)
      .refine(locale => isAcceptedByIntl(locale), 'Expected a BCP 47 language tag'),
  })
  .openapi('OrganisationDetails');

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    phone: z.string(),
    email: z.string(),
    taxNumber: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    locale: z.string(),
    logoUpdatedAt: instantSchema.nullable().describe('Null without a logo'),
  })
  .openapi('Organisation');

export const setupProgressSchema = z
  .object({
    hasDetails: z.boolean(),
    hasTemplate: z.boolean(),
    hasCoworker: z.boolean(),
    hasWorkflow: z.boolean(),
    hasSubmittedForm: z.boolean(),
    isDismissed: z.boolean(),
  })
  .openapi('SetupProgress');

const choicesSchema = z.array(
  z.object({ value: z.string(), label: z.string(), description: z.string().optional() }),
);

export const regionalChoicesSchema = z
  .object({ timeZones: choicesSchema, currencies: choicesSchema, locales: choicesSchema })
  .openapi('RegionalChoices');

export type SetupProgress = z.infer<typeof setupProgressSchema>;
export type RegionalChoices = z.infer<typeof regionalChoicesSchema>;
export type Organisation = z.infer<typeof organisationSchema>;
export type OrganisationDetails = z.infer<typeof organisationDetailsSchema>;
