import { getFields, type FormValues, type TemplateDefinition } from '@triplicate/form-engine';
import Big from 'big.js';

import type { InvoiceLineSource, InvoiceMapping } from '../formatSchemas';
import type { RegionalSettings } from '../rendering/formatting';
import { resolveSections } from '../rendering/resolveForm';
import type { OutputForm } from '../rendering/types';
import { isOtherAmountLabel, isPaymentLabel, isTotalLabel } from './amountLabels';
import { getBilledItems } from './buildInvoice';
import { calculateAmounts } from './calculateAmounts';
import {
  createDependencyLookup,
  listCalculatedAmounts,
  type CalculatedAmount,
  type Input,
} from './calculatedAmounts';
import { findReferencedInput, getLineReferences } from './mappingReferences';
import type { InvoiceAmounts } from './types';

type Form = Pick<OutputForm, 'definition' | 'values'>;

interface Charge {
  source: InvoiceLineSource;
  amountInput: Input | undefined;
  quantityField: Input | undefined;
  /** `amountInput` and every input that it reads. */
  dependencies: Input[];
}

const ROUNDING_TOLERANCE_PER_LINE = '0.01';

/** The line's price input, or its quantity if the price is fixed. Undefined for a fixed charge. */
function findAmountInput(
  definition: TemplateDefinition,
  source: InvoiceLineSource,
): Input | undefined {
  const reference = getLineReferences(source).at(-1);
  return reference && findReferencedInput(definition, reference);
}

/** Of the charges that share a price, those whose quantity is in `dependencies` take precedence. */
function selectReadCharges(charges: Charge[], dependencies: Set<Input>): Charge[] {
  const readCharges = charges.filter(charge => {
    const enteredInputs = charge.dependencies.filter(({ type }) => type !== 'calculated');
    return enteredInputs.length > 0 && enteredInputs.every(input => dependencies.has(input));
  });
  const isQuantityRead = ({ quantityField }: Charge): boolean =>
    !quantityField || dependencies.has(quantityField);
  return readCharges.filter(
    charge =>
      isQuantityRead(charge) ||
      !readCharges.some(other => other.amountInput === charge.amountInput && isQuantityRead(other)),
  );
}

/** Sets the entered payments to zero, so that a balance equals the total that it is based on. */
function clearPayments({ definition, values }: Form, charges: Charge[]): FormValues {
  const lineInputs = charges.flatMap(charge => [charge.quantityField, ...charge.dependencies]);
  const payments = getFields(definition).filter(
    field => field.type === 'number' && isPaymentLabel(field.label) && !lineInputs.includes(field),
  );
  return { ...values, ...Object.fromEntries(payments.map(field => [field.id, '0'])) };
}

/** Whether the amount equals `amounts`, with or without tax, apart from rounding. */
function isMatchingAmount({ input, value }: CalculatedAmount, amounts: InvoiceAmounts): boolean {
  const tolerance = new Big(ROUNDING_TOLERANCE_PER_LINE)
    .times(amounts.lines.length)
    .plus(new Big(10).pow(-(input.decimals ?? 2)).div(2));
  return [amounts.total, amounts.amountDue].some(amount =>
    new Big(value).minus(amount).abs().lte(tolerance),
  );
}

/** Whether `value` differs from `total` by less than half of `total`. */
function isSimilarAmount(value: string, total: string): boolean {
  return new Big(value).minus(total).abs().lt(new Big(total).abs().div(2));
}

/**
 * Returns a calculated total of `form` that the lines of `mapping` do not add up to. A total is
 * calculated from the inputs of billed lines, is labelled as a total or is similar in size to those
 * lines, and is read by no other total.
 */
export function findConflictingTotal(
  form: Form,
  mapping: InvoiceMapping,
  regional: RegionalSettings,
): CalculatedAmount | undefined {
  const { definition } = form;
  const getDependencies = createDependencyLookup(definition);
  const charges = mapping.lineSources.map((source): Charge => {
    const amountInput = findAmountInput(definition, source);
    const quantityField = getFields(definition).find(
      field => source.kind === 'field' && field.id === source.quantityFieldId,
    );
    const dependencies = amountInput ? [...getDependencies(amountInput)] : [];
    return { source, amountInput, quantityField, dependencies };
  });
  const billedInputs = new Set(charges.flatMap(charge => charge.dependencies));
  const values = clearPayments(form, charges);
  const answers = resolveSections({ definition, values }, regional).flatMap(
    section => section.answers,
  );
  const sumCharges = (selectedCharges: Charge[]): InvoiceAmounts => {
    const items = selectedCharges.flatMap(({ source }) => getBilledItems(source, answers));
    return calculateAmounts(items, null, mapping);
  };
  const isRemainingPayment = (input: Input): boolean =>
    isPaymentLabel(input.label) && (input.type !== 'number' || billedInputs.has(input));

  const totals = listCalculatedAmounts(answers).flatMap(amount => {
    const { input, value } = amount;
    const dependencies = getDependencies(input);
    const readCharges = selectReadCharges(charges, dependencies);
    if (
      readCharges.length === 0 ||
      billedInputs.has(input) ||
      isOtherAmountLabel(input.label) ||
      [...dependencies].some(isRemainingPayment)
    ) {
      return [];
    }
    const readAmounts = sumCharges(readCharges);
    const isMoney =
      input.isCurrency ||
      readCharges.some(({ source }) => source.kind === 'table' || source.fixedUnitPrice === null);
    const isTotal =
      (isMoney && isTotalLabel(input.label)) || isSimilarAmount(value, readAmounts.total);
    return isTotal ? [{ ...amount, dependencies, readAmounts }] : [];
  });

  const invoiceAmounts = sumCharges(charges);
  return totals
    .filter(total => !totals.some(other => other !== total && other.dependencies.has(total.input)))
    .find(
      total =>
        !isMatchingAmount(total, total.readAmounts) && !isMatchingAmount(total, invoiceAmounts),
    );
}
