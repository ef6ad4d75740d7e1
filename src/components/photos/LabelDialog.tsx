import { sanitizeText } from '@triplicate/form-engine';
import { useState } from 'react';
import { Button, Dialog, TextField } from '../base';

const MAX_LABEL_LENGTH = 60;

interface LabelDialogProps {
  /** Empty for a new label. */
  initialText: string;
  onSave: (text: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LabelDialog({
  initialText,
  onSave,
  onRemove,
  onClose,
}: LabelDialogProps): React.JSX.Element {
  const [typedText, setTypedText] = useState(initialText);
  const text = sanitizeText(typedText).trim();
  const isNew = initialText === '';
  const saveText = (): void => (text === '' ? undefined : onSave(text));
  return (
    <Dialog
      title={isNew ? 'Add a label' : 'Edit label'}
      onClose={onClose}
      actions={
        <>
          {isNew ? (
            <Button label="Cancel" variant="secondary" onPress={onClose} />
          ) : (
            <Button label="Remove label" variant="dangerOutline" onPress={onRemove} />
          )}
          <Button label={isNew ? 'Add label' : 'Done'} disabled={text === ''} onPress={saveText} />
        </>
      }
    >
      <TextField
        label="Label text"
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={saveText}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        autoFocus
      />
    </Dialog>
  );
}
