import {
  applyFieldChange,
  applySignature,
  getExceededLimit,
  getField,
  getFieldState,
  getSigningBlockerIds,
  hashLockedValues,
  isFieldLocked,
  isLockingSignature,
  isValueShapeValid,
  LIMITS,
  type CompiledTemplate,
  type Field,
  type FieldValue,
  type FormState,
  type PhotoValue,
  type SignatureDrawing,
} from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { PickedPhoto, PlatformAdapters } from '../../platform/PlatformAdapters';
import { encodeUtf8 } from '../api/utf8';
import type { AddPhotoResult, EditSession, EditSessionState } from './EditSession';
import type { EditTarget, NewAttachment } from './EditTarget';

/** A pause in typing of this length commits the edit. */
export const COMMIT_DELAY_MS = 2000;

const MAX_PHOTO_BYTES_PER_FORM = LIMITS.attachmentBytesPerForm - LIMITS.signatureReserveBytes;

export type EditAdapters = Pick<PlatformAdapters, 'files' | 'location'>;

interface EditSessionOptions {
  template: CompiledTemplate;
  store: StoreApi<EditSessionState>;
  target: EditTarget;
  platformAdapters: EditAdapters;
}

/** Includes the photos of a hidden field, which a draft keeps. */
function getPhotos(state: FormState, fieldId: string): PhotoValue[] {
  return (getFieldState(state, fieldId).storedValue as PhotoValue[] | null) ?? [];
}

function sumPhotoBytes(state: FormState): number {
  return state.template.fields
    .filter(field => field.type === 'photo')
    .flatMap(field => getPhotos(state, field.id))
    .reduce((sum, photo) => sum + photo.byteCount, 0);
}

/** An audit entry cannot be corrected, so a value that the server refuses must never get one. */
function isEnterable(field: Field | undefined, value: FieldValue | null): boolean {
  if (!field || field.type === 'signature') {
    return false;
  }
  const isEmpty = value === null || value === '';
  return (
    isEmpty || (isValueShapeValid(field, value) && getExceededLimit(field, value) !== 'textLength')
  );
}

