import Big from 'big.js';

import { getCellText } from './cells';

/** Returns the text that a numeric cell displays, given the number as the sheet stores it. */
export type NumberFormatter = (storedNumber: string) => string;

const BUILT_IN_PERCENTAGE_FORMATS: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
];
const FORMAT_ELEMENT = /<(?:\w+:)?numFmt\s[^<>]*>/g;
/** Quoted text, an escaped or padding character, and a colour or locale in brackets. */
const FORMAT_LITERAL = /&quot;.*?&quot;|&\w+;|[\\_*].|\[[^[\]]*\]/g;
/** Excel's own limit. */
const MAX_FORMAT_CODE_LENGTH = 255;

export function getAttribute(element: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(element)?.[1];
}

function getFormatSymbols(formatElement: string): string {
  return (getAttribute(formatElement, 'formatCode') ?? '')
    .slice(0, MAX_FORMAT_CODE_LENGTH)
    .replace(FORMAT_LITERAL, ' ');
}

/** read-excel-file returns a serial number for a date format that it does not know: `yyyymmdd`. */
export function normalizeDateFormats(stylesXml: string): string {
  return stylesXml.replace(FORMAT_ELEMENT, element => {
    const symbols = getFormatSymbols(element);
    return /yy|dd/i.test(symbols) && !/[0#]/.test(symbols)
      ? element.replace(/formatCode="[^"]*"/, 'formatCode="yyyy-mm-dd"')
      : element;
  });
}

function formatPercentage(storedNumber: string): string {
  return `${new Big(getCellText(Number(storedNumber))).times(100).toFixed()}%`;
}

function createFormatter(symbols: string): NumberFormatter | null {
  if (/^0{2,30}$/.test(symbols)) {
    return storedNumber =>
      /^\d+$/.test(storedNumber)
        ? storedNumber.padStart(symbols.length, '0')
        : getCellText(Number(storedNumber));
  }
  return symbols.includes('%') ? formatPercentage : null;
}

/**
 * Returns a formatter, by style index, for each cell style that displays something other than the
 * stored number: 123 as `00123`, or 0.2 as `20%`.
 */
export function getNumberFormatters(stylesXml: string): Map<string, NumberFormatter> {
  const symbolsByFormatId = new Map<string | undefined, string>(BUILT_IN_PERCENTAGE_FORMATS);
  for (const [element] of stylesXml.matchAll(FORMAT_ELEMENT)) {
    symbolsByFormatId.set(getAttribute(element, 'numFmtId'), getFormatSymbols(element));
  }
  const cellStylesXml = stylesXml.slice(
    stylesXml.indexOf('cellXfs'),
    stylesXml.lastIndexOf('cellXfs>'),
  );
  const formatters = new Map<string, NumberFormatter>();
  [...cellStylesXml.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g)].forEach(([element], styleIndex) => {
    const formatter = createFormatter(
      symbolsByFormatId.get(getAttribute(element, 'numFmtId')) ?? '',
    );
    if (formatter) {
      formatters.set(String(styleIndex), formatter);
    }
  });
  return formatters;
}
