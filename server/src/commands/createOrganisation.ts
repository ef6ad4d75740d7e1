import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createAccountCode } from '../auth/accountCodes';
import { hashPassword } from '../auth/passwords';
import { newPasswordSchema } from '../auth/schemas';
import { parseConfig, type Config } from '../config';
import { migrateDatabase } from '../database/migrate';
import { createDatabase, createPool, type Database } from '../database/connection';
import { nameSchema } from '../http/schemas';
import { createLogger } from '../logger';
import { organisationDetailsSchema } from '../organisations/schemas';
import { organisations } from '../organisations/tables';
import { insertUser } from '../users/queries';
import { emailSchema } from '../users/schemas';
import { runCommand } from './runCommand';

const USAGE = `Usage: create-organisation --name NAME --admin-email EMAIL --admin-name NAME
  [--time-zone Europe/London] [--currency GBP] [--locale en-GB]
Prints a link that sets the administrator's password, unless ADMIN_PASSWORD is set.`;

const argumentsSchema = z.object({
  name: nameSchema,
  'admin-email': emailSchema,
  'admin-name': nameSchema,
  'time-zone': organisationDetailsSchema.shape.timeZone.optional(),
  currency: organisationDetailsSchema.shape.currency.optional(),
  locale: organisationDetailsSchema.shape.locale.optional(),
  ADMIN_PASSWORD: newPasswordSchema.optional(),
});

type CommandArguments = z.infer<typeof argumentsSchema>;

function readArguments(): CommandArguments {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      name: option,
      'admin-email': option,
      'admin-name': option,
      'time-zone': option,
      currency: option,
      locale: option,
    },
  });
  const result = argumentsSchema.safeParse({ ...process.env, ...values });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

/** Returns the text to print. */
function createOrganisation(
  db: Database,
  config: Config,
  input: CommandArguments,
): Promise<string> {
  return db.transaction(async transaction => {
    const [organisation] = await transaction
      .insert(organisations)
      .values({
        name: input.name,
        timeZone: input['time-zone'],
        currency: input.currency,
        locale: input.locale,
      })
      .returning();
    const admin = await insertUser(transaction, {
      orgId: organisation.id,
      email: input['admin-email'],
      displayName: input['admin-name'],
      role: 'admin',
      passwordHash: input.ADMIN_PASSWORD && (await hashPassword(input.ADMIN_PASSWORD)),
    });
    const summary = `Created ${organisation.name} with administrator ${admin.email}.`;
    if (admin.passwordHash) {
      return summary;
    }
    const { link, expiresAt } = await createAccountCode(transaction, config, admin);
    return `${summary}\nSet the password before ${expiresAt}:\n${link}`;
  });
}

await runCommand(async () => {
  const input = readArguments();
  const config = parseConfig(process.env);
  const logger = createLogger(config);
  const pool = createPool(config, logger);
  try {
    await migrateDatabase({ pool, logger });
    console.log(await createOrganisation(createDatabase(pool), config, input));
  } finally {
    await pool.end();
  }
});
