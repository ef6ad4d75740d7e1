/** Excel would run this text as a formula. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Excel would convert this text: `007` to 7, `1-2` to a date, `1E5` to 100000. */
const CONVERTIBLE_PATTERN = /^[\d.,(][\d.,:/\-()%e ]*$/i;
/** Excel displays such an integer unchanged. */
const SHORT_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/** A leading tab makes Excel keep a cell as text and, unlike an apostrophe, is not displayed. */
export function protectText(text: string): string {
  const isAtRisk =
    FORMULA_PATTERN.test(text) ||
    (CONVERTIBLE_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text));
  return isAtRisk ? `\t${text}` : text;
}
