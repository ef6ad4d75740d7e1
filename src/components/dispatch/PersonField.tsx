import { useDispatchOverview } from '../../hooks/office/useDispatchBoard';
import { useAccount } from '../../hooks/useWorkspaceState';
import { describeLastSync, describeWorkload } from '../../utils/describeDispatch';
import { joinDetails } from '../../utils/format';
import { Avatar, SelectField, type Option } from '../base';
import type { FieldFrameProps } from '../base/FieldFrame';

interface PersonFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (userId: string | null) => void;
  /** Adds an option that selects nobody. */
  noneLabel?: string;
}

/** Picks an active user. Shows each one's workload and last sync once they have loaded. */
export function PersonField({ noneLabel, ...fieldProps }: PersonFieldProps): React.JSX.Element {
  const { coworkers } = useAccount();
  const people = useDispatchOverview().data?.people;
  const options: Option<string | null>[] =
    people?.map(person => ({
      value: person.id,
      label: person.displayName,
      leading: <Avatar name={person.displayName} />,
      description: joinDetails(describeWorkload(person), describeLastSync(person.lastSyncAt)),
    })) ??
    coworkers.map(coworker => ({
      value: coworker.id,
      label: coworker.displayName,
      leading: <Avatar name={coworker.displayName} />,
    }));
  return (
    <SelectField
      placeholder="Choose a person"
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
      {...fieldProps}
    />
  );
}
