/** Excel would run this text as a formula. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Words that a spreadsheet reads as part of a date or time, and currency signs. */
const UNIT_PATTERN =
  /\p{Sc}|(?<!\p{L})(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|[ap]m)(?!\p{L})|(?<=\d)T(?=\d)/giu;
/** Without its units, Excel would convert this text: `007` to 7, `1-2` to a date, `1E5` to 100000. */
const CONVERTIBLE_PATTERN = /^(?=\P{Nd}*\p{Nd})[\p{Nd}.,( -][\p{Nd}.,:/\-()%e ]*$/iu;
/** Excel displays such an integer unchanged. */
const SHORT_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/** A leading tab makes Excel keep a cell as text and, unlike an apostrophe, is not displayed. */
export function protectText(text: string): string {
  const isAtRisk =
    FORMULA_PATTERN.test(text) ||
    (CONVERTIBLE_PATTERN.test(text.replace(UNIT_PATTERN, ' ')) &&
      !SHORT_INTEGER_PATTERN.test(text));
  return isAtRisk ? `\t${text}` : text;
}
