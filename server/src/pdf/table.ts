import type { PageFlow } from './PageFlow';
import { CELL_PADDING_X, drawRows, type Row } from './rows';
import { createTextBlocks, getLineHeight, measureText, type TextStyle } from './text';
import { PDF_COLORS, TEXT_STYLES } from './theme';

export interface TableColumnSpec {
  label: string;
  /** Relative width; 1 by default. */
  weight?: number;
  /** A right-aligned column holds numbers, and is widened so that they stay on one line. */
  align?: 'left' | 'right';
  isShaded?: boolean;
}

export interface Table {
  columns: TableColumnSpec[];
  rows: string[][];
  /** Drawn in bold. A label spans the empty cells before it. */
  totalRows?: string[][];
  /** Rows to repeat above the column labels, such as a section title. */
  headers?: Row[];
  textStyle?: TextStyle;
}

const MIN_TEXT_COLUMN_WIDTH = 56;
const MIN_FONT_SIZE = 5;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function getMinColumnWidths(flow: PageFlow, table: Table, style: TextStyle): number[] {
  return table.columns.map((column, index) => {
    if (column.align !== 'right') {
      return MIN_TEXT_COLUMN_WIDTH;
    }
    const getMaxWidth = (rows: string[][], rowStyle: TextStyle): number =>
      rows.reduce(
        (width, row) => Math.max(width, measureText(flow.pdf, row[index] ?? '', rowStyle)),
        style.size * 2,
      );
    const totalWidth = getMaxWidth(table.totalRows ?? [], { ...style, isBold: true });
    return Math.max(getMaxWidth(table.rows, style), totalWidth) + 2 * CELL_PADDING_X;
  });
}

/** Gives each column its minimum width, and shares the rest as the weights ask. */
function getColumnWidths(columns: TableColumnSpec[], minWidths: number[], width: number): number[] {
  const freeWidth = width - sum(minWidths);
  if (freeWidth <= 0) {
    return minWidths.map(minWidth => (minWidth * width) / sum(minWidths));
  }
  const totalWeight = sum(columns.map(column => column.weight ?? 1));
  const extraWidths = columns.map((column, index) =>
    Math.max(0, (width * (column.weight ?? 1)) / totalWeight - (minWidths[index] ?? 0)),
  );
  return minWidths.map(
    (minWidth, index) => minWidth + (freeWidth * (extraWidths[index] ?? 0)) / sum(extraWidths),
  );
}

export function createTableRows(flow: PageFlow, table: Table): Row[] {
  const { columns, headers = [], textStyle: preferredStyle = TEXT_STYLES.value } = table;
  const minWidths = getMinColumnWidths(flow, table, preferredStyle);
  const widths = getColumnWidths(columns, minWidths, flow.width);
  // Padding does not scale, so text shrinks faster than the columns of an overfull table.
  const paddingWidth = columns.length * 2 * CELL_PADDING_X;
  const scale = Math.min(1, (flow.width - paddingWidth) / (sum(minWidths) - paddingWidth));
  const scaleStyle = (style: TextStyle): TextStyle => ({
    ...style,
    size: Math.max(MIN_FONT_SIZE, style.size * scale),
  });

  function createRow(texts: string[], style: TextStyle, firstIndex = 0, isTotal = false): Row {
    const cells = columns.slice(firstIndex).map((column, offset) => {
      const index = firstIndex + offset;
      const x = offset === 0 ? 0 : sum(widths.slice(0, index));
      const width = sum(widths.slice(0, index + 1)) - x;
      const cellStyle = { ...style, align: isTotal ? 'right' : column.align } as const;
      return {
        x,
        width,
        blocks: createTextBlocks(
          flow.pdf,
          texts[index] ?? '',
          cellStyle,
          width - 2 * CELL_PADDING_X,
        ),
        fillColor: isTotal || column.isShaded ? PDF_COLORS.shade : undefined,
      };
    });
    return { cells, minHeight: getLineHeight(style) + 10 };
  }

  const bodyStyle = scaleStyle(preferredStyle);
  const labels = columns.map(column => column.label);
  const rowHeaders = [...headers, createRow(labels, scaleStyle(TEXT_STYLES.columnLabel))];
  const bodyRows = (table.rows.length > 0 ? table.rows : [[]]).map(texts =>
    createRow(texts, bodyStyle),
  );
  const totalRows = (table.totalRows ?? []).map(texts => {
    const labelIndex = texts.findIndex(text => text !== '');
    return createRow(texts, { ...bodyStyle, isBold: true }, Math.max(0, labelIndex), true);
  });
  return [...bodyRows, ...totalRows].map(row => ({ ...row, headers: rowHeaders }));
}

/** Draws a table that continues across pages under its column labels. */
export function drawTable(flow: PageFlow, table: Table): void {
  drawRows(flow, createTableRows(flow, table));
}

/** Returns the tinted, full-width row that titles a section or a table. */
export function createTitleRow(flow: PageFlow, title: string): Row {
  const { pdf, width } = flow;
  const blocks = createTextBlocks(
    pdf,
    title.toUpperCase(),
    TEXT_STYLES.sectionTitle,
    width - 2 * CELL_PADDING_X,
  );
  return { cells: [{ x: 0, width, blocks, fillColor: PDF_COLORS.tint }] };
}
