import type { Schemas } from '../../services/api/apiTypes';
import { AppText, Button, ConfirmDialog, Dialog } from '../base';

interface DeleteFormatDialogProps {
  format: Schemas['OutputFormat'];
  isDeleting: boolean;
  error: string | null;
  onDelete: () => void;
  onClose: () => void;
}

/** Confirms the deletion of an unused format, or lists the routes that prevent it. */
export function DeleteFormatDialog({
  format,
  isDeleting,
  error,
  onDelete,
  onClose,
}: DeleteFormatDialogProps): React.JSX.Element {
  if (format.usages.length > 0) {
    return (
      <Dialog
        title={`${format.name} is in use`}
        message="To delete it, first remove it from these workflow routes:"
        onClose={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      >
        {format.usages.map(({ templateName, routeName }, index) => (
          <AppText key={index}>
            <AppText variant="bodyStrong">{templateName}</AppText>: {routeName}
          </AppText>
        ))}
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${format.name}?`}
      message="Documents that were already made with it stay in the archive."
      confirmLabel="Delete"
      isDestructive
      isLoading={isDeleting}
      error={error}
      onConfirm={onDelete}
      onClose={onClose}
    />
  );
}
