import Big from 'big.js';

import type { InvoiceMapping } from '../formatSchemas';
import type { InvoiceAmounts, InvoiceLine } from './types';

export type BilledItem = Pick<InvoiceLine, 'description' | 'quantity' | 'unitPrice'>;

type AmountRules = Pick<InvoiceMapping, 'taxRate' | 'totalIncludesTax' | 'adjustmentLabel'>;

const roundMoney = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

/** Rounds before `toFixed`, which would otherwise print a small negative amount as -0.00. */
const toMoneyString = (amount: Big): string => roundMoney(amount).toFixed(2);

export function sumAmounts(amounts: (Big | string)[]): Big {
  return amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0));
}

/** Charges that a discount reduces to a total of zero still count. */
export function hasCharges({ lines, total }: InvoiceAmounts): boolean {
  return [total, ...lines.map(line => line.amount)].some(amount => !new Big(amount).eq(0));
}

/**
 * Calculates an invoice's amounts. If `formTotal` differs from the total of `items`, an adjustment
 * line makes up the difference, so that the customer is billed what the form showed.
 */
export function calculateAmounts(
  items: BilledItem[],
  formTotal: string | null,
  { taxRate, totalIncludesTax, adjustmentLabel }: AmountRules,
): InvoiceAmounts {
  const taxFraction = new Big(taxRate).div(100);
  const getExactAmount = (item: BilledItem): Big => new Big(item.quantity).times(item.unitPrice);
  const exactItemTotal = sumAmounts(items.map(getExactAmount));
  const itemTotal = roundMoney(exactItemTotal);
  const agreedTotal = formTotal === null ? null : roundMoney(new Big(formTotal));

  let total = agreedTotal ?? itemTotal;
  let taxAmount = roundMoney(total.times(taxFraction));
  if (agreedTotal && totalIncludesTax) {
    total = roundMoney(agreedTotal.div(taxFraction.plus(1)));
    taxAmount = agreedTotal.minus(total);
  }

  const lines = items.map(item => ({
    ...item,
    amount: toMoneyString(getExactAmount(item)),
    isAdjustment: false,
  }));
  const getUnprintedAmount = (): Big => total.minus(sumAmounts(lines.map(line => line.amount)));
  if (!total.eq(itemTotal)) {
    lines.push({
      description: adjustmentLabel,
      quantity: '1',
      unitPrice: total.minus(exactItemTotal).toFixed(),
      amount: toMoneyString(getUnprintedAmount()),
      isAdjustment: true,
    });
  }

  return {
    lines,
    roundingAmount: toMoneyString(getUnprintedAmount()),
    total: toMoneyString(total),
    taxAmount: toMoneyString(taxAmount),
    amountDue: toMoneyString(total.plus(taxAmount)),
  };
}
