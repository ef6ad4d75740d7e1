import { getFields, type FieldType, type TemplateDefinition } from '@triplicate/form-engine';

import type { InvoiceMapping } from '../formatSchemas';

export interface MappingReference {
  fieldId: string;
  /** Set for a column of the table `fieldId`. */
  columnId: string | null;
  acceptedTypes: FieldType[];
}

const NUMBER_TYPES: FieldType[] = ['number', 'calculated'];
const TEXT_TYPES: FieldType[] = ['text', 'option', 'calculated'];

/** Lists every field and table column that `mapping` reads. */
export function getMappingReferences(mapping: InvoiceMapping): MappingReference[] {
  const referenceField = (
    fieldId: string | null,
    acceptedTypes: FieldType[],
  ): MappingReference[] => (fieldId === null ? [] : [{ fieldId, columnId: null, acceptedTypes }]);

  const lineReferences = mapping.lineSources.flatMap(source => {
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
  });
  return [
    ...lineReferences,
    ...referenceField(mapping.customerNameFieldId, TEXT_TYPES),
    ...referenceField(mapping.customerAddressFieldId, TEXT_TYPES),
    ...referenceField(mapping.totalFieldId, NUMBER_TYPES),
  ];
}

/** Lists the references of `mapping` that `definition` lacks or has with another type. */
export function findBrokenReferences(
  mapping: InvoiceMapping,
  definition: TemplateDefinition,
): MappingReference[] {
  const fields = getFields(definition);
  return getMappingReferences(mapping).filter(({ fieldId, columnId, acceptedTypes }) => {
    const field = fields.find(candidate => candidate.id === fieldId);
    const input = columnId ? field?.columns?.find(column => column.id === columnId) : field;
    return !input || !acceptedTypes.includes(input.type);
  });
}
