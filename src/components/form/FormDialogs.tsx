import { useEffect } from 'react';
import { ConfirmDialog } from '../base';
import { PhotoDialog } from '../photos/PhotoDialog';
import { ClearSignatureDialog, LockedFieldDialog } from '../signature/LockDialogs';
import { SignatureDialog } from '../signature/SignatureDialog';
import { removeTableRow } from '../tables/tableEdits';
import { ChoiceDialog } from './ChoiceDialog';
import { useFormViewContext, useSessionSelector, useViewSelector } from './FormViewContext';

export interface SendBackOffer {
  ownerName: string;
  onSend: (note: string | null) => void;
}

/** Shows the dialog that an input has asked for. */
export function FormDialogs({ sendBack }: { sendBack?: SendBackOffer }): React.ReactNode {
  const { session, viewStore } = useFormViewContext();
  const dialog = useViewSelector(state => state.dialog);
  const isReadOnly = useSessionSelector(state => state.isReadOnly);
  const onClose = (): void => viewStore.setState({ dialog: null });

  // A sync can take the form away while a dialog is open.
  useEffect(() => {
    if (isReadOnly) {
      viewStore.setState({ dialog: null });
    }
  }, [isReadOnly, viewStore]);

  switch (dialog?.kind) {
    case 'options':
      return <ChoiceDialog address={dialog.address} onClose={onClose} />;
    case 'photo':
      return (
        <PhotoDialog
          fieldId={dialog.fieldId}
          initialPhotoId={dialog.photoId}
          startsAnnotating={dialog.isAnnotating}
          onClose={onClose}
        />
      );
    case 'signature':
      return <SignatureDialog fieldId={dialog.fieldId} onClose={onClose} />;
    case 'locked':
      return <LockedFieldDialog fieldId={dialog.fieldId} sendBack={sendBack} onClose={onClose} />;
    case 'clearSignature':
      return (
        <ClearSignatureDialog fieldId={dialog.fieldId} sendBack={sendBack} onClose={onClose} />
      );
    case 'removeRow':
      return (
        <ConfirmDialog
          title="Remove this row?"
          message="Its entries stay in the form’s history."
          confirmLabel="Remove row"
          isDestructive
          onClose={onClose}
          onConfirm={() => {
            removeTableRow(session, dialog.fieldId, dialog.rowId);
            onClose();
          }}
        />
      );
    default:
      return null;
  }
}
