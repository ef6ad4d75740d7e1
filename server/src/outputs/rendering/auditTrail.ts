import {
  formatFieldValue,
  getFields,
  getOwnValue,
  isValueShapeValid,
  type Field,
  type FieldValue,
  type TableRow,
} from '@triplicate/form-engine';

import { toZonedTimestamp, type RegionalSettings } from './formatting';
import type { OutputForm } from './types';

export interface AuditEntryDescription {
  fieldId: string;
  label: string;
  user: string;
  at: string;
  lat: number | null;
  lon: number | null;
  oldText: string;
  newText: string;
}

/** An entry for a table holds the changed rows, which are listed one to a line. */
function describeValue(field: Field, value: FieldValue | null, regional: RegionalSettings): string {
  if (field.type !== 'table' || !isValueShapeValid(field, value)) {
    return formatFieldValue(field, value, regional);
  }
  const describeRow = ({ cells }: TableRow): string =>
    (field.columns ?? [])
      .map(column => formatFieldValue(column, getOwnValue(cells, column.id), regional))
      .filter(Boolean)
      .join(' · ');
  return (value as TableRow[]).map(describeRow).join('\n');
}

export function describeAuditEntries(
  form: OutputForm,
  regional: RegionalSettings,
): AuditEntryDescription[] {
  const fieldsById = new Map(getFields(form.definition).map(field => [field.id, field]));
  return form.auditEntries.map(({ fieldId, userName, at, lat, lon, oldValue, newValue }) => {
    const field = fieldsById.get(fieldId);
    return {
      fieldId,
      label: field?.label ?? fieldId,
      user: userName,
      at: toZonedTimestamp(at, regional.timeZone),
      lat,
      lon,
      oldText: field ? describeValue(field, oldValue, regional) : '',
      newText: field ? describeValue(field, newValue, regional) : '',
    };
  });
}
