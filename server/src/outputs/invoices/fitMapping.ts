import type { TemplateDefinition } from '@triplicate/form-engine';

import type { InvoiceLineSource, InvoiceMapping } from '../formatSchemas';
import {
  findBrokenReferences,
  getLineReferences,
  getReferencePath,
  hasReference,
} from './mappingReferences';

type FieldSetting = 'customerNameFieldId' | 'customerAddressFieldId' | 'totalFieldId';

/** Equal for the sources that describe one charge before and after an edit of the format. */
export function getChargeKey(source: InvoiceLineSource): string {
  return source.kind === 'table' ? `table ${source.tableFieldId}` : `field ${source.description}`;
}

export function canReadSource(definition: TemplateDefinition, source: InvoiceLineSource): boolean {
  return getLineReferences(source).every(reference => hasReference(definition, reference));
}

/** Finds the newest earlier form of `source` that `definition` has and no other source bills. */
function findEarlierSource(
  source: InvoiceLineSource,
  mapping: InvoiceMapping,
  earlierMappings: InvoiceMapping[],
  definition: TemplateDefinition,
): InvoiceLineSource | undefined {
  const chargeKey = getChargeKey(source);
  const otherSources = mapping.lineSources.filter(other => other !== source);
  if (otherSources.some(other => getChargeKey(other) === chargeKey)) {
    return undefined;
  }
  const otherPaths = new Set(otherSources.flatMap(getLineReferences).map(getReferencePath));
  return earlierMappings
    .flatMap(earlierMapping => earlierMapping.lineSources)
    .find(
      candidate =>
        getChargeKey(candidate) === chargeKey &&
        canReadSource(definition, candidate) &&
        !getLineReferences(candidate).some(item => otherPaths.has(getReferencePath(item))),
    );
}

/**
 * Adapts `mapping` to an older template version. A charge, total or customer field that
 * `definition` lacks is read as in the newest of `earlierMappings` (newest first) that can read it.
 * What has no such predecessor stays as it is.
 */
export function fitMapping(
  mapping: InvoiceMapping,
  earlierMappings: InvoiceMapping[],
  definition: TemplateDefinition,
): InvoiceMapping {
  function findMappingWith(setting: FieldSetting): InvoiceMapping {
    const hasField = (candidate: InvoiceMapping): boolean =>
      candidate[setting] !== null &&
      findBrokenReferences(candidate, definition).every(
        reference => reference.fieldId !== candidate[setting],
      );
    return mapping[setting] === null
      ? mapping
      : ([mapping, ...earlierMappings].find(hasField) ?? mapping);
  }

  const { totalFieldId, totalIncludesTax } = findMappingWith('totalFieldId');
  return {
    ...mapping,
    totalFieldId,
    totalIncludesTax,
    customerNameFieldId: findMappingWith('customerNameFieldId').customerNameFieldId,
    customerAddressFieldId: findMappingWith('customerAddressFieldId').customerAddressFieldId,
    lineSources: mapping.lineSources.map(source =>
      canReadSource(definition, source)
        ? source
        : (findEarlierSource(source, mapping, earlierMappings, definition) ?? source),
    ),
  };
}
