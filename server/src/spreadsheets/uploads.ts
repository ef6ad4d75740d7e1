import { and, desc, eq, lt, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { SpreadsheetSource } from './readSpreadsheet';
import type { SpreadsheetSelection } from './schemas';
import { spreadsheetUploads } from './tables';

const RETAINED_UPLOADS_PER_USER = 5;

/** Also deletes all but the user's most recent uploads. */
export async function storeUpload(
  db: Database,
  upload: typeof spreadsheetUploads.$inferInsert,
): Promise<string> {
  const [{ id }] = await db
    .insert(spreadsheetUploads)
    .values(upload)
    .returning({ id: spreadsheetUploads.id });
  const isOwnUpload = eq(spreadsheetUploads.userId, upload.userId);
  const recentUploadIds = db
    .select({ id: spreadsheetUploads.id })
    .from(spreadsheetUploads)
    .where(isOwnUpload)
    .orderBy(desc(spreadsheetUploads.createdAt))
    .limit(RETAINED_UPLOADS_PER_USER);
  await db
    .delete(spreadsheetUploads)
    .where(and(isOwnUpload, notInArray(spreadsheetUploads.id, recentUploadIds)));
  return id;
}

export async function deleteExpiredUploads(db: Database): Promise<void> {
  await db
    .delete(spreadsheetUploads)
    .where(lt(spreadsheetUploads.createdAt, sql`now() - interval '1 day'`));
}

export async function getSpreadsheetSource(
  db: Database,
  userId: string,
  { uploadId, ...selection }: SpreadsheetSelection,
): Promise<SpreadsheetSource & { fileName: string }> {
  const [upload] = await db
    .select({ fileName: spreadsheetUploads.fileName, bytes: spreadsheetUploads.bytes })
    .from(spreadsheetUploads)
    .where(and(eq(spreadsheetUploads.id, uploadId), eq(spreadsheetUploads.userId, userId)));
  if (!upload) {
    throw new NotFoundError(`Upload ${uploadId} does not exist or has expired`);
  }
  return { ...upload, ...selection };
}
