import { useState } from 'react';
import { describeError } from '../../utils/describeError';
import { ConfirmDialog, TextField } from '../base';
import { MAX_TEMPLATE_NAME_LENGTH } from '../builder/inspector/TemplateInspector';

interface TemplateNameDialogProps {
  title: string;
  initialName: string;
  confirmLabel: string;
  request: { isPending: boolean; error: unknown };
  onConfirm: (name: string) => void;
  onClose: () => void;
}

export function TemplateNameDialog({
  initialName,
  request,
  onConfirm,
  ...dialogProps
}: TemplateNameDialogProps): React.JSX.Element {
  const [name, setName] = useState(initialName.slice(0, MAX_TEMPLATE_NAME_LENGTH));
  const [hasTriedBlank, setHasTriedBlank] = useState(false);
  const isBlank = name.trim() === '';

  function confirmName(): void {
    setHasTriedBlank(isBlank);
    if (!isBlank && !request.isPending) {
      onConfirm(name.trim());
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={request.isPending}
      error={request.error ? describeError(request.error) : null}
      onConfirm={confirmName}
    >
      <TextField
        label="Template name"
        placeholder="For example: Service report"
        autoFocus
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        value={name}
        error={hasTriedBlank && isBlank ? 'Enter a name.' : null}
        onChangeText={setName}
        onSubmitEditing={confirmName}
      />
    </ConfirmDialog>
  );
}
