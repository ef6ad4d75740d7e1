import type { SignatureDrawing } from '@triplicate/form-engine';
import type { FileStorage } from '../../platform/PlatformAdapters';
import { decodeUtf8 } from '../api/utf8';
import type { AttachmentSource } from '../editing/EditSession';

/** `resolvePath` returns the path of an attachment's file, which must then exist. */
export function createAttachmentSource(
  files: FileStorage,
  resolvePath: (attachmentId: string) => Promise<string>,
): AttachmentSource {
  return {
    getPhotoUri: async attachmentId => files.getDisplayUri(await resolvePath(attachmentId)),
    async getSignatureDrawing(attachmentId) {
      const bytes = await files.readBytes(await resolvePath(attachmentId));
      return JSON.parse(decodeUtf8(bytes)) as SignatureDrawing;
    },
  };
}
