import { getLayoutRows, GRID_COLUMN_COUNT, type Field } from '@triplicate/form-engine';

import { CELL_PADDING_X, CELL_PADDING_Y, drawRows, type Cell, type Row } from '../../../pdf/rows';
import { createTableRows, createTitleRow } from '../../../pdf/table';
import { createTextBlocks, type Block } from '../../../pdf/text';
import { PDF_COLORS, RULE_WIDTH, TEXT_STYLES } from '../../../pdf/theme';
import type { Answer, ResolvedSection, TableAnswer } from '../resolveForm';
import { createAnswerBlocks } from './answerBlocks';
import { SECTION_GAP, type PdfContext } from './context';

const GRID_ROW_HEIGHT = 26;
const MAX_RESERVED_ROW_COUNT = 6;

interface AnswerStack {
  /** The first grid column. */
  x: number;
  answers: Answer[];
}

function createCaptionRow({ flow }: PdfContext, caption: string): Row {
  const textWidth = flow.width - 2 * CELL_PADDING_X;
  const blocks = createTextBlocks(flow.pdf, caption, TEXT_STYLES.label, textWidth);
  return { cells: [{ x: 0, width: flow.width, blocks }] };
}

function createAnswerTableRows(
  context: PdfContext,
  field: Field,
  table: TableAnswer,
  headers: Row[],
): Row[] {
  const totalTexts = table.totals.map(total => total?.text ?? '');
  const firstTotalIndex = table.totals.findIndex(total => total !== null);
  if (firstTotalIndex > 0) {
    totalTexts[firstTotalIndex - 1] = 'Total';
  }
  return createTableRows(context.flow, {
    headers,
    columns: (field.columns ?? []).map(column => ({
      label: column.label,
      weight: column.width,
      align: column.type === 'number' || column.type === 'calculated' ? 'right' : undefined,
      isShaded: column.type === 'calculated',
    })),
    rows: table.rows.map(row => row.cells.map(cell => cell.text)),
    totalRows: firstTotalIndex === -1 ? [] : [totalTexts],
  });
}

/** The rule between two boxes that are stacked in one cell of `cellWidth`. */
function createDividerBlock({ flow: { pdf } }: PdfContext, cellWidth: number): Block {
  return {
    height: 2 * CELL_PADDING_Y,
    draw: (x, y) => {
      const [left, lineY] = [x - CELL_PADDING_X, y + CELL_PADDING_Y];
      pdf.moveTo(left, lineY).lineTo(left + cellWidth, lineY);
      pdf.lineWidth(RULE_WIDTH).stroke(PDF_COLORS.rule);
    },
  };
}

/** A box keeps its left edge and extends over the space that hidden neighbours leave. */
function createBoxRow(context: PdfContext, stacks: AnswerStack[], headers: Row[]): Row {
  const columnWidth = context.flow.width / GRID_COLUMN_COUNT;
  const cells = stacks.map(({ x, answers }, index): Cell => {
    const startColumn = index === 0 ? 0 : x;
    const width = ((stacks[index + 1]?.x ?? GRID_COLUMN_COUNT) - startColumn) * columnWidth;
    const isCalculated = answers.every(answer => answer.field.type === 'calculated');
    return {
      x: startColumn * columnWidth,
      width,
      blocks: answers.flatMap((answer, answerIndex) => [
        ...(answerIndex > 0 ? [createDividerBlock(context, width)] : []),
        ...createAnswerBlocks(context, answer, width - 2 * CELL_PADDING_X),
      ]),
      fillColor: isCalculated ? PDF_COLORS.shade : undefined,
    };
  });
  const heights = stacks.flatMap(stack => stack.answers.map(answer => answer.field.layout.h));
  const rowCount = Math.min(Math.max(...heights), MAX_RESERVED_ROW_COUNT);
  return { cells, headers, minHeight: rowCount > 1 ? rowCount * GRID_ROW_HEIGHT : 0 };
}

export function isAnswerEmpty({ field, value }: Answer): boolean {
  return value === null && !field.staticText && field.type !== 'checkbox';
}

/** Draws a section as ruled boxes on the editor's 12-column grid. */
export function drawGridSection(
  context: PdfContext,
  { section, answers }: ResolvedSection,
  title: string,
): void {
  const { flow, format } = context;
  const answersById = new Map(answers.map(answer => [answer.field.id, answer]));
  const fields = answers
    .filter(answer => !(format.settings.hideEmptyFields && isAnswerEmpty(answer)))
    .map(answer => answer.field);
  const headers = [createTitleRow(flow, title)];

  const getAnswers = (layoutFields: Field[]): Answer[] =>
    layoutFields.flatMap(field => answersById.get(field.id) ?? []);

  // A table takes the full width, below the boxes that share its rows.
  const rows = getLayoutRows({ fields }).flatMap(layoutRow => {
    const stacks = layoutRow.columns
      .map(({ x, fields: columnFields }) => ({
        x,
        answers: getAnswers(columnFields).filter(answer => answer.table === null),
      }))
      .filter(stack => stack.answers.length > 0);
    const tableRows = getAnswers(layoutRow.fields).flatMap(({ field, table }) => {
      if (table === null) {
        return [];
      }
      const captions =
        field.label === section.title ? [] : [createCaptionRow(context, field.label)];
      return createAnswerTableRows(context, field, table, [...headers, ...captions]);
    });
    return stacks.length > 0 ? [createBoxRow(context, stacks, headers), ...tableRows] : tableRows;
  });
  drawRows(flow, rows);
  flow.y += rows.length > 0 ? SECTION_GAP : 0;
}
