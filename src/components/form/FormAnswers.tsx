import { useFormView } from '../../hooks/useFormView';
import { useAccount } from '../../hooks/useWorkspaceState';
import { QueryView } from '../base';
import { FormView } from './FormView';

/** Loads a form and shows it read-only. It fills its parent and scrolls by itself. */
export function FormAnswers({ formId }: { formId: string }): React.JSX.Element {
  const { organisation } = useAccount();
  return (
    <QueryView query={useFormView(formId)} skeleton="sheet">
      {({ session, summary }) => (
        <FormView session={session} title={summary.templateName} subtitle={organisation.name} />
      )}
    </QueryView>
  );
}
