import { ExpressionError, type SourceRange } from './ExpressionError';

export interface Token extends SourceRange {
  kind: 'number' | 'text' | 'name' | 'symbol' | 'end';
  /** The unquoted text, or the canonical spelling of a symbol or keyword. */
  value: string;
}

const LETTER = 'A-Za-z_\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';
const NAME = `[${LETTER}][${LETTER}0-9]*`;
const WHOLE_NAME = new RegExp(`^${NAME}$`);
const KEYWORD = /^(and|or)$/i;

// Typographic quotes are accepted because phone keyboards insert them.
const TOKEN_PATTERNS: { kind: Token['kind']; pattern: RegExp }[] = [
  { kind: 'name', pattern: new RegExp(`${NAME}(?:\\.${NAME})?`, 'y') },
  { kind: 'symbol', pattern: /<=|>=|<>|!=|[-+*/=<>(),×÷−≠≤≥]/y },
  { kind: 'number', pattern: /\d+(?:\.\d+)?|\.\d+/y },
  { kind: 'text', pattern: /"(?:[^"]|"")*"|'(?:[^']|'')*'|[“„”][^“”]*[“”]|[‘’][^‘’]*’/y },
];
const WHITESPACE = /\s*/y;
const OPENING_QUOTE = /["'“„”‘’]/;

const SYMBOL_ALIASES = new Map([
  ['×', '*'],
  ['÷', '/'],
  ['−', '-'],
  ['≠', '<>'],
  ['!=', '<>'],
  ['≤', '<='],
  ['≥', '>='],
]);

/** Whether an expression can refer to a field or column with this id. */
export function isValidName(id: string): boolean {
  return WHOLE_NAME.test(id) && !KEYWORD.test(id);
}

/** Writes `text` as a string literal. */
export function quoteText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

function createToken(kind: Token['kind'], text: string, start: number): Token {
  const end = start + text.length;
  if (kind === 'text') {
    const quote = text.charAt(0);
    const value = text
      .slice(1, -1)
      .split(quote + quote)
      .join(quote);
    return { kind, value, start, end };
  }
  if (kind === 'name' && text.length <= 3 && KEYWORD.test(text)) {
    return { kind: 'symbol', value: text.toUpperCase(), start, end };
  }
  return { kind, value: (kind === 'symbol' && SYMBOL_ALIASES.get(text)) || text, start, end };
}

/** Reads the first token at or after `offset`. */
export function readToken(source: string, offset: number): Token {
  WHITESPACE.lastIndex = offset;
  WHITESPACE.test(source);
  const start = WHITESPACE.lastIndex;
  if (start === source.length) {
    return { kind: 'end', value: '', start, end: start };
  }
  for (const { kind, pattern } of TOKEN_PATTERNS) {
    pattern.lastIndex = start;
    if (pattern.test(source)) {
      return createToken(kind, source.slice(start, pattern.lastIndex), start);
    }
  }
  const character = source.charAt(start);
  if (OPENING_QUOTE.test(character)) {
    const range = { start, end: source.length };
    throw new ExpressionError('unterminatedText', 'Unterminated string literal', range);
  }
  const description = `Unexpected character ${JSON.stringify(character)}`;
  throw new ExpressionError('unexpectedCharacter', description, { start, end: start + 1 });
}
