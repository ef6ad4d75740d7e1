import type { PageFlow } from './PageFlow';
import { drawBlocks, getBlocksHeight, type Block } from './text';
import { PDF_COLORS, RULE_WIDTH } from './theme';

export const CELL_PADDING_X = 7;
export const CELL_PADDING_Y = 4;
/** A row, or a whole group of rows, up to this share of a page is never split across pages. */
const MAX_UNSPLIT_PAGE_SHARE = 0.3;

export interface Cell {
  /** Offset from the left margin. */
  x: number;
  width: number;
  blocks: Block[];
  fillColor?: string;
}

export interface Row {
  cells: Cell[];
  minHeight?: number;
  /** Drawn before this row, and again on each page, unless already on that page. */
  headers?: Row[];
}

function getRowHeight({ cells, minHeight = 0 }: Row): number {
  const contentHeight = Math.max(0, ...cells.map(cell => getBlocksHeight(cell.blocks)));
  return Math.max(minHeight, contentHeight + 2 * CELL_PADDING_Y);
}

function paintRow(flow: PageFlow, row: Row): void {
  const height = getRowHeight(row);
  flow.pdf.lineWidth(RULE_WIDTH).strokeColor(PDF_COLORS.rule);
  for (const cell of row.cells) {
    flow.pdf.rect(flow.left + cell.x, flow.y, cell.width, height);
    if (cell.fillColor) {
      flow.pdf.fillColor(cell.fillColor).fillAndStroke();
    } else {
      flow.pdf.stroke();
    }
  }
  for (const cell of row.cells) {
    drawBlocks(cell.blocks, flow.left + cell.x + CELL_PADDING_X, flow.y + CELL_PADDING_Y);
  }
  flow.y += height;
}

/** Counts the leading blocks that fit `maxHeight`, and at least one so that a split progresses. */
function countFittingBlocks(blocks: Block[], maxHeight: number): number {
  let height = 0;
  const overflowIndex = blocks.findIndex(block => (height += block.height) > maxHeight);
  return overflowIndex === -1 ? blocks.length : Math.max(1, overflowIndex);
}

/** Returns the part of `row` that fits `maxHeight`, and the remainder if there is one. */
function splitRow(row: Row, maxHeight: number): [Row, Row | null] {
  if (getRowHeight(row) <= maxHeight) {
    return [row, null];
  }
  const counts = row.cells.map(cell =>
    countFittingBlocks(cell.blocks, maxHeight - 2 * CELL_PADDING_Y),
  );
  const fittingCells = row.cells.map((cell, index) => ({
    ...cell,
    blocks: cell.blocks.slice(0, counts[index]),
  }));
  const remainingCells = row.cells.map((cell, index) => ({
    ...cell,
    blocks: cell.blocks.slice(counts[index]),
  }));
  const hasRemainder = remainingCells.some(cell => cell.blocks.length > 0);
  return [{ cells: fittingCells }, hasRemainder ? { cells: remainingCells } : null];
}

/** Moves a header that is too tall to repeat into the sequence of ordinary rows. */
function inlineTallHeaders(rows: Row[], maxHeight: number): Row[] {
  const tallHeaders = new Set<Row>();
  return rows.flatMap(row => {
    const headers = row.headers ?? [];
    const newTallHeaders = headers.filter(
      header => !tallHeaders.has(header) && getRowHeight(header) > maxHeight,
    );
    newTallHeaders.forEach(header => tallHeaders.add(header));
    return [
      ...newTallHeaders,
      { ...row, headers: headers.filter(header => !tallHeaders.has(header)) },
    ];
  });
}

/** Draws ruled rows across as many pages as they need. A header is never last on its page. */
export function drawRows(flow: PageFlow, rows: Row[]): void {
  const maxUnsplitHeight = flow.contentHeight * MAX_UNSPLIT_PAGE_SHARE;
  const headersOnPage = new Set<Row>();
  const allRows = new Set(rows.flatMap(row => [...(row.headers ?? []), row]));
  const groupHeight = [...allRows].reduce((height, row) => height + getRowHeight(row), 0);
  if (rows.length > 0 && groupHeight <= maxUnsplitHeight && groupHeight > flow.remainingHeight) {
    flow.addPage();
  }

  for (const row of inlineTallHeaders(rows, maxUnsplitHeight / 2)) {
    const getMissingHeaders = (): Row[] =>
      (row.headers ?? []).filter(header => !headersOnPage.has(header));
    let remainder: Row | null = row;
    while (remainder) {
      const requiredHeight = getMissingHeaders().reduce(
        (height, header) => height + getRowHeight(header),
        Math.min(getRowHeight(remainder), maxUnsplitHeight),
      );
      if (remainder !== row || requiredHeight > flow.remainingHeight) {
        flow.addPage();
        headersOnPage.clear();
      }
      for (const header of getMissingHeaders()) {
        paintRow(flow, header);
        headersOnPage.add(header);
      }
      const [fittingPart, nextRemainder] = splitRow(remainder, flow.remainingHeight);
      paintRow(flow, fittingPart);
      remainder = nextRemainder;
    }
  }
}
