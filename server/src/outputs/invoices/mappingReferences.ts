import {
  getFields,
  type Field,
  type FieldType,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';

import type { InvoiceLineSource, InvoiceMapping } from '../formatSchemas';

export interface MappingReference {
  fieldId: string;
  /** Set for a column of the table `fieldId`. */
  columnId: string | null;
  acceptedTypes: FieldType[];
}

const NUMBER_TYPES: FieldType[] = ['number', 'calculated'];
const TEXT_TYPES: FieldType[] = ['text', 'option', 'calculated'];

function referenceField(fieldId: string | null, acceptedTypes: FieldType[]): MappingReference[] {
  return fieldId === null ? [] : [{ fieldId, columnId: null, acceptedTypes }];
}

/** Returns `field` or `table.column`. */
export function getReferencePath({ fieldId, columnId }: MappingReference): string {
  return columnId === null ? fieldId : `${fieldId}.${columnId}`;
}

export function getLineReferences(source: InvoiceLineSource): MappingReference[] {
  if (source.kind === 'field') {
    const fieldIds = [source.quantityFieldId, source.unitPriceFieldId];
    return fieldIds.flatMap(fieldId => referenceField(fieldId, NUMBER_TYPES));
  }
  const referenceColumn = (columnId: string | null, types: FieldType[]): MappingReference[] =>
    columnId === null ? [] : [{ fieldId: source.tableFieldId, columnId, acceptedTypes: types }];
  return [
    ...referenceColumn(source.descriptionColumnId, TEXT_TYPES),
    ...referenceColumn(source.quantityColumnId, NUMBER_TYPES),
    ...referenceColumn(source.unitPriceColumnId, NUMBER_TYPES),
  ];
}

/** Lists every field and table column that `mapping` reads. */
export function getMappingReferences(mapping: InvoiceMapping): MappingReference[] {
  return [
    ...mapping.lineSources.flatMap(getLineReferences),
    ...referenceField(mapping.customerNameFieldId, TEXT_TYPES),
    ...referenceField(mapping.customerAddressFieldId, TEXT_TYPES),
    ...referenceField(mapping.totalFieldId, NUMBER_TYPES),
  ];
}

export function findReferencedInput(
  definition: TemplateDefinition,
  { fieldId, columnId, acceptedTypes }: MappingReference,
): Field | TableColumn | undefined {
  const field = getFields(definition).find(candidate => candidate.id === fieldId);
  const input = columnId ? field?.columns?.find(column => column.id === columnId) : field;
  return input && acceptedTypes.includes(input.type) ? input : undefined;
}

export function hasReference(definition: TemplateDefinition, reference: MappingReference): boolean {
  return findReferencedInput(definition, reference) !== undefined;
}

/** Lists the references of `mapping` that `definition` lacks or has with another type. */
export function findBrokenReferences(
  mapping: InvoiceMapping,
  definition: TemplateDefinition,
): MappingReference[] {
  return getMappingReferences(mapping).filter(reference => !hasReference(definition, reference));
}
