import { useAccount } from '../../hooks/useWorkspaceState';
import type { ArchiveFilters } from '../../utils/archiveFilters';
import { DateField, SelectField } from '../base';
import { createFilterOptions } from './createFilterOptions';
import { FilterBar, filterPickerStyle } from './FilterBar';

interface ArchiveFilterBarProps {
  /** Their templates are offered too, because a retired template still has submitted forms. */
  forms: readonly { templateId: string; templateName: string }[];
  filters: ArchiveFilters;
  onChange: (filters: ArchiveFilters) => void;
}

export function ArchiveFilterBar({
  forms,
  filters,
  onChange,
}: ArchiveFilterBarProps): React.JSX.Element {
  const { templates } = useAccount();
  const { query, templateId, fromDate, toDate } = filters;
  const isRangeReversed = fromDate !== null && toDate !== null && toDate < fromDate;
  return (
    <FilterBar
      searchPlaceholder="Search customer or work order"
      query={query}
      onQueryChange={text => onChange({ ...filters, query: text })}
      activeCount={[templateId, fromDate, toDate].filter(Boolean).length}
      pickers={
        <>
          <SelectField
            label="Template"
            isLabelHidden
            options={createFilterOptions('All templates', [
              ...forms.map((form): [string, string] => [form.templateId, form.templateName]),
              ...templates.map((template): [string, string] => [template.id, template.name]),
            ])}
            value={templateId}
            onChange={value => onChange({ ...filters, templateId: value })}
            style={filterPickerStyle}
          />
          <DateField
            label="From date"
            placeholder="From date"
            isLabelHidden
            value={fromDate}
            onChange={value => onChange({ ...filters, fromDate: value })}
            style={filterPickerStyle}
          />
          <DateField
            label="To date"
            placeholder="To date"
            isLabelHidden
            value={toDate}
            error={isRangeReversed ? 'This is before the first date' : null}
            onChange={value => onChange({ ...filters, toDate: value })}
            style={filterPickerStyle}
          />
        </>
      }
    />
  );
}
