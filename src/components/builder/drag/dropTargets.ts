import { GRID_COLUMN_COUNT, type Field } from '@triplicate/form-engine';
import type { FieldSlot } from '../../../utils/templateEdits/layoutEdits';
import { canJoinRow } from '../../../utils/templateEdits/rows';
import type { Point } from '../../drawing/geometry';

/** In window coordinates. */
export interface Frame extends Point {
  width: number;
  height: number;
}

export interface SectionFrame {
  sectionId: string;
  index: number;
  frame: Frame;
  /** Null for a section that is not laid out on the grid. */
  rows: { frame: Frame; fields: Field[] }[] | null;
}

export interface Drop<Target> {
  target: Target;
  /** The line that shows where the item will land. */
  indicator: Frame;
}

const INDICATOR_THICKNESS = 4;
/** The band at the top and bottom of a row in which a drop starts a new row. */
const ROW_EDGE_HEIGHT = 14;

function createHorizontalLine({ x, width }: Frame, y: number): Frame {
  return { x, width, y: y - INDICATOR_THICKNESS / 2, height: INDICATOR_THICKNESS };
}

/** The first item that reaches down to `y`, or the last one. */
function findItemAt<Item extends { frame: Frame }>(
  items: readonly Item[],
  y: number,
): Item | undefined {
  return items.find(({ frame }) => y < frame.y + frame.height) ?? items[items.length - 1];
}

/** The target is the index of a gap between sections. */
export function findSectionDrop(
  sections: readonly SectionFrame[],
  { y }: Point,
): Drop<number> | null {
  const section = findItemAt(sections, y);
  if (!section) {
    return null;
  }
  const { frame, index } = section;
  return y < frame.y + frame.height / 2
    ? { target: index, indicator: createHorizontalLine(frame, frame.y) }
    : { target: index + 1, indicator: createHorizontalLine(frame, frame.y + frame.height) };
}

export function findFieldDrop(
  sections: readonly SectionFrame[],
  point: Point,
  field: Pick<Field, 'id' | 'type'>,
): Drop<FieldSlot> | null {
  const section = findItemAt(sections, point.y);
  if (!section?.rows) {
    return null;
  }
  const { sectionId, rows } = section;
  const createRowDrop = (rowIndex: number, y: number): Drop<FieldSlot> => ({
    target: { sectionId, rowIndex, columnIndex: null },
    indicator: createHorizontalLine(section.frame, y),
  });
  const row = findItemAt(rows, point.y);
  if (!row) {
    return createRowDrop(0, section.frame.y + section.frame.height);
  }
  const { frame, fields } = row;
  const rowIndex = rows.indexOf(row);
  const edgeHeight = canJoinRow(fields, field) ? ROW_EDGE_HEIGHT : frame.height / 2;
  if (point.y < frame.y + edgeHeight) {
    return createRowDrop(rowIndex, frame.y);
  }
  if (point.y >= frame.y + frame.height - edgeHeight) {
    return createRowDrop(rowIndex + 1, frame.y + frame.height);
  }
  const toWindowX = (gridX: number): number => frame.x + (gridX * frame.width) / GRID_COLUMN_COUNT;
  const fieldsBefore = fields.filter(({ layout }) => toWindowX(layout.x + layout.w / 2) < point.x);
  const gridX = Math.max(0, ...fieldsBefore.map(({ layout }) => layout.x + layout.w));
  return {
    target: { sectionId, rowIndex, columnIndex: fieldsBefore.length },
    indicator: {
      ...frame,
      x: toWindowX(gridX) - INDICATOR_THICKNESS / 2,
      width: INDICATOR_THICKNESS,
    },
  };
}
