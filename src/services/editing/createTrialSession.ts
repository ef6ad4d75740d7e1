import {
  createInitialValues,
  evaluateForm,
  type CompiledTemplate,
  type FormValues,
} from '@triplicate/form-engine';
import { createStore } from 'zustand/vanilla';
import { createAttachmentSource } from '../attachments/createAttachmentSource';
import { readFormClock } from '../forms/readFormClock';
import { getTemporaryPath } from '../storage/Partition';
import { createEditSession, type EditAdapters } from './createEditSession';
import { createMemoryTarget } from './createMemoryTarget';
import type { EditSession, EditSessionState } from './EditSession';

interface TrialSessionOptions {
  template: CompiledTemplate;
  platformAdapters: EditAdapters;
  /** The template's defaults if omitted. */
  values?: FormValues;
}

/** An editable form that is never stored or sent. Read its result from `store`. */
export function createTrialSession({
  template,
  platformAdapters,
  values = createInitialValues(template, readFormClock()),
}: TrialSessionOptions): EditSession {
  const store = createStore<EditSessionState>(() => ({
    formState: evaluateForm(template, values),
    isReadOnly: false,
    canClearSignature: true,
  }));
  const attachments = createAttachmentSource(platformAdapters.files, async attachmentId =>
    getTemporaryPath(attachmentId),
  );
  const target = createMemoryTarget(attachments);
  return createEditSession({ template, store, target, platformAdapters });
}
