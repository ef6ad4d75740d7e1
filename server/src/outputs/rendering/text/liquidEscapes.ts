import { isDateString, isTimestampString } from '@triplicate/form-engine';
import { stringify } from 'csv-stringify/sync';

import { protectText } from '../../../spreadsheets/protectText';
import type { CustomFileType } from '../../formatSchemas';

/** A number as the engine stores it. `007` is not one, so it stays text in a spreadsheet. */
const CANONICAL_DECIMAL = /^-?(0|[1-9]\d*)(\.\d+)?$/;
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeMarkup(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Returns a whole cell, with quotes where it needs them. */
function escapeCsvCell(text: string): string {
  if (CANONICAL_DECIMAL.test(text) || isDateString(text) || isTimestampString(text)) {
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

export function escapeOutput(fileType: CustomFileType, value: unknown): string {
  return ESCAPES_BY_FILE_TYPE[fileType](toText(value));
}
