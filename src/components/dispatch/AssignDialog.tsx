import { Controller, useForm } from 'react-hook-form';
import type { Assignment } from '../../hooks/office/useDispatchActions';
import { DISPATCH_ERROR_TEXTS } from '../../utils/describeDispatch';
import { describeError } from '../../utils/describeError';
import { ConfirmDialog, ControlledTextField } from '../base';
import { DueDateField } from './DueDateField';
import { PersonField } from './PersonField';

interface AssignDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Omitted for jobs that keep their due dates. */
  hasDueDate?: boolean;
  isSending: boolean;
  error: unknown;
  onAssign: (assignment: Assignment) => void;
  onClose: () => void;
}

const MAX_NOTE_LENGTH = 2000;

export function AssignDialog({
  hasDueDate = false,
  isSending,
  error,
  onAssign,
  ...dialogProps
}: AssignDialogProps): React.JSX.Element {
  const { control, handleSubmit } = useForm({
    defaultValues: { assigneeId: '', dueDate: null as string | null, note: '' },
  });
  const assignForms = handleSubmit(({ assigneeId, dueDate, note }) =>
    onAssign({
      assigneeId,
      dueDate: hasDueDate ? dueDate : undefined,
      note: note.trim() || undefined,
    }),
  );
  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isSending}
      error={error ? describeError(error, DISPATCH_ERROR_TEXTS) : null}
      onConfirm={() => assignForms()}
    >
      <Controller
        control={control}
        name="assigneeId"
        rules={{ required: 'Choose who does the job.' }}
        render={({ field, fieldState }) => (
          <PersonField
            label="Assign to"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {hasDueDate && (
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
        />
      )}
      <ControlledTextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        readOnly={isSending}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmDialog>
  );
}
