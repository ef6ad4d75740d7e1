import type { Schemas } from '../../services/api/apiTypes';
import {
  getAvailableColumns,
  PERIOD_LABELS,
  selectTable,
  type DefinitionErrors,
  type ReportDefinition,
} from '../../utils/reportDefinitions';
import { Card, DateField, MultiSelectField, SelectField, type Option } from '../base';
import { FieldRow, rowFieldStyle } from '../spreadsheets/FieldRow';

interface ReportSettingsProps {
  definition: ReportDefinition;
  catalog: Schemas['ReportCatalog'];
  errors: DefinitionErrors;
  onChange: (definition: ReportDefinition) => void;
}

const PERIOD_OPTIONS = Object.entries(PERIOD_LABELS).map(([value, label]) => ({
  value: value as Schemas['ReportPeriod'],
  label,
}));

const STATUS_OPTIONS: Option<Schemas['ReportStatus']>[] = [
  { value: 'completed', label: 'Completed' },
  { value: 'awaitingApproval', label: 'Awaiting approval' },
  { value: 'returned', label: 'Returned', description: 'Rejected and not yet submitted again' },
  { value: 'possibleDuplicate', label: 'Possible duplicate', description: 'On hold in Dispatch' },
];

export function ReportSettings({
  definition,
  catalog,
  errors,
  onChange,
}: ReportSettingsProps): React.JSX.Element {
  const columns = getAvailableColumns(catalog, definition.tableFieldId);
  const numberColumns = columns.filter(
    ({ key, type }) => type === 'number' && definition.columnKeys.includes(key),
  );
  const totalColumns = numberColumns.filter(
    ({ key, isAdditive }) => definition.totalColumnKeys?.includes(key) ?? isAdditive,
  );
  const updateDefinition = (changes: Partial<ReportDefinition>): void =>
    onChange({ ...definition, ...changes });

  function describeColumn({
    isRemoved,
    tableFieldId,
  }: Schemas['ReportColumn']): string | undefined {
    return isRemoved
      ? 'Only in earlier versions of the template'
      : catalog.tables.find(table => table.fieldId === tableFieldId)?.label;
  }

  function toOption(column: Schemas['ReportColumn']): Option {
    return { value: column.key, label: column.label, description: describeColumn(column) };
  }

  return (
    <Card>
      <FieldRow>
        <SelectField
          label="Period"
          options={PERIOD_OPTIONS}
          value={definition.period}
          onChange={period => updateDefinition({ period })}
          style={rowFieldStyle}
        />
        {definition.period === 'custom' && (
          <>
            <DateField
              label="First day"
              placeholder="No limit"
              isClearable
              value={definition.from}
              onChange={from => updateDefinition({ from })}
              style={rowFieldStyle}
            />
            <DateField
              label="Last day"
              placeholder="No limit"
              isClearable
              value={definition.to}
              error={errors.to}
              onChange={to => updateDefinition({ to })}
              style={rowFieldStyle}
            />
          </>
        )}
        <MultiSelectField
          label="Statuses"
          options={STATUS_OPTIONS}
          values={definition.statuses}
          error={errors.statuses}
          onChange={statuses => updateDefinition({ statuses })}
          style={rowFieldStyle}
        />
        {catalog.tables.length > 0 && (
          <SelectField
            label="One line for each"
            options={[
              { value: null, label: 'Form' },
              ...catalog.tables.map(table => ({
                value: table.fieldId,
                label: `Row of ${table.label}`,
              })),
            ]}
            value={definition.tableFieldId}
            onChange={tableFieldId => onChange(selectTable(definition, catalog, tableFieldId))}
            style={rowFieldStyle}
          />
        )}
      </FieldRow>
      <MultiSelectField
        label="Columns"
        options={columns.map(toOption)}
        values={definition.columnKeys}
        error={errors.columnKeys}
        onChange={keys =>
          updateDefinition({
            columnKeys: columns.map(column => column.key).filter(key => keys.includes(key)),
          })
        }
      />
      {numberColumns.length > 0 && (
        <MultiSelectField
          label="Columns to add up"
          placeholder="None"
          options={numberColumns.map(toOption)}
          values={totalColumns.map(column => column.key)}
          onChange={totalColumnKeys => updateDefinition({ totalColumnKeys })}
        />
      )}
    </Card>
  );
}
