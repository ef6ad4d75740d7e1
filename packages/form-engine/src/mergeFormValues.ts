import { evaluateForm } from './evaluation/evaluateForm';
import type { FormState } from './evaluation/FormState';
import { getFormValues } from './evaluation/selectors';
import { isLockingSignature } from './template/fields';
import type { CompiledTemplate } from './template/graph';
import type { Field, FieldValue, FormValues, PhotoValue, TableRow } from './types';
import { areValuesEqual, getOwnValue } from './values/records';
import { buildInputCells, removeCalculatedCells } from './values/tables';

export type MergeSide = 'local' | 'server';

/** A change that the merge did not keep, in whole or in part. It belongs in the audit trail. */
export interface DisplacedValue {
  fieldId: string;
  side: MergeSide;
  /** `conflict`: both sides changed it. `signature`: the other side signed for its own value. */
  reason: 'conflict' | 'signature';
  displacedValue: FieldValue | null;
  keptValue: FieldValue | null;
}

export type MergeResult =
  | { status: 'bothSigned' }
  | { status: 'merged'; values: FormValues; state: FormState; displacedValues: DisplacedValue[] };

interface Versions<T> {
  base: T | null;
  local: T | null;
  server: T | null;
}

type ConflictResolver<T> = (versions: Versions<T>) => T | null;

function mapVersions<T, U>(
  versions: Versions<T>,
  select: (version: T) => U | null | undefined,
): Versions<U> {
  const selectFrom = (version: T | null): U | null =>
    version === null ? null : (select(version) ?? null);
  return {
    base: selectFrom(versions.base),
    local: selectFrom(versions.local),
    server: selectFrom(versions.server),
  };
}

/** Takes the side that changed; `resolveConflict` decides if both changed differently. */
function mergeVersions<T>(versions: Versions<T>, resolveConflict: ConflictResolver<T>): T | null {
  const { base, local, server } = versions;
  if (areValuesEqual(local, base)) {
    return server;
  }
  return areValuesEqual(server, base) || areValuesEqual(server, local)
    ? local
    : resolveConflict(versions);
}

/** Merges lists by item id: local items in their order, then those that only the server has. */
function mergeItems<T extends { id: string }>(
  lists: Versions<T[]>,
  resolveConflict: ConflictResolver<T>,
): T[] {
  const itemsById = mapVersions(lists, list => new Map(list.map(item => [item.id, item])));
  const ids = new Set([...(lists.local ?? []), ...(lists.server ?? [])].map(item => item.id));
  return [...ids].flatMap(id => {
    const items = mapVersions(itemsById, map => map.get(id));
    return mergeVersions(items, resolveConflict) ?? [];
  });
}

function mergeField(
  field: Field,
  versions: Versions<FieldValue>,
): { value: FieldValue | null; hasConflict: boolean } {
  let hasConflict = false;
  const keepLocal = <T>({ local }: Versions<T>): T | null => {
    hasConflict = true;
    return local;
  };
  const mergeRow: ConflictResolver<TableRow> = rows => {
    if (!rows.local || !rows.server) {
      return keepLocal(rows);
    }
    const cells = buildInputCells(field, columnId =>
      mergeVersions(
        mapVersions(rows, row => getOwnValue(row.cells, columnId)),
        keepLocal,
      ),
    );
    return { id: rows.local.id, cells };
  };
  const value = mergeVersions(versions, () => {
    switch (field.type) {
      case 'table':
        return mergeItems(versions as Versions<TableRow[]>, mergeRow);
      case 'photo':
        return mergeItems(versions as Versions<PhotoValue[]>, keepLocal);
      case 'signature':
        // One side cleared the signature and the other signed again.
        return versions.local ?? versions.server;
      default:
        return keepLocal(versions);
    }
  });
  return { value, hasConflict };
}

function readVersions(field: Field, forms: Versions<FormValues>): Versions<FieldValue> {
  return mapVersions(forms, values => {
    const value = getOwnValue(values, field.id);
    return value && field.type === 'table'
      ? removeCalculatedCells(field, value as TableRow[])
      : value;
  });
}

/** The sides that hold a signature that neither the base nor the other side has. */
function findSigningSides(field: Field, forms: Versions<FormValues>): MergeSide[] {
  const versions = readVersions(field, forms);
  if (areValuesEqual(versions.local, versions.server)) {
    return [];
  }
  return (['local', 'server'] as const).filter(
    side => versions[side] !== null && !areValuesEqual(versions[side], versions.base),
  );
}

/**
 * Merges per field, per table cell and per photo. Where both sides changed the same one, the local
 * value wins, unless it is locked and the server has signed since `base`.
 */
export function mergeFormValues(
  template: CompiledTemplate,
  base: FormValues,
  local: FormValues,
  server: FormValues,
): MergeResult {
  const forms = { base, local, server };
  const signatureFields = template.fields.filter(field => field.type === 'signature');
  const lockingSides = new Set(
    signatureFields.filter(isLockingSignature).flatMap(field => findSigningSides(field, forms)),
  );
  if (
    lockingSides.size > 1 ||
    signatureFields.some(field => findSigningSides(field, forms).length > 1)
  ) {
    return { status: 'bothSigned' };
  }
  const [lockingSide] = [...lockingSides];

  const entries: [string, FieldValue][] = [];
  const displacements: Pick<DisplacedValue, 'fieldId' | 'side' | 'reason'>[] = [];
  for (const field of template.fields.filter(({ type }) => type !== 'calculated')) {
    const versions = readVersions(field, forms);
    const merged = mergeField(field, versions);
    let { value } = merged;
    if (lockingSide && template.lockedFieldIds.has(field.id)) {
      const side = lockingSide === 'local' ? 'server' : 'local';
      value = versions[lockingSide];
      if (![versions.base, value].some(other => areValuesEqual(versions[side], other))) {
        displacements.push({ fieldId: field.id, side, reason: 'signature' });
      }
    } else if (merged.hasConflict) {
      displacements.push({ fieldId: field.id, side: 'server', reason: 'conflict' });
    }
    if (value !== null) {
      entries.push([field.id, value]);
    }
  }

  const state = evaluateForm(template, Object.fromEntries(entries));
  const values = getFormValues(state);
  const displacedValues = displacements.map(displacement => ({
    ...displacement,
    displacedValue: getOwnValue(forms[displacement.side], displacement.fieldId) ?? null,
    keptValue: getOwnValue(values, displacement.fieldId) ?? null,
  }));
  return { status: 'merged', values, state, displacedValues };
}
