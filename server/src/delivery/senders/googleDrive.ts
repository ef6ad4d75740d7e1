import { z } from 'zod';
import type { DeliveryErrorCode } from '../DeliveryError';
import type { CloudDriveConfig } from '../targetSchemas';
import { requestDrive } from './driveRequest';
import { createResponseError, isSuccess, type HttpResponse } from './http';
import { splitDirectory } from './remotePath';
import type { DeliveryFile, DriveContext, Sender } from './types';

const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';
const STATUS_ID_EXISTS = 409;

const ERROR_CODES_BY_REASON = new Map<string | undefined, DeliveryErrorCode>([
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['storageQuotaExceeded', 'storageFull'],
  ['teamDriveFileLimitExceeded', 'storageFull'],
]);

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});
const generatedIdsSchema = z.object({ ids: z.tuple([z.string()]) });
const directorySchema = z.object({ trashed: z.boolean() });

function assertSuccess(response: HttpResponse): void {
  if (!isSuccess(response)) {
    const reason = errorBodySchema.safeParse(response.data).data?.error.errors[0]?.reason;
    throw createResponseError(response, { code: ERROR_CODES_BY_REASON.get(reason), reason });
  }
}

/** Names are not unique in Google Drive, so an id is stored before anything is created with it. */
function reserveId(context: DriveContext, key: string): Promise<string> {
  return context.connection.reserveRemoteId(key, async () => {
    const response = await requestDrive(context, { url: '/drive/v3/files/generateIds?count=1' });
    assertSuccess(response);
    return generatedIdsSchema.parse(response.data).ids[0];
  });
}

async function isDirectoryUsable(context: DriveContext, directoryId: string): Promise<boolean> {
  const response = await requestDrive(context, {
    url: `/drive/v3/files/${directoryId}?fields=trashed`,
  });
  if (response.status === 404) {
    return false;
  }
  assertSuccess(response);
  return !directorySchema.parse(response.data).trashed;
}

/** Returns null, and releases the reserved id, if the directory has since been deleted. */
async function createDirectory(
  context: DriveContext,
  parentId: string,
  name: string,
): Promise<string | null> {
  const key = `directory/${parentId}/${name}`;
  const id = await reserveId(context, key);
  const response = await requestDrive(context, {
    method: 'POST',
    url: '/drive/v3/files',
    data: { id, name, mimeType: DIRECTORY_MIME_TYPE, parents: [parentId] },
  });
  if (response.status !== STATUS_ID_EXISTS) {
    assertSuccess(response);
    return id;
  }
  if (await isDirectoryUsable(context, id)) {
    return id;
  }
  await context.connection.releaseRemoteId(key, id);
  return null;
}

async function ensureDirectoryPath(context: DriveContext, directory: string): Promise<string> {
  let parentId = 'root';
  for (const name of splitDirectory(directory)) {
    const directoryId: string | null =
      (await createDirectory(context, parentId, name)) ??
      (await createDirectory(context, parentId, name));
    if (!directoryId) {
      throw new Error(`directory "${name}" was deleted while it was being created`);
    }
    parentId = directoryId;
  }
  return parentId;
}

async function uploadFile(
  context: DriveContext,
  { fileName, contentType, content }: DeliveryFile,
  { id, parentId }: { id: string; parentId: string },
): Promise<void> {
  const session = await requestDrive(context, {
    method: 'POST',
    url: '/upload/drive/v3/files?uploadType=resumable&supportsAllDrives=true',
    data: { id, name: fileName, parents: [parentId] },
    headers: { 'X-Upload-Content-Type': contentType, 'X-Upload-Content-Length': content.length },
  });
  if (session.status === STATUS_ID_EXISTS) {
    return;
  }
  assertSuccess(session);
  const upload = await requestDrive(context, {
    method: 'PUT',
    url: String(session.headers.location),
    data: content,
    headers: { 'Content-Type': contentType },
  });
  if (upload.status !== STATUS_ID_EXISTS) {
    assertSuccess(upload);
  }
}

export const sendToGoogleDrive: Sender<CloudDriveConfig, DriveContext> = async (
  { directory },
  delivery,
  context,
) => {
  const parentId = await ensureDirectoryPath(context, directory);
  for (const [fileIndex, file] of delivery.files.entries()) {
    const id = await reserveId(context, `file/${delivery.id}/${fileIndex}`);
    await uploadFile(context, file, { id, parentId });
  }
};
