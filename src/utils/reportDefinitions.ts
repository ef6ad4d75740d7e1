import type { Schemas } from '../services/api/apiTypes';
import { formatDate } from './format';

export type ReportDefinition = Required<Schemas['ReportDefinition']>;

export const PERIOD_LABELS: Record<Schemas['ReportPeriod'], string> = {
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  allTime: 'All time',
  custom: 'Choose dates',
};

export function describeDayRange({
  from,
  to,
}: {
  from?: string | null;
  to?: string | null;
}): string {
  if (from && to) {
    return `${formatDate(from)} to ${formatDate(to)}`;
  }
  return (
    (from && `From ${formatDate(from)}`) ||
    (to && `Until ${formatDate(to)}`) ||
    PERIOD_LABELS.allTime
  );
}

export function describePeriod(definition: Schemas['ReportDefinition']): string {
  return definition.period === 'custom'
    ? describeDayRange(definition)
    : PERIOD_LABELS[definition.period];
}

/** The form's own columns, and those of the table that the report has one line per row of. */
export function getAvailableColumns(
  catalog: Schemas['ReportCatalog'],
  tableFieldId: string | null,
): Schemas['ReportColumn'][] {
  return catalog.columns.filter(
    column => column.tableFieldId === null || column.tableFieldId === tableFieldId,
  );
}

export function createDefinition(
  templateId: string,
  catalog: Schemas['ReportCatalog'],
): ReportDefinition {
  return {
    templateId,
    period: 'last30Days',
    from: null,
    to: null,
    statuses: ['completed', 'awaitingApproval'],
    tableFieldId: null,
    totalColumnKeys: null,
    columnKeys: getAvailableColumns(catalog, null)
      .filter(column => column.isSuggested)
      .map(column => column.key),
  };
}

/** Keeps the selected columns of the form, and replaces those of the previous table. */
export function selectTable(
  definition: ReportDefinition,
  catalog: Schemas['ReportCatalog'],
  tableFieldId: string | null,
): ReportDefinition {
  const columnKeys = getAvailableColumns(catalog, tableFieldId)
    .filter(column =>
      column.tableFieldId === null
        ? definition.columnKeys.includes(column.key)
        : column.isSuggested,
    )
    .map(column => column.key);
  return { ...definition, tableFieldId, columnKeys };
}

export type DefinitionErrors = Partial<Record<'to' | 'statuses' | 'columnKeys', string>>;

export function validateDefinition({
  period,
  from,
  to,
  statuses,
  columnKeys,
}: ReportDefinition): DefinitionErrors {
  return {
    ...(period === 'custom' &&
      from &&
      to &&
      from > to && { to: 'Choose a day on or after the first day.' }),
    ...(statuses.length === 0 && { statuses: 'Choose at least one status.' }),
    ...(columnKeys.length === 0 && { columnKeys: 'Choose at least one column.' }),
  };
}
