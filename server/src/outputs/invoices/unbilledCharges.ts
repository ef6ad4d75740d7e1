import type { FieldValue, TemplateDefinition } from '@triplicate/form-engine';

import type { InvoiceMapping } from '../formatSchemas';
import type { Answer } from '../rendering/resolveForm';
import { canReadSource, getChargeKey } from './fitMapping';
import {
  getLineReferences,
  getMappingReferences,
  getReferencePath,
  hasReference,
  type MappingReference,
} from './mappingReferences';

interface OlderForm {
  definition: TemplateDefinition;
  answers: Answer[];
  latestDefinition: TemplateDefinition;
}

/** Text counts too, because a price may have been typed into a text field that was later retyped. */
function isAmount(value: FieldValue | null): boolean {
  return typeof value === 'string' && /[1-9]/.test(value) && !/\p{L}/u.test(value);
}

function getAmountReferences(answers: Answer[]): MappingReference[] {
  return answers.flatMap(({ field, value, table }) => {
    const cells = table?.rows.flatMap(row => row.cells) ?? [{ column: field, value }];
    return cells
      .filter(cell => ['number', 'calculated', 'text'].includes(cell.column.type))
      .filter(cell => isAmount(cell.value))
      .map(({ column }) => ({
        fieldId: field.id,
        columnId: table ? column.id : null,
        acceptedTypes: [column.type],
      }));
  });
}

/**
 * Whether a form that lacks fields of `mapping` may hold their charges elsewhere: an amount
 * that `mapping` leaves unbilled, and that was removed from the template, belongs to an incomplete
 * charge or is billed by one of `otherMappings`; or a fixed charge that only those have.
 */
export function hasUnbilledCharge(
  { definition, answers, latestDefinition }: OlderForm,
  mapping: InvoiceMapping,
  otherMappings: InvoiceMapping[],
): boolean {
  const lineSources = mapping.lineSources.filter(source => canReadSource(definition, source));
  const getPaths = (mappings: InvoiceMapping[]): Set<string> =>
    new Set(mappings.flatMap(getMappingReferences).map(getReferencePath));
  const billedPaths = getPaths([{ ...mapping, lineSources, totalFieldId: null }]);
  const mappedPaths = getPaths([mapping, ...otherMappings]);
  const chargeKeys = new Set(lineSources.map(getChargeKey));

  const hasUnbilledAmount = getAmountReferences(answers).some(reference => {
    const path = getReferencePath(reference);
    return (
      !billedPaths.has(path) &&
      (mappedPaths.has(path) || !hasReference(latestDefinition, reference))
    );
  });
  const hasUnbilledFixedCharge = otherMappings
    .flatMap(otherMapping => otherMapping.lineSources)
    .some(
      source => getLineReferences(source).length === 0 && !chargeKeys.has(getChargeKey(source)),
    );
  return hasUnbilledAmount || hasUnbilledFixedCharge;
}

/**
 * Whether a form has an amount that one of `earlierMappings` billed, that `mapping` does not, and
 * whose field was removed from the template. Publishing requires the line to be dropped first, so
 * its absence does not show that the charge was waived.
 */
export function hasRemovedCharge(
  { answers, latestDefinition }: OlderForm,
  mapping: InvoiceMapping,
  earlierMappings: InvoiceMapping[],
): boolean {
  const getLinePaths = ({ lineSources }: InvoiceMapping): string[] =>
    lineSources.flatMap(getLineReferences).map(getReferencePath);
  const billedPaths = new Set(getLinePaths(mapping));
  const earlierPaths = new Set(earlierMappings.flatMap(getLinePaths));
  return getAmountReferences(answers).some(reference => {
    const path = getReferencePath(reference);
    return (
      earlierPaths.has(path) && !billedPaths.has(path) && !hasReference(latestDefinition, reference)
    );
  });
}
