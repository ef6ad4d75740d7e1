import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Database } from '../database/connection';
import { UnprocessableError } from '../http/errors';
import { organisationLogos, organisations } from './tables';

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
const MAX_INPUT_PIXELS = 25_000_000;
const MAX_EDGE_PIXELS = 600;
const FILE_SIGNATURES = ['89504e47', 'ffd8ff'];

/** Re-encodes a PNG or JPEG, which also drops its metadata. Other decoders never see the upload. */
export async function convertLogoToPng(upload: Buffer): Promise<Buffer> {
  const refusal = new UnprocessableError(
    'invalidImage',
    `The logo must be a PNG or JPEG of at most ${MAX_INPUT_PIXELS} pixels`,
  );
  const header = upload.subarray(0, 4).toString('hex');
  if (!FILE_SIGNATURES.some(signature => header.startsWith(signature))) {
    throw refusal;
  }
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch {
    throw refusal;
  }
}

/** Null removes the logo. */
export function replaceLogo(db: Database, orgId: string, png: Buffer | null): Promise<void> {
  return db.transaction(async transaction => {
    await transaction
      .update(organisations)
      .set({ logoUpdatedAt: png && new Date() })
      .where(eq(organisations.id, orgId));
    await transaction.delete(organisationLogos).where(eq(organisationLogos.orgId, orgId));
    if (png) {
      await transaction.insert(organisationLogos).values({ orgId, png });
    }
  });
}
