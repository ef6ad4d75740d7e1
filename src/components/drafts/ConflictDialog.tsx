import { Button, Dialog } from '../base';

export interface ConflictActions {
  onLoadTheirs: () => void;
  onOverwrite: () => void;
  onClose: () => void;
}

/** Asks which version to keep when a save finds a newer one on the server. */
export function ConflictDialog({
  subject,
  onLoadTheirs,
  onOverwrite,
  onClose,
}: ConflictActions & { subject: string }): React.JSX.Element {
  return (
    <Dialog
      title={`Someone else changed this ${subject}`}
      message="It was saved by another administrator, or on another device, after you began your changes."
      onClose={onClose}
      actions={
        <>
          <Button label="Use their version" variant="secondary" onPress={onLoadTheirs} />
          <Button label="Replace it with mine" onPress={onOverwrite} />
        </>
      }
    />
  );
}
