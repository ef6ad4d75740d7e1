import {
  areValuesEqual,
  diffFormValues,
  getField,
  type CompiledTemplate,
  type FieldValue,
  type FormValues,
  type TableRow,
} from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { LocationFix } from '../../platform/PlatformAdapters';
import type { AuditEntryInput, Origin } from '../api/apiTypes';

export type ValueChange = Pick<AuditEntryInput, 'kind' | 'fieldId' | 'oldValue' | 'newValue'>;

export interface EditOrigin {
  at: string;
  fix: LocationFix | null;
}

export function toOrigin({ at, fix }: EditOrigin): Origin {
  return { at, lat: fix?.lat ?? null, lon: fix?.lon ?? null, accuracyM: fix?.accuracyM ?? null };
}

function getRowsNotIn(rows: FieldValue | null, otherRows: FieldValue | null): TableRow[] | null {
  const otherRowsById = new Map((otherRows as TableRow[] | null)?.map(row => [row.id, row]));
  const differentRows = (rows as TableRow[] | null)?.filter(
    row => !areValuesEqual(row, otherRowsById.get(row.id)),
  );
  return differentRows?.length ? differentRows : null;
}

/** A table's change lists only the rows that differ; whole tables would grow quadratically. */
export function listEdits(
  template: CompiledTemplate,
  before: FormValues,
  after: FormValues,
): ValueChange[] {
  return diffFormValues(before, after).map(({ fieldId, oldValue, newValue }) => {
    const isTable = getField(template, fieldId)?.type === 'table';
    return {
      kind: 'edit',
      fieldId,
      oldValue: isTable ? getRowsNotIn(oldValue, newValue) : oldValue,
      newValue: isTable ? getRowsNotIn(newValue, oldValue) : newValue,
    };
  });
}

export function appendAuditEntries(
  entries: AuditEntryInput[],
  changes: ValueChange[],
  origin: EditOrigin,
): AuditEntryInput[] {
  const firstSequence = (entries.at(-1)?.sequence ?? -1) + 1;
  const newEntries = changes.map((change, index) => ({
    ...change,
    id: createUuid(),
    sequence: firstSequence + index,
    ...toOrigin(origin),
  }));
  return entries.concat(newEntries);
}
