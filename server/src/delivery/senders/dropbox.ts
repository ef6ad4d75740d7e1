import { z } from 'zod';
import type { DeliveryError } from '../DeliveryError';
import type { CloudDriveConfig } from '../targetSchemas';
import { requestDrive } from './driveRequest';
import { createResponseError, isSuccess, type HttpResponse } from './http';
import { getRemotePathSegments } from './remotePath';
import type { DriveContext, Sender } from './types';

const errorBodySchema = z.object({ error_summary: z.string() });

/** Dropbox reads its arguments from a header, which has to be ASCII. */
function toAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function createDropboxError(response: HttpResponse): DeliveryError {
  const reason = errorBodySchema.safeParse(response.data).data?.error_summary;
  if (reason?.includes('insufficient_space')) {
    return createResponseError(response, { code: 'storageFull', reason });
  }
  if (reason?.includes('too_many_write_operations')) {
    return createResponseError(response, { code: 'rateLimited', reason });
  }
  return createResponseError(response, { reason });
}

/** Identical bytes at the same path are not a conflict, which makes a retry idempotent. */
export const sendToDropbox: Sender<CloudDriveConfig, DriveContext> = async (
  { directory },
  delivery,
  context,
) => {
  for (const { fileName, content } of delivery.files) {
    const path = `/${getRemotePathSegments(directory, fileName).join('/')}`;
    const response = await requestDrive(context, {
      method: 'POST',
      url: '/2/files/upload',
      data: content,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Dropbox-API-Arg': toAsciiJson({ path, mode: 'add', autorename: false, mute: true }),
      },
    });
    if (!isSuccess(response)) {
      throw createDropboxError(response);
    }
  }
};
