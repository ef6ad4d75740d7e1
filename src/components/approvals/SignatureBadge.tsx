import { isFormLocked, verifySignatures, type FormState } from '@triplicate/form-engine';
import { Badge } from '../base';

/** Checks the signatures against the locked answers. An unsigned form has no badge. */
export function SignatureBadge({ formState }: { formState: FormState }): React.ReactNode {
  if (!isFormLocked(formState)) {
    return null;
  }
  return verifySignatures(formState).length === 0 ? (
    <Badge label="Unchanged since signing" tone="success" icon="verified" />
  ) : (
    <Badge label="Changed after signing" tone="danger" icon="warning" />
  );
}
