// A discount, a deposit and a cost are all subtracted from a sum, so only labels tell them apart.

const TOTAL_PATTERN = /\b(total|due|payable|to pay|to be paid)\b/i;
const PAYMENT_PATTERN =
  /\b(deposits?|advance|prepaid|(?<!to be )paid|payments|(pre|down |part )payment|(amount|cash|payment) received|instal+ments?|previous balance|brought forward)\b/i;
const DEDUCTION_PATTERN = /(?<=\w)\W+(after|less|minus|net of)\b.*/i;
const OTHER_AMOUNT_PATTERN =
  /\b((tax|vat|gst)(?![ -](in|ex)clusive)|discounts?|savings?|margin|profit|mark-?up|commission|(?<!total |final )costs?|average|per|if)\b|%$/i;
const QUALIFIER_PATTERN =
  /\b(?:after|before|pre|inc|incl|including|ex|excl|excluding|with|without|net of|plus|less)\b|[(+,]/i;

export function isTotalLabel(label: string): boolean {
  return TOTAL_PATTERN.test(label);
}

/**
 * Whether `label` names a part payment, which changes the balance but not the price. True for
 * "Less deposit", false for "Total less deposit".
 */
export function isPaymentLabel(label: string): boolean {
  return PAYMENT_PATTERN.test(label.replace(DEDUCTION_PATTERN, '')) && !/discount/i.test(label);
}

/** Ignores a qualifier: true for "Total VAT", false for "Total including VAT". */
export function isOtherAmountLabel(label: string): boolean {
  return label.endsWith('(%)') || OTHER_AMOUNT_PATTERN.test(label.split(QUALIFIER_PATTERN)[0]);
}
