import { z } from 'zod';
import type { CloudDriveConfig } from '../targetSchemas';
import { requestDrive } from './driveRequest';
import { createResponseError, isSuccess } from './http';
import { getRemotePathSegments } from './remotePath';
import type { DriveContext, Sender } from './types';

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

/** A file name is unique to its output, so replacing the file makes a retry idempotent. */
export const sendToOneDrive: Sender<CloudDriveConfig, DriveContext> = async (
  { directory },
  delivery,
  context,
) => {
  for (const { fileName, contentType, content } of delivery.files) {
    const path = getRemotePathSegments(directory, fileName).map(encodeURIComponent).join('/');
    const response = await requestDrive(context, {
      method: 'PUT',
      url: `/v1.0/me/drive/root:/${path}:/content?@microsoft.graph.conflictBehavior=replace`,
      data: content,
      headers: { 'Content-Type': contentType },
    });
    if (!isSuccess(response)) {
      throw createResponseError(response, {
        code: response.status === 507 ? 'storageFull' : undefined,
        reason: errorBodySchema.safeParse(response.data).data?.error.code,
      });
    }
  }
};
