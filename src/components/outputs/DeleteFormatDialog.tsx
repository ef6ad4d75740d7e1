import type { Schemas } from '../../services/api/apiTypes';
import { formatCount } from '../../utils/format';
import { AppText, Button, ConfirmDialog, Dialog } from '../base';

interface DeleteFormatDialogProps {
  format: Schemas['OutputFormat'];
  isDeleting: boolean;
  error: string | null;
  onDelete: () => void;
  onClose: () => void;
}

/** Confirms the deletion of an unused format, or says what uses it. */
export function DeleteFormatDialog({
  format,
  isDeleting,
  error,
  onDelete,
  onClose,
}: DeleteFormatDialogProps): React.JSX.Element {
  const { usages, pendingApprovalCount } = format;
  if (usages.length > 0 || pendingApprovalCount > 0) {
    return (
      <Dialog
        title={`${format.name} is in use`}
        message={
          usages.length > 0
            ? 'To delete it, first remove it from these workflow routes:'
            : `It is needed for ${formatCount(pendingApprovalCount, 'form')} waiting for approval. You can delete it after the decision.`
        }
        onClose={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      >
        {usages.map(({ templateName, routeName }, index) => (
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
