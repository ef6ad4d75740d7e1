import {
  compileDraftTemplate,
  type Field,
  getFields,
  hasValue,
  isNumericField,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type { InvoiceLineSource } from '../outputs/formatSchemas';
import { findAdditivePaths } from './additiveInputs';
import { getInputPath } from './formulaRoles';
import type { ReportCatalog, ReportColumn } from './schemas';

export type FormProperty = 'submittedAt' | 'submittedBy' | 'status' | 'version';

export type Input = Field | TableColumn;

/** A report column with the origin of its values. */
export interface SourcedColumn extends ReportColumn {
  /** Set for a column that describes the form and is not one of its fields. */
  property: FormProperty | null;
  /** The id of the field or table column; empty for a property. */
  inputId: string;
  /** The field or table column in each template version that has it with this type. */
  inputsByVersion: Map<number, Input>;
}

export interface SourcedCatalog extends ReportCatalog {
  columns: SourcedColumn[];
}

const SUGGESTED_FIELD_COUNT = 4;

const PROPERTY_COLUMNS: (Pick<ReportColumn, 'label' | 'type' | 'isSuggested'> & {
  property: FormProperty;
})[] = [
  { property: 'submittedAt', label: 'Submitted', type: 'dateTime', isSuggested: true },
  { property: 'submittedBy', label: 'Submitted by', type: 'text', isSuggested: true },
  { property: 'status', label: 'Status', type: 'text', isSuggested: false },
  { property: 'version', label: 'Template version', type: 'text', isSuggested: false },
];

function getColumnType(input: Input, isNumeric: boolean): ReportColumn['type'] {
  switch (input.type) {
    case 'photo':
      return 'number';
    case 'date':
      return 'date';
    case 'timestamp':
      return 'dateTime';
    default:
      return isNumeric ? 'number' : 'text';
  }
}

function getValueFields(definition: TemplateDefinition): Field[] {
  return getFields(definition).filter(hasValue);
}

/** The title, the work order and amounts first, then other short fields in template order. */
function getSuggestedFieldIds(definition: TemplateDefinition): Set<string> {
  const fields = getValueFields(definition).filter(
    field =>
      !field.multiline && !['photo', 'signature', 'gps', 'timestamp', 'table'].includes(field.type),
  );
  const rankedFields = [
    ...fields.filter(
      ({ id }) => id === definition.titleFieldId || id === definition.workOrderFieldId,
    ),
    ...fields.filter(field => field.type === 'calculated' || field.isCurrency),
    ...fields.filter(field => field.required),
    ...fields,
  ];
  return new Set([...new Set(rankedFields)].slice(0, SUGGESTED_FIELD_COUNT).map(field => field.id));
}

/**
 * Lists the columns of all `versions`, which are ordered from newest to oldest. A field keeps one
 * column, under its newest label, for as long as its type stays the same.
 */
export function buildCatalog(
  versions: { version: number; definition: TemplateDefinition }[],
  lineSources: InvoiceLineSource[],
): SourcedCatalog {
  const [latest] = versions;
  const suggestedFieldIds = getSuggestedFieldIds(latest.definition);
  const columnsByKey = new Map<string, SourcedColumn>();
  const tableLabels = new Map<string, string>();

  function addInput(
    version: number,
    input: Input,
    tableFieldId: string | null,
    isNumeric: boolean,
    additivePaths: Set<string>,
  ): void {
    const type = getColumnType(input, isNumeric);
    const key = [input.type === 'photo' ? 'photo' : type, tableFieldId, input.id]
      .filter(Boolean)
      .join('.');
    const isRemoved = version !== latest.version;
    const column = columnsByKey.get(key) ?? {
      key,
      label: input.label,
      type,
      isCurrency: input.isCurrency ?? false,
      isAdditive: type === 'number' && additivePaths.has(getInputPath(input.id, tableFieldId)),
      tableFieldId,
      isRemoved,
      isSuggested: !isRemoved && (tableFieldId !== null || suggestedFieldIds.has(input.id)),
      property: null,
      inputId: input.id,
      inputsByVersion: new Map(),
    };
    column.inputsByVersion.set(version, input);
    columnsByKey.set(key, column);
  }

  for (const { version, definition } of versions) {
    const template = compileDraftTemplate(definition);
    const additivePaths = findAdditivePaths(definition, lineSources);
    for (const field of getValueFields(definition)) {
      if (field.type === 'table') {
        tableLabels.set(field.id, tableLabels.get(field.id) ?? field.label);
        field.columns?.forEach(column =>
          addInput(
            version,
            column,
            field.id,
            isNumericField(template, field.id, column.id),
            additivePaths,
          ),
        );
      } else {
        addInput(version, field, null, isNumericField(template, field.id), additivePaths);
      }
    }
  }

  const propertyColumns = PROPERTY_COLUMNS.map(column => ({
    ...column,
    key: `form.${column.property}`,
    isCurrency: false,
    isAdditive: false,
    tableFieldId: null,
    isRemoved: false,
    inputId: '',
    inputsByVersion: new Map(),
  }));
  return {
    columns: [...propertyColumns, ...columnsByKey.values()],
    tables: [...tableLabels].map(([fieldId, label]) => ({ fieldId, label })),
  };
}

export function describeColumn({
  key,
  label,
  type,
  isCurrency,
  isAdditive,
  tableFieldId,
  isRemoved,
  isSuggested,
}: SourcedColumn): ReportColumn {
  return { key, label, type, isCurrency, isAdditive, tableFieldId, isRemoved, isSuggested };
}
