import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
}

/** A dialog with Cancel and one action: a question, or a short form passed as children. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...dialogProps
}: React.PropsWithChildren<ConfirmDialogProps>): React.JSX.Element {
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button label={cancelLabel} variant="secondary" onPress={dialogProps.onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      {children}
      {error ? <Banner tone="danger" isInline message={error} /> : null}
    </Dialog>
  );
}
