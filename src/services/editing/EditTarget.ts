import type { FormState } from '@triplicate/form-engine';
import type { LimitFunction } from 'p-limit';
import type { LocalAttachment } from '../forms/LocalForm';
import type { AttachmentSource } from './EditSession';

export type NewAttachment = Pick<LocalAttachment, 'id' | 'fieldId' | 'kind'>;

/** Where an edit session keeps its results: a stored form, or memory. */
export interface EditTarget extends AttachmentSource {
  /** Runs the writes of new attachments one at a time. */
  attachmentQueue: LimitFunction;
  getNewAttachmentPath(attachmentId: string): string;
  /** Maps an id that a screen still holds to the attachment's id in a conflict copy. */
  getCurrentAttachmentId(attachmentId: string): string;
  storeEdit(state: FormState, newAttachment?: NewAttachment): void;
  commitEdits(state: FormState): void;
  /** Called after a photo was removed from its field. */
  releasePhoto(photoId: string): void;
  closeTarget(): void;
}
