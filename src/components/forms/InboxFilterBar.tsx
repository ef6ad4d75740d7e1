import type { FormSummary, InboxState } from '../../services/forms/FormSummary';
import { filterInbox, INBOX_STATES, type InboxFilters } from '../../utils/inboxFilters';
import { PillGroup, SelectField, type Option } from '../base';
import { createFilterOptions } from './createFilterOptions';
import { FilterBar, filterPickerStyle } from './FilterBar';

const STATE_LABELS: Record<InboxState, string> = {
  returned: 'Returned',
  assigned: 'Assigned',
  draft: 'Drafts',
  pendingSync: 'Pending sync',
};

interface InboxFilterBarProps {
  forms: readonly FormSummary[];
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function InboxFilterBar({
  forms,
  filters,
  onChange,
}: InboxFilterBarProps): React.JSX.Element {
  const formsInAnyState = filterInbox(forms, { ...filters, state: null });
  const stateOptions: Option<InboxState | null>[] = [
    { value: null, label: `All ${formsInAnyState.length}` },
    ...INBOX_STATES.map(state => ({
      value: state,
      label: `${STATE_LABELS[state]} ${formsInAnyState.filter(form => form.state === state).length}`,
    })),
  ];
  return (
    <FilterBar
      searchPlaceholder="Search customer or work order"
      query={filters.query}
      onQueryChange={query => onChange({ ...filters, query })}
      activeCount={[filters.state, filters.templateId, filters.workOrder].filter(Boolean).length}
      pickers={
        <>
          <SelectField
            label="Template"
            isLabelHidden
            options={createFilterOptions(
              'All templates',
              forms.map(form => [form.templateId, form.templateName]),
            )}
            value={filters.templateId}
            onChange={templateId => onChange({ ...filters, templateId })}
            style={filterPickerStyle}
          />
          <SelectField
            label="Work order"
            isLabelHidden
            options={createFilterOptions(
              'All work orders',
              forms.flatMap(({ workOrder }) => (workOrder ? [[workOrder, workOrder]] : [])),
            )}
            value={filters.workOrder}
            onChange={workOrder => onChange({ ...filters, workOrder })}
            style={filterPickerStyle}
          />
        </>
      }
    >
      <PillGroup
        label="State"
        options={stateOptions}
        value={filters.state}
        onChange={state => onChange({ ...filters, state })}
      />
    </FilterBar>
  );
}
