import { isDateString, isTimestampString } from '@triplicate/form-engine';
import { stringify } from 'csv-stringify/sync';
import { Drop, toValue, type Liquid } from 'liquidjs';

import { protectText } from '../../../spreadsheets/protectText';
import type { CustomFileType } from '../../formatSchemas';
import { isCanonicalDecimal } from './exportValue';

/** Excel keeps 15 digits, and shows an integer of 12 or more in exponent notation. */
const OVERLONG_NUMBER = /^-?(\d{12,}|[\d.]{17,})$/;
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeMarkup(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Returns a whole cell, with quotes where it needs them. */
function escapeCsvCell(text: string): string {
  const isNumber = isCanonicalDecimal(text) && !OVERLONG_NUMBER.test(text);
  if (isNumber || isDateString(text) || isTimestampString(text)) {
    return text;
  }
  return stringify([[protectText(text)]], { eof: false, quoted_match: /[\t\n\r,;]/ });
}

/** Returns the content of a string; the template supplies the quotes around it. */
function escapeJsonText(text: string): string {
  return JSON.stringify(text).slice(1, -1);
}

const ESCAPES_BY_FILE_TYPE: Record<CustomFileType, (text: string) => string> = {
  text: text => text,
  csv: escapeCsvCell,
  json: escapeJsonText,
  html: escapeMarkup,
  xml: escapeMarkup,
};

function toText(value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(toText).join(', ');
  }
  if (typeof value === 'object') {
    return value === null ? '' : JSON.stringify(value);
  }
  return value === undefined ? '' : String(value as string | number | boolean);
}

/** Markup that a filter has escaped, which must not be escaped again. */
class EscapedMarkup extends Drop {
  constructor(private readonly markup: string) {
    super();
  }

  override valueOf(): string {
    return this.markup;
  }
}

export function escapeOutput(fileType: CustomFileType, value: unknown): string {
  return value instanceof EscapedMarkup
    ? value.valueOf()
    : ESCAPES_BY_FILE_TYPE[fileType](toText(toValue(value)));
}

/** Replaces the filters that write the syntax of `fileType`, so that text is escaped once. */
export function registerEscapingFilters(liquid: Liquid, fileType: CustomFileType): void {
  if (fileType === 'json') {
    const handler = (value: unknown): string => JSON.stringify(toValue(value) ?? null);
    liquid.registerFilter('json', { raw: true, handler });
  }
  if (fileType === 'html' || fileType === 'xml') {
    for (const name of ['escape', 'escape_once', 'xml_escape']) {
      liquid.registerFilter(name, value => new EscapedMarkup(escapeOutput(fileType, value)));
    }
    liquid.registerFilter(
      'newline_to_br',
      value => new EscapedMarkup(escapeOutput(fileType, value).replace(/\r?\n/g, '<br />\n')),
    );
  }
}
