import pLimit from 'p-limit';
import { getTemporaryPath } from '../storage/Partition';
import type { AttachmentSource } from './EditSession';
import type { EditTarget } from './EditTarget';

/** The session's store is the only record of the edits, so nothing is stored or audited. */
export function createMemoryTarget(attachments: AttachmentSource): EditTarget {
  const doNothing = (): void => undefined;
  return {
    ...attachments,
    attachmentQueue: pLimit(1),
    getNewAttachmentPath: getTemporaryPath,
    getCurrentAttachmentId: attachmentId => attachmentId,
    storeEdit: doNothing,
    commitEdits: doNothing,
    releasePhoto: doNothing,
    closeTarget: doNothing,
  };
}
