import type { Field } from '@triplicate/form-engine';

export type TestField = Partial<Field> & { id: string };

/** The id is the label in snake case. */
const toId = (label: string) => label.toLowerCase().replace(/\W+/g, '_');

export const buildNumber = (label: string) => ({
  id: toId(label),
  label,
  type: 'number' as const,
  decimals: 2,
});

export const buildFormula = (label: string, formula: string, overrides = {}) => ({
  ...buildNumber(label),
  type: 'calculated' as const,
  formula,
  ...overrides,
});

export const buildLine = (overrides: object) => ({
  kind: 'field',
  description: 'Labour',
  quantityFieldId: null,
  unitPriceFieldId: null,
  fixedUnitPrice: null,
  ...overrides,
});
