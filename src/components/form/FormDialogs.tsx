import { useEffect } from 'react';
import { ConfirmDialog, OptionPicker } from '../base';
import { PhotoDialog } from '../photos/PhotoDialog';
import { ClearSignatureDialog, LockedFieldDialog } from '../signature/LockDialogs';
import { SignatureDialog } from '../signature/SignatureDialog';
import { removeTableRow } from '../tables/tableEdits';
import { useFormViewContext, useSessionSelector, useViewSelector } from './FormViewContext';
import type { InputAddress } from './formViewStore';
import {
  commitInputValue,
  getInputDefinition,
  getInputState,
  getSelectedValues,
  isMultiSelect,
  toggleOption,
} from './inputs';

export interface SendBackOffer {
  ownerName: string;
  onPress: () => void;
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
      return <OptionDialog address={dialog.address} onClose={onClose} />;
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

function OptionDialog({
  address,
  onClose,
}: {
  address: InputAddress;
  onClose: () => void;
}): React.JSX.Element {
  const { session } = useFormViewContext();
  const inputState = useSessionSelector(state => getInputState(state.formState, address));
  const definition = getInputDefinition(session, address);
  const value = inputState?.value ?? null;
  const isMultiple = isMultiSelect(definition);
  return (
    <OptionPicker
      title={definition.label}
      options={(inputState?.options ?? []).map(({ value: optionValue, label }) => ({
        value: optionValue,
        label,
      }))}
      selectedValues={getSelectedValues(value)}
      isMultiple={isMultiple}
      emptyMessage="No option applies to your other answers yet."
      onSelect={optionValue =>
        commitInputValue(
          session,
          address,
          isMultiple ? toggleOption(definition, value, optionValue) : optionValue,
        )
      }
      onClose={onClose}
    />
  );
}
