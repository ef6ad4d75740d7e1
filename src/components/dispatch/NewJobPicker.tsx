import { useAccount } from '../../hooks/useWorkspaceState';
import { OptionPicker } from '../base';

interface NewJobPickerProps {
  onSelect: (templateId: string) => void;
  onClose: () => void;
}

export const NO_TEMPLATES_TEXT = 'No template has been published yet.';

export function NewJobPicker(props: NewJobPickerProps): React.JSX.Element {
  const { templates } = useAccount();
  return (
    <OptionPicker
      title="Which form is the job for?"
      options={templates.map(({ id, name, description }) => ({
        value: id,
        label: name,
        description: description ?? undefined,
        icon: 'description' as const,
      }))}
      selectedValues={[]}
      emptyMessage={NO_TEMPLATES_TEXT}
      {...props}
    />
  );
}
