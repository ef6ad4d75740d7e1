import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/base';
import type { Coworker } from '../../services/api/apiTypes';
import type { EditSession } from '../../services/editing/EditSession';
import type { QueueResult } from '../../services/workspace/Workspace';
import { useWorkspace } from '../useWorkspace';

export interface EditorActions {
  /** True from the start of a submit, hand-over or deletion, unless it fails. */
  isLeaving: boolean;
  saveForm: () => Promise<void>;
  submitForm: () => Promise<void>;
  handOverForm: (recipient: Coworker, note: string | null) => Promise<void>;
  deleteForm: () => Promise<void>;
  reopenForm: () => void;
  dismissNotice: () => void;
}

/** The actions of the editor, with their toasts. `onQueued` closes the editor. */
export function useEditorActions(
  formId: string,
  session: EditSession,
  onQueued: () => void,
): EditorActions {
  const workspace = useWorkspace();
  const [isLeaving, setIsLeaving] = useState(false);

  /** Online, the sync's own toast reports the outcome. */
  async function queueAction(
    queue: () => Promise<QueueResult>,
    offlineTitle: string,
  ): Promise<void> {
    setIsLeaving(true);
    const result = await queue().catch(() => null);
    if (result?.status !== 'queued') {
      setIsLeaving(false);
      showToast(
        'danger',
        'That did not work',
        'Your answers are kept. Check the form and try again.',
      );
      return;
    }
    if (workspace.syncStore.getState().isOffline) {
      showToast('info', offlineTitle, 'It syncs when you are back online.');
    }
    onQueued();
  }

  async function saveForm(): Promise<void> {
    Keyboard.dismiss();
    session.commitEdits();
    if (await workspace.saveNow()) {
      showToast('success', 'Saved', 'You can finish this form later from your Inbox.');
      void workspace.syncNow('automatic');
    }
  }

  return {
    isLeaving,
    saveForm,
    submitForm: () => queueAction(() => workspace.submitForm(formId), 'Ready to send'),
    handOverForm: (recipient, note) =>
      queueAction(
        () => workspace.handOverForm(formId, recipient.id, note),
        `Ready to send to ${recipient.displayName}`,
      ),
    deleteForm: () => queueAction(() => workspace.deleteForm(formId), 'Draft deleted'),
    reopenForm: () => {
      if (!workspace.reopenForm(formId)) {
        showToast('warning', 'This form is being sent', 'It cannot be changed right now.');
      }
    },
    dismissNotice: () => workspace.dismissNotice(formId),
  };
}
