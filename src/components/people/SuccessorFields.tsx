import { useController, type Control, type FieldPath } from 'react-hook-form';
import { ROLE_LABELS } from '../../config/labels';
import type { Schemas } from '../../services/api/apiTypes';
import { describeApprovalDuties } from '../../utils/describeUser';
import { formatCount } from '../../utils/format';
import { SelectField, type Option } from '../base';

type ManagedUser = Schemas['ManagedUser'];
type Successors = Schemas['Deactivation'];

interface SuccessorFieldProps<Values extends Successors> {
  control: Control<Values>;
  workload: Schemas['Workload'];
  /** The other users who are not deactivated. */
  candidates: ManagedUser[];
}

function toOption({ id, displayName, role, status }: ManagedUser): Option<string | null> {
  const description =
    status === 'invited' ? `${ROLE_LABELS[role]}, not joined yet` : ROLE_LABELS[role];
  return { value: id, label: displayName, description };
}

export function FormRecipientField<Values extends Successors>({
  control,
  workload,
  candidates,
  isOptional = false,
}: SuccessorFieldProps<Values> & { isOptional?: boolean }): React.JSX.Element {
  const { field, fieldState } = useController({
    control,
    name: 'formRecipientId' as FieldPath<Values>,
    rules: { required: !isOptional && 'Choose who takes these forms' },
    shouldUnregister: true,
  });
  const keepOptions = isOptional ? [{ value: null, label: 'Nobody: they keep their forms' }] : [];
  return (
    <SelectField
      label={`Who takes their ${formatCount(workload.formCount, 'open form')}?`}
      options={[...keepOptions, ...candidates.map(toOption)]}
      value={(field.value as string | undefined) ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ApproverField<Values extends Successors>({
  control,
  workload,
  candidates,
}: SuccessorFieldProps<Values>): React.JSX.Element {
  const { field, fieldState } = useController({
    control,
    name: 'approverId' as FieldPath<Values>,
    rules: { required: 'Choose a manager to take over.' },
    shouldUnregister: true,
  });
  const managers = candidates.filter(user => user.role === 'manager');
  const emptyMessage = 'There is no other manager. Give someone the Manager role first.';
  return (
    <SelectField
      label={`Who takes their ${describeApprovalDuties(workload)}?`}
      hint={managers.length === 0 ? emptyMessage : undefined}
      emptyMessage={emptyMessage}
      options={managers.map(toOption)}
      value={(field.value as string | undefined) ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
