import { evaluateForm, type CompiledTemplate, type FormValues } from '@triplicate/form-engine';
import { createStore } from 'zustand/vanilla';
import { createEditSession, type EditAdapters } from './createEditSession';
import { createMemoryTarget } from './createMemoryTarget';
import type { AttachmentSource, EditSession, EditSessionState } from './EditSession';

interface ReadOnlySessionOptions {
  template: CompiledTemplate;
  values: FormValues;
  attachments: AttachmentSource;
  platformAdapters: EditAdapters;
}

export function createReadOnlySession({
  template,
  values,
  attachments,
  platformAdapters,
}: ReadOnlySessionOptions): EditSession {
  const store = createStore<EditSessionState>(() => ({
    formState: evaluateForm(template, values),
    isReadOnly: true,
    canClearSignature: false,
  }));
  const target = createMemoryTarget(attachments);
  return createEditSession({ template, store, target, platformAdapters });
}
