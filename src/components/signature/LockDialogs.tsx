import {
  getFieldValue,
  getSignedAt,
  isLockingSignature,
  type FormState,
} from '@triplicate/form-engine';
import { useState } from 'react';
import { formatRelativeDateTime } from '../../utils/format';
import { Button, Dialog } from '../base';
import { NoteField, toNote } from '../editor/NoteField';
import type { SendBackOffer } from '../form/FormDialogs';
import { useFormViewContext, useSessionSelector } from '../form/FormViewContext';
import { requireField } from '../form/inputs';

interface LockDialogProps {
  fieldId: string;
  sendBack?: SendBackOffer;
  onClose: () => void;
}

function listLockingSignatureIds(formState: FormState): string[] {
  return formState.template.fields
    .filter(field => isLockingSignature(field) && getFieldValue(formState, field.id) !== null)
    .map(field => field.id);
}

/** Explains why a tapped field is read-only, and offers the way to change it. */
export function LockedFieldDialog({ fieldId, ...props }: LockDialogProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const formState = useSessionSelector(state => state.formState);
  const signedAt = getSignedAt(formState);
  const signedTime = signedAt === null ? '' : ` ${formatRelativeDateTime(signedAt)}`;
  return (
    <UnlockDialog
      {...props}
      title={`${requireField(session, fieldId).label} is locked`}
      explanation={`This answer is read-only because the form was signed${signedTime}.`}
      signatureIds={listLockingSignatureIds(formState)}
    />
  );
}

export function ClearSignatureDialog({ fieldId, ...props }: LockDialogProps): React.JSX.Element {
  return (
    <UnlockDialog
      {...props}
      title="Clear this signature?"
      explanation="A cleared signature stays in the form’s history."
      signatureIds={[fieldId]}
    />
  );
}

interface UnlockDialogProps extends Omit<LockDialogProps, 'fieldId'> {
  title: string;
  explanation: string;
  signatureIds: string[];
}

function UnlockDialog({
  title,
  explanation,
  signatureIds,
  sendBack,
  onClose,
}: UnlockDialogProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const canClearSignature = useSessionSelector(state => state.canClearSignature);
  const [noteText, setNoteText] = useState('');

  function clearSignatures(): void {
    signatureIds.forEach(id => session.clearSignature(id));
    onClose();
  }

  if (canClearSignature) {
    const noun = signatureIds.length > 1 ? 'signatures' : 'signature';
    return (
      <Dialog
        title={title}
        message={`${explanation} If you clear the ${noun}, the form has to be signed again.`}
        onClose={onClose}
        actions={
          <>
            <Button label={`Clear ${noun}`} variant="dangerOutline" onPress={clearSignatures} />
            <Button label={`Keep ${noun}`} onPress={onClose} />
          </>
        }
      />
    );
  }

  const owner = sendBack ? `${sendBack.ownerName}, who owns this form,` : 'the form’s owner';
  return (
    <Dialog
      title={title}
      message={`${explanation} Only ${owner} can clear a signature.`}
      onClose={onClose}
      actions={
        <>
          <Button label="Not now" variant="secondary" onPress={onClose} />
          {sendBack && (
            <Button
              label="Send back to owner"
              onPress={() => {
                onClose();
                sendBack.onSend(toNote(noteText));
              }}
            />
          )}
        </>
      }
    >
      {sendBack && <NoteField value={noteText} onChangeText={setNoteText} />}
    </Dialog>
  );
}
