import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { hashToken } from '../../auth/sessions';
import { runInTransaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { UnprocessableError } from '../../http/errors';
import { toDeliveryError } from '../DeliveryError';
import { encryptSecrets } from '../secretEncryption';
import { deliveryTargets, oauthStates, remoteIds, type TargetRow } from '../tables';
import { isCloudDriveConfig } from '../targetSchemas';
import {
  buildAuthorizationUrl,
  exchangeCode,
  findOAuthClient,
  type OAuthClient,
} from './oauthClient';

export type AuthorizationResult = 'connected' | 'declined' | 'expired' | 'failed';

function getTargetClient(dependencies: Dependencies, { id, config }: TargetRow): OAuthClient {
  const client = isCloudDriveConfig(config) && findOAuthClient(dependencies, config.kind);
  if (!client) {
    throw new UnprocessableError(
      'cloudDriveUnavailable',
      `Target ${id} has kind ${config.kind}, for which the server has no OAuth client`,
    );
  }
  return client;
}

/** Returns the provider's consent page for `target`. */
export async function startAuthorization(
  dependencies: Dependencies,
  target: TargetRow,
): Promise<string> {
  const { db } = dependencies;
  const client = getTargetClient(dependencies, target);
  const state = randomBytes(32).toString('base64url');
  await db.delete(oauthStates).where(lt(oauthStates.expiresAt, sql`now()`));
  await db.insert(oauthStates).values({
    stateHash: hashToken(state),
    targetId: target.id,
    expiresAt: sql`now() + interval '15 minutes'`,
  });
  return buildAuthorizationUrl(client, state);
}

export async function completeAuthorization(
  dependencies: Dependencies,
  { state, code }: { state: string; code?: string },
): Promise<AuthorizationResult> {
  const { db, pool, config, logger } = dependencies;
  const [authorization] = await db
    .delete(oauthStates)
    .where(and(eq(oauthStates.stateHash, hashToken(state)), gt(oauthStates.expiresAt, sql`now()`)))
    .returning();
  if (!authorization) {
    return 'expired';
  }
  const { targetId } = authorization;
  const isTarget = and(eq(deliveryTargets.id, targetId), isNull(deliveryTargets.deletedAt));
  const [target] = await db.select().from(deliveryTargets).where(isTarget);
  if (!target) {
    return 'expired';
  }
  if (!code) {
    return 'declined';
  }
  const tokens = await exchangeCode(getTargetClient(dependencies, target), code).catch(
    (error: unknown) => logger.warn({ err: toDeliveryError(error) }, 'Code exchange failed'),
  );
  if (!tokens) {
    return 'failed';
  }
  await runInTransaction(pool, async transaction => {
    await transaction
      .update(deliveryTargets)
      .set({ encryptedSecrets: encryptSecrets(config.SECRET_KEY, targetId, { tokens }) })
      .where(isTarget);
    // The account may be another one, in which the stored ids do not exist.
    await transaction.delete(remoteIds).where(eq(remoteIds.targetId, targetId));
  });
  return 'connected';
}
