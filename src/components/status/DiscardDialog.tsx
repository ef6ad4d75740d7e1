import { ConfirmDialog } from '../base';

interface DiscardDialogProps {
  onDiscard: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): React.JSX.Element {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They have not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
