import type { DispatchFilters } from '../../hooks/office/useDispatchBoard';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { Schemas } from '../../services/api/apiTypes';
import { DISPATCH_APPEARANCES } from '../../utils/describeDispatch';
import { PillGroup, SelectField, type Option } from '../base';
import { FilterBar, filterPickerStyle } from '../forms/FilterBar';

interface DispatchFilterBarProps {
  filters: DispatchFilters;
  stateCounts: Schemas['DispatchOverview']['stateCounts'];
  onChange: (changes: DispatchFilters) => void;
}

const DUE_OPTIONS: Option<DispatchFilters['due'] | null>[] = [
  { value: null, label: 'Any due date' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Due today' },
  { value: 'next7Days', label: 'Next 7 days' },
  { value: 'none', label: 'No due date' },
];

export function DispatchFilterBar({
  filters,
  stateCounts,
  onChange,
}: DispatchFilterBarProps): React.JSX.Element {
  const { templates } = useAccount();
  const states = (Object.keys(DISPATCH_APPEARANCES) as Schemas['DispatchState'][]).filter(
    state => state !== 'possibleDuplicate' || stateCounts[state] > 0 || filters.state === state,
  );
  const stateOptions: Option<Schemas['DispatchState'] | null>[] = [
    {
      value: null,
      label: `All open ${stateCounts.notStarted + stateCounts.inProgress + stateCounts.returned}`,
    },
    ...states.map(state => ({
      value: state,
      label: `${DISPATCH_APPEARANCES[state].label} ${stateCounts[state]}`,
    })),
  ];
  return (
    <FilterBar
      searchPlaceholder="Search customer or work order"
      query={filters.search ?? ''}
      onQueryChange={search => onChange({ search })}
      activeCount={[filters.state, filters.templateId, filters.due].filter(Boolean).length}
      pickers={
        <>
          <SelectField
            label="Template"
            isLabelHidden
            options={[
              { value: null, label: 'All templates' },
              ...templates.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filters.templateId ?? null}
            onChange={templateId => onChange({ templateId: templateId ?? undefined })}
            style={filterPickerStyle}
          />
          <SelectField
            label="Due"
            isLabelHidden
            options={DUE_OPTIONS}
            value={filters.due ?? null}
            onChange={due => onChange({ due: due ?? undefined })}
            style={filterPickerStyle}
          />
        </>
      }
    >
      <PillGroup
        label="State"
        options={stateOptions}
        value={filters.state ?? null}
        onChange={state => onChange({ state: state ?? undefined })}
      />
    </FilterBar>
  );
}
