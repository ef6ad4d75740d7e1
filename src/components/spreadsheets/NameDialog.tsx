import { useForm } from 'react-hook-form';
import { ConfirmDialog, ControlledTextField } from '../base';

interface NameDialogProps {
  title: string;
  initialName: string;
  isSaving: boolean;
  error: string | null;
  onSave: (name: string) => void;
  onClose: () => void;
}

export const MAX_NAME_LENGTH = 200;

/** Asks for the name of a list or report. Mount it only while it is open. */
export function NameDialog({
  title,
  initialName,
  isSaving,
  error,
  onSave,
  onClose,
}: NameDialogProps): React.JSX.Element {
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const saveName = handleSubmit(({ name }) => onSave(name.trim()));
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Save"
      isLoading={isSaving}
      error={error}
      onConfirm={() => saveName()}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        rules={{ validate: name => name.trim() !== '' || 'Enter a name.' }}
        maxLength={MAX_NAME_LENGTH}
        readOnly={isSaving}
        autoFocus
        onSubmitEditing={() => saveName()}
      />
    </ConfirmDialog>
  );
}