/** The editing rules that stored forms, trials and read-only views share. */
export function createEditSession(options: EditSessionOptions): EditSession {
  const { template, store, target, platformAdapters } = options;
  const { files, location } = platformAdapters;
  let commitTimer: ReturnType<typeof setTimeout> | undefined;
  let uncommittedFieldId: string | null = null;
  let isClosed = false;

  const getState = (): FormState => store.getState().formState;
  const canEdit = (fieldId: string): boolean =>
    !store.getState().isReadOnly && !isFieldLocked(getState(), fieldId);

  function commitEdits(): void {
    clearTimeout(commitTimer);
    uncommittedFieldId = null;
    target.commitEdits(getState());
  }

  function storeState(formState: FormState, newAttachment?: NewAttachment): void {
    if (formState !== getState()) {
      target.storeEdit(formState, newAttachment);
      store.setState({ formState });
    }
  }

  /** Stores a change that has audit entries of its own. */
  function commitState(formState: FormState, newAttachment?: NewAttachment): void {
    commitEdits();
    storeState(formState, newAttachment);
    commitEdits();
  }

  function commitValue(fieldId: string, value: FieldValue | null, added?: NewAttachment): boolean {
    const isEditable = canEdit(fieldId);
    if (isEditable) {
      commitState(applyFieldChange(template, getState(), fieldId, value), added);
    }
    return isEditable;
  }

  function setValue(fieldId: string, value: FieldValue | null): void {
    if (!canEdit(fieldId) || !isEnterable(getField(template, fieldId), value)) {
      return;
    }
    if (uncommittedFieldId !== fieldId) {
      commitEdits();
    }
    storeState(applyFieldChange(template, getState(), fieldId, value));
    uncommittedFieldId = fieldId;
    clearTimeout(commitTimer);
    commitTimer = setTimeout(commitEdits, COMMIT_DELAY_MS);
  }

  function attachPhoto(fieldId: string, photo: PhotoValue): AddPhotoResult {
    const photos = getPhotos(getState(), fieldId);
    if (photos.length >= LIMITS.photosPerField) {
      return { status: 'tooManyPhotos' };
    }
    if (sumPhotoBytes(getState()) + photo.byteCount > MAX_PHOTO_BYTES_PER_FORM) {
      return { status: 'formTooLarge' };
    }
    return commitValue(fieldId, [...photos, photo], { id: photo.id, fieldId, kind: 'photo' })
      ? { status: 'added', photoId: photo.id }
      : { status: 'storageFailed' };
  }

  /** The file is durable before a value refers to it, so a crash leaves no empty attachment. */
  async function addPhoto(fieldId: string, picked: PickedPhoto): Promise<AddPhotoResult> {
    const id = createUuid();
    const path = target.getNewAttachmentPath(id);
    const file = await files.importFile(picked.uri, path).catch(() => null);
    if (!file) {
      return { status: 'storageFailed' };
    }
    const { width, height } = picked;
    const { byteCount } = file;
    const result = attachPhoto(fieldId, { id, width, height, byteCount, annotations: [] });
    if (result.status !== 'added') {
      await files.removePath(path).catch(() => undefined);
    }
    return result;
  }

  async function saveSignature(
    fieldId: string,
    drawing: SignatureDrawing,
    signerName: string | null,
  ): Promise<void> {
    const field = getField(template, fieldId);
    const locksForm = field !== undefined && isLockingSignature(field);
    const shownHash = hashLockedValues(getState());
    const id = createUuid();
    await files.writeBytes(target.getNewAttachmentPath(id), encodeUtf8(JSON.stringify(drawing)));

    const state = getState();
    if (!canEdit(fieldId) || getFieldState(state, fieldId).storedValue !== null) {
      throw new Error(`Signature field ${fieldId} is read-only or already signed`);
    }
    const isUnfit = getSigningBlockerIds(state).length > 0 || hashLockedValues(state) !== shownHash;
    if (locksForm && isUnfit) {
      throw new Error(`Values that ${fieldId} locks are incomplete or changed during signing`);
    }
    const signature = { id, signedAt: new Date().toISOString(), signerName };
    const signedState = applySignature(template, state, fieldId, signature);
    commitState(signedState, { id, fieldId, kind: 'signature' });
  }

  return {
    template,
    store,
    getPhotoUri: target.getPhotoUri,
    getSignatureDrawing: target.getSignatureDrawing,
    setValue,
    commitEdits,
    addPhoto: (fieldId, photo) => target.attachmentQueue(addPhoto, fieldId, photo),
    saveSignature: (fieldId, drawing, signerName) =>
      target.attachmentQueue(saveSignature, fieldId, drawing, signerName),
    removePhoto(fieldId, photoId) {
      const currentId = target.getCurrentAttachmentId(photoId);
      const photos = getPhotos(getState(), fieldId).filter(({ id }) => id !== currentId);
      if (commitValue(fieldId, photos)) {
        target.releasePhoto(currentId);
      }
    },
    setAnnotations(fieldId, photoId, annotations) {
      const currentId = target.getCurrentAttachmentId(photoId);
      const photos = getPhotos(getState(), fieldId).map(photo =>
        photo.id === currentId ? { ...photo, annotations } : photo,
      );
      commitValue(fieldId, photos);
    },
    clearSignature(fieldId) {
      if (store.getState().canClearSignature) {
        commitValue(fieldId, null);
      }
    },
    async captureLocation(fieldId) {
      const fix = await location.getCurrentPosition();
      if (!fix || isClosed) {
        return false;
      }
      const { lat, lon, accuracyM } = fix;
      const capturedAt = new Date(fix.timestamp).toISOString();
      return commitValue(fieldId, { lat, lon, accuracyM, capturedAt });
    },
    closeSession() {
      if (!isClosed) {
        isClosed = true;
        commitEdits();
        // A photo or signature that is still being written must reach the form first.
        void target.attachmentQueue(target.closeTarget);
      }
    },
  };
}
