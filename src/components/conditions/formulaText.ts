import { findNameTokens, type ExpressionIssue } from '@triplicate/form-engine';

export interface TextSelection {
  start: number;
  end: number;
}

export interface FormulaSegment {
  text: string;
  kind: 'plain' | 'name' | 'error';
}

/** Text to insert; the caret goes between `before` and `after`. */
export interface Snippet {
  before: string;
  after: string;
}

/** Replaces the selection with a snippet, or wraps it if the snippet has a closing part. */
export function insertSnippet(
  source: string,
  { start, end }: TextSelection,
  { before, after }: Snippet,
): { text: string; caretIndex: number } {
  const prefix = source.slice(0, start);
  const wrappedText = after === '' ? '' : source.slice(start, end);
  const head = `${prefix}${/[^\s(]$/.test(prefix) ? ' ' : ''}${before}${wrappedText}`;
  return { text: head + after + source.slice(end), caretIndex: head.length };
}

/** Splits a formula for highlighting. An error past the last character marks an added space. */
export function splitFormula(
  source: string,
  knownNames: ReadonlySet<string>,
  issue: ExpressionIssue | null,
): FormulaSegment[] {
  const text = `${source} `;
  const kinds = new Array<FormulaSegment['kind']>(text.length).fill('plain');
  for (const { value, start, end } of findNameTokens(source)) {
    kinds.fill(knownNames.has(value) ? 'name' : 'plain', start, end);
  }
  if (issue) {
    kinds.fill('error', issue.position, issue.position + Math.max(issue.length, 1));
  }
  const segments: FormulaSegment[] = [];
  kinds.forEach((kind, index) => {
    const segment = segments[segments.length - 1];
    if (segment?.kind === kind) {
      segment.text += text.charAt(index);
    } else {
      segments.push({ kind, text: text.charAt(index) });
    }
  });
  return segments;
}
