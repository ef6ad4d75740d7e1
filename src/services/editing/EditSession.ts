import type {
  Annotation,
  CompiledTemplate,
  FieldValue,
  FormState,
  SignatureDrawing,
} from '@triplicate/form-engine';
import type { StoreApi } from 'zustand/vanilla';
import type { PickedPhoto } from '../../platform/PlatformAdapters';

export interface EditSessionState {
  /** Replaced on each edit and when a sync merges another device's changes. */
  formState: FormState;
  isReadOnly: boolean;
  canClearSignature: boolean;
}

export type AddPhotoResult =
  | { status: 'added'; photoId: string }
  | { status: 'tooManyPhotos' | 'formTooLarge' | 'storageFailed' };

/** Reads attachments from the device, downloading them first if needed. */
export interface AttachmentSource {
  getPhotoUri(attachmentId: string): Promise<string>;
  getSignatureDrawing(attachmentId: string): Promise<SignatureDrawing>;
}

/** One open form: a stored form, a template trial, or a read-only view of a submitted form. */
export interface EditSession extends AttachmentSource {
  template: CompiledTemplate;
  store: StoreApi<EditSessionState>;
  /** Applies and persists the value at once. The audit entry follows on commit. */
  setValue(fieldId: string, value: FieldValue | null): void;
  /** Audits the changes since the last commit. A pause in typing also commits. */
  commitEdits(): void;
  addPhoto(fieldId: string, photo: PickedPhoto): Promise<AddPhotoResult>;
  removePhoto(fieldId: string, photoId: string): void;
  setAnnotations(fieldId: string, photoId: string, annotations: Annotation[]): void;
  saveSignature(
    fieldId: string,
    drawing: SignatureDrawing,
    signerName: string | null,
  ): Promise<void>;
  clearSignature(fieldId: string): void;
  /** Stores the current position in a GPS field; false if none is available. */
  captureLocation(fieldId: string): Promise<boolean>;
  /** Commits edits and stops watching the position. */
  closeSession(): void;
}
