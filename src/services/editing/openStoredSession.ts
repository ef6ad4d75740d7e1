import { evaluateForm, type FormValues } from '@triplicate/form-engine';
import { createStore } from 'zustand/vanilla';
import { applyEdit, commitEdits } from '../forms/formTransitions';
import { isEditable, type LocalForm } from '../forms/LocalForm';
import type { StoredEditSession } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { createEditSession } from './createEditSession';
import type { EditSessionState } from './EditSession';
import type { EditTarget } from './EditTarget';

type Permissions = Omit<EditSessionState, 'formState'>;

function getPermissions(form: LocalForm | undefined, userId: string): Permissions {
  const isReadOnly = !form || !isEditable(form);
  return { isReadOnly, canClearSignature: !isReadOnly && form.ownerId === userId };
}

/** Remembers the form on top, so that the editor reopens after the process is killed. */
function storeOpenFormId({ documents, partition, openEditors }: WorkspaceContext): void {
  const formId = [...openEditors].at(-1)?.getState().formId ?? null;
  documents.writeDocument(partition.openFormKey, formId);
}

export async function openStoredSession(
  context: WorkspaceContext,
  formId: string,
): Promise<StoredEditSession | null> {
  const { forms, partition, position, userId } = context;
  const listedForm = forms.getForm(formId);
  const template = listedForm && (await context.templates.loadFormTemplate(listedForm));
  const initialForm = forms.getForm(formId);
  if (!template || !initialForm) {
    return null;
  }
  const { compiled } = template;
  const identityStore = createStore(() => ({ formId }));
  const getFormId = (): string => identityStore.getState().formId;
  /** The values that `formState` was evaluated from; any others came from outside the session. */
  let shownValues: FormValues = initialForm.values;
  const store = createStore<EditSessionState>(() => ({
    formState: evaluateForm(compiled, shownValues),
    ...getPermissions(initialForm, userId),
  }));

  function showForm(form: LocalForm | undefined): void {
    const { formState, isReadOnly, canClearSignature } = store.getState();
    const permissions = getPermissions(form, userId);
    if (form && form.values !== shownValues) {
      shownValues = form.values;
      store.setState({ ...permissions, formState: evaluateForm(compiled, shownValues) });
    } else if (
      permissions.isReadOnly !== isReadOnly ||
      permissions.canClearSignature !== canClearSignature
    ) {
      store.setState({ ...permissions, formState });
    }
  }

  const unsubscribe = forms.subscribe(change => {
    if (change.formId !== getFormId()) {
      return;
    }
    if (change.successorId) {
      identityStore.setState({ formId: change.successorId });
      storeOpenFormId(context);
    }
    showForm(forms.getForm(getFormId()));
  });
  const unregisterEditor = position.registerEditor();
  context.openEditors.add(identityStore);
  storeOpenFormId(context);

  const target: EditTarget = {
    ...context.attachmentFiles.createSource(getFormId),
    attachmentQueue: context.attachmentQueue,
    getNewAttachmentPath: attachmentId => partition.getAttachmentPath(attachmentId),
    getCurrentAttachmentId: attachmentId =>
      forms.getForm(getFormId())?.attachments.find(({ fileId }) => fileId === attachmentId)?.id ??
      attachmentId,
    storeEdit: (state, newAttachment) =>
      forms.updateForm(getFormId(), form => {
        const editedForm = applyEdit(form, state);
        shownValues = editedForm.values;
        if (!newAttachment) {
          return editedForm;
        }
        const attachment = { ...newAttachment, fileId: newAttachment.id, isUploaded: false };
        return { ...editedForm, attachments: [...form.attachments, attachment] };
      }),
    commitEdits: state =>
      forms.updateForm(getFormId(), form =>
        commitEdits(form, template, position.getEditOrigin(), state),
      ),
    // A photo that is removed before its upload never leaves the device.
    releasePhoto: photoId =>
      forms.updateForm(getFormId(), form => ({
        ...form,
        attachments: form.attachments.filter(({ id, isUploaded }) => id !== photoId || isUploaded),
      })),
    closeTarget() {
      unsubscribe();
      unregisterEditor();
      context.openEditors.delete(identityStore);
      storeOpenFormId(context);
    },
  };
  const { platformAdapters } = context;
  return {
    ...createEditSession({ template: compiled, store, target, platformAdapters }),
    identityStore,
  };
}
