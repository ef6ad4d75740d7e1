import { normalizeSearchText } from './search';

type Rows = readonly (readonly string[])[];

export interface LookupMatches {
  rowIndexes: number[];
  /** Includes the matches beyond `maxCount`. */
  matchCount: number;
}

const CELL_SEPARATOR = '\n';

const searchTextsByRows = new WeakMap<Rows, string[]>();

/** Normalises each row once per list, so that a keystroke only compares strings. */
function getSearchTexts(rows: Rows): string[] {
  const texts =
    searchTextsByRows.get(rows) ??
    rows.map(row => normalizeSearchText(['', ...row, ''].join(CELL_SEPARATOR)));
  searchTextsByRows.set(rows, texts);
  return texts;
}

/**
 * Finds the rows that contain every word of `query`, in any column. Rows with a cell that equals
 * the query come first, then those with a cell that starts with it.
 */
export function searchLookupRows(rows: Rows, query: string, maxCount: number): LookupMatches {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const cellPrefix = CELL_SEPARATOR + words.join(' ');
  const wholeCell = cellPrefix + CELL_SEPARATOR;
  const exactMatches: number[] = [];
  const prefixMatches: number[] = [];
  const otherMatches: number[] = [];

  getSearchTexts(rows).forEach((text, rowIndex) => {
    if (!words.every(word => text.includes(word))) {
      return;
    }
    if (words.length === 0 || !text.includes(cellPrefix)) {
      otherMatches.push(rowIndex);
    } else {
      (text.includes(wholeCell) ? exactMatches : prefixMatches).push(rowIndex);
    }
  });

  const rankedMatches = exactMatches.concat(prefixMatches, otherMatches);
  return { rowIndexes: rankedMatches.slice(0, maxCount), matchCount: rankedMatches.length };
}
