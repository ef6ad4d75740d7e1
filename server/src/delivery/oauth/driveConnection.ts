import { and, eq, sql, type SQL } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { DeliveryError } from '../DeliveryError';
import { decryptSecrets, encryptSecrets } from '../secretEncryption';
import type { DriveConnection } from '../senders/types';
import { deliveryTargets, remoteIds } from '../tables';
import type { CloudDriveKind } from '../targetSchemas';
import { findOAuthClient, refreshTokens } from './oauthClient';

const EXPIRY_MARGIN_MS = 5 * 60_000;

export function createDriveConnection(
  dependencies: Dependencies,
  targetId: string,
  kind: CloudDriveKind,
): DriveConnection {
  const { db, pool, config } = dependencies;
  const client = findOAuthClient(dependencies, kind);
  if (!client) {
    throw new DeliveryError(
      'reconnectRequired',
      `the server has no client credentials for ${kind}`,
    );
  }
  const isTarget = eq(deliveryTargets.id, targetId);
  const hasKey = (key: string): SQL | undefined =>
    and(eq(remoteIds.targetId, targetId), eq(remoteIds.key, key));

  return {
    apiUrl: client.apiUrl,

    // The row lock lets one worker refresh at a time, since a rotated refresh token works once.
    getAccessToken: refusedToken =>
      runInTransaction(pool, async transaction => {
        const [{ encryptedSecrets }] = await transaction
          .select()
          .from(deliveryTargets)
          .where(isTarget)
          .for('no key update');
        const { tokens } = decryptSecrets(config.SECRET_KEY, targetId, encryptedSecrets);
        if (!tokens) {
          throw new DeliveryError('reconnectRequired', `target ${targetId} is not connected`);
        }
        const isExpiring = tokens.expiresAt - EXPIRY_MARGIN_MS < Date.now();
        if (!isExpiring && tokens.accessToken !== refusedToken) {
          return tokens.accessToken;
        }
        const secrets = { tokens: await refreshTokens(client, tokens.refreshToken) };
        await transaction
          .update(deliveryTargets)
          .set({ encryptedSecrets: encryptSecrets(config.SECRET_KEY, targetId, secrets) })
          .where(isTarget);
        return secrets.tokens.accessToken;
      }),

    async reserveRemoteId(key, generateId) {
      const [existing] = await db.select().from(remoteIds).where(hasKey(key));
      if (existing) {
        return existing.remoteId;
      }
      // On a conflict the update changes nothing and returns the id that was stored first.
      const [{ remoteId }] = await db
        .insert(remoteIds)
        .values({ targetId, key, remoteId: await generateId() })
        .onConflictDoUpdate({
          target: [remoteIds.targetId, remoteIds.key],
          set: { remoteId: sql`${remoteIds.remoteId}` },
        })
        .returning();
      return remoteId;
    },

    async releaseRemoteId(key, remoteId) {
      await db.delete(remoteIds).where(and(hasKey(key), eq(remoteIds.remoteId, remoteId)));
    },
  };
}
