import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError, NotFoundError, UnprocessableError } from '../http/errors';
import { assertRecipientFieldExists } from '../workflows/routeValidation';
import { listRouteUsages, type RouteUsage } from '../workflows/routeQueries';
import { getWorkflowTemplate } from '../workflows/workflowTemplate';
import { decryptSecrets, encryptSecrets } from './secretEncryption';
import { deliveryTargets, type TargetRow } from './tables';
import {
  SECRET_NAMES,
  type Target,
  type TargetConfig,
  type TargetInput,
  type TargetSecrets,
} from './targetSchemas';

function isActiveTargetOf(orgId: string): SQL | undefined {
  return and(eq(deliveryTargets.orgId, orgId), isNull(deliveryTargets.deletedAt));
}

function requireTarget([target]: TargetRow[], targetId: string): TargetRow {
  if (!target) {
    throw new NotFoundError(`Delivery target ${targetId} does not exist`);
  }
  return target;
}

export async function getTarget(db: Database, orgId: string, id: string): Promise<TargetRow> {
  const isTarget = and(isActiveTargetOf(orgId), eq(deliveryTargets.id, id));
  return requireTarget(await db.select().from(deliveryTargets).where(isTarget), id);
}

async function lockTarget(transaction: Transaction, orgId: string, id: string): Promise<TargetRow> {
  const isTarget = and(isActiveTargetOf(orgId), eq(deliveryTargets.id, id));
  const rows = await transaction
    .select()
    .from(deliveryTargets)
    .where(isTarget)
    .for('no key update');
  return requireTarget(rows, id);
}

function getUsages(routes: RouteUsage[], targetId: string): Target['usedBy'] {
  return routes
    .filter(route => route.targetIds.includes(targetId))
    .map(({ templateId, templateName, routeName }) => ({ templateId, templateName, routeName }));
}

function toTarget(secretKey: string, row: TargetRow, routes: RouteUsage[]): Target {
  const secrets = decryptSecrets(secretKey, row.id, row.encryptedSecrets);
  return {
    id: row.id,
    name: row.name,
    config: row.config,
    storedSecretNames: SECRET_NAMES.filter(name => secrets[name]),
    usedBy: getUsages(routes, row.id),
  };
}

function getDestinationHost(config: TargetConfig): string | null {
  if (config.kind === 'webhook') {
    return new URL(config.url).origin;
  }
  return config.kind === 'ftp' ? config.host.toLowerCase() : null;
}

/** Drops the stored credentials if the host changes, since that would reveal them to the new host. */
function mergeSecrets(
  storedSecrets: TargetSecrets,
  storedConfig: TargetConfig,
  input: TargetInput,
): TargetSecrets {
  const isSameHost = getDestinationHost(storedConfig) === getDestinationHost(input.config);
  const keptSecrets = isSameHost ? storedSecrets : { signingSecret: storedSecrets.signingSecret };
  const secrets = { ...keptSecrets, ...input.secrets };
  if (input.config.kind === 'webhook' && !secrets.signingSecret) {
    throw new UnprocessableError('signingSecretRequired', 'A webhook needs secrets.signingSecret');
  }
  return secrets;
}

export async function listTargets({ db, config }: Dependencies, orgId: string): Promise<Target[]> {
  const rows = await db
    .select()
    .from(deliveryTargets)
    .where(isActiveTargetOf(orgId))
    .orderBy(sql`lower(${deliveryTargets.name})`, deliveryTargets.createdAt);
  const routes = await listRouteUsages(db, orgId);
  return rows.map(row => toTarget(config.SECRET_KEY, row, routes));
}

export async function createTarget(
  { db, config }: Dependencies,
  orgId: string,
  input: TargetInput,
): Promise<Target> {
  const id = randomUUID();
  const secrets = mergeSecrets({}, input.config, input);
  const encryptedSecrets = encryptSecrets(config.SECRET_KEY, id, secrets);
  const [row] = await db
    .insert(deliveryTargets)
    .values({ id, orgId, name: input.name, config: input.config, encryptedSecrets })
    .returning();
  return toTarget(config.SECRET_KEY, row, []);
}

export function updateTarget(
  { pool, config }: Dependencies,
  orgId: string,
  id: string,
  input: TargetInput,
): Promise<Target> {
  return runInTransaction(pool, async transaction => {
    const stored = await lockTarget(transaction, orgId, id);
    if (stored.config.kind !== input.config.kind) {
      throw new UnprocessableError(
        'targetKindChanged',
        `config.kind cannot change from ${stored.config.kind} to ${input.config.kind}`,
      );
    }
    const routes = await listRouteUsages(transaction, orgId);
    for (const templateId of new Set(getUsages(routes, id).map(usage => usage.templateId))) {
      assertRecipientFieldExists(await getWorkflowTemplate(transaction, orgId, templateId), input);
    }
    const storedSecrets = decryptSecrets(config.SECRET_KEY, id, stored.encryptedSecrets);
    const secrets = mergeSecrets(storedSecrets, stored.config, input);
    const encryptedSecrets = encryptSecrets(config.SECRET_KEY, id, secrets);
    const [row] = await transaction
      .update(deliveryTargets)
      .set({ name: input.name, config: input.config, encryptedSecrets })
      .where(eq(deliveryTargets.id, id))
      .returning();
    return toTarget(config.SECRET_KEY, row, routes);
  });
}

export function deleteTarget(
  { pool, config }: Dependencies,
  orgId: string,
  id: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    await lockTarget(transaction, orgId, id);
    const usedBy = getUsages(await listRouteUsages(transaction, orgId), id);
    if (usedBy.length > 0) {
      throw new ConflictError('targetInUse', `Target ${id} is used by ${usedBy.length} routes`, {
        usedBy,
      });
    }
    await transaction
      .update(deliveryTargets)
      .set({ deletedAt: sql`now()`, encryptedSecrets: encryptSecrets(config.SECRET_KEY, id, {}) })
      .where(eq(deliveryTargets.id, id));
  });
}
