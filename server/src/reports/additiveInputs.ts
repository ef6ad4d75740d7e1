import {
  getFields,
  type Field,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type { InvoiceLineSource } from '../outputs/formatSchemas';
import { findFormulaRoles, getInputPath, type FormulaRoles } from './formulaRoles';

/** The paths of a line's quantity and unit price; null where the line has a constant. */
function getLinePaths(source: InvoiceLineSource): [string | null, string | null] {
  if (source.kind === 'field') {
    return [source.quantityFieldId, source.unitPriceFieldId];
  }
  const { tableFieldId, quantityColumnId, unitPriceColumnId } = source;
  return [
    quantityColumnId && getInputPath(quantityColumnId, tableFieldId),
    getInputPath(unitPriceColumnId, tableFieldId),
  ];
}

/** Tells money that is an amount from money that is a price per unit or an average. */
function isAmount(roles: FormulaRoles, path: string, table: Field | null): boolean {
  if (roles.quotientPaths.has(path)) {
    return false;
  }
  if (roles.sumPaths.has(path) || roles.productPaths.has(path)) {
    return true;
  }
  const isUnitPrice = roles.scaledPaths.has(path) && !roles.termPaths.has(path);
  // Beside another number in a row, a price is likely to be per unit.
  const numberColumns = table?.columns?.filter(column => column.type === 'number') ?? [];
  return !isUnitPrice && numberColumns.length <= 1;
}

/**
 * Returns the paths of the inputs whose sum over several forms has a meaning: what the template
 * adds up itself, amounts of money, and quantities that have a unit price. Any other number may be
 * a reading, a rate or a score, and is left out.
 */
export function findAdditivePaths(
  definition: TemplateDefinition,
  lineSources: InvoiceLineSource[],
): Set<string> {
  const roles = findFormulaRoles(definition);
  const inputs = getFields(definition).flatMap<{ input: Field | TableColumn; table: Field | null }>(
    field =>
      field.type === 'table'
        ? (field.columns ?? []).map(input => ({ input, table: field }))
        : [{ input: field, table: null }],
  );
  const additivePaths = new Set(roles.summedPaths);
  const unitPricePaths = new Set<string | null>();

  for (const [quantityPath, pricePath] of lineSources.map(getLinePaths)) {
    if (quantityPath) {
      unitPricePaths.add(pricePath);
    }
    const additivePath = quantityPath ?? pricePath;
    if (additivePath) {
      additivePaths.add(additivePath);
    }
  }
  for (const { input, table } of inputs) {
    const path = getInputPath(input.id, table?.id ?? null);
    const isMoneyAmount =
      input.isCurrency && !unitPricePaths.has(path) && isAmount(roles, path, table);
    if (isMoneyAmount || input.type === 'photo' || ('showTotal' in input && input.showTotal)) {
      additivePaths.add(path);
    } else if (input.isCurrency && !additivePaths.has(path)) {
      unitPricePaths.add(path);
    }
  }
  for (const factors of roles.moneyFactors) {
    const quantityPaths = factors.filter(path => !unitPricePaths.has(path));
    if (factors.length === 2 && quantityPaths.length === 1) {
      additivePaths.add(quantityPaths[0]);
    }
  }
  return additivePaths;
}
