import type { PageFlow } from '../../../pdf/PageFlow';
import { CELL_PADDING_X, drawRows, type Row } from '../../../pdf/rows';
import { createTitleRow } from '../../../pdf/table';
import { createSpacerBlock, createTextBlocks } from '../../../pdf/text';
import { TEXT_STYLES } from '../../../pdf/theme';
import { SECTION_GAP } from './context';

export interface Detail {
  name: string;
  value: string;
}

/** Draws labelled boxes like those of a form, up to `columnCount` in a row. */
export function drawDetailBoxes(
  flow: PageFlow,
  title: string | null,
  details: Detail[],
  columnCount = 3,
): void {
  if (details.length === 0) {
    return;
  }
  const headers = title === null ? [] : [createTitleRow(flow, title)];
  const rows: Row[] = [];
  for (let startIndex = 0; startIndex < details.length; startIndex += columnCount) {
    const rowDetails = details.slice(startIndex, startIndex + columnCount);
    const width = flow.width / rowDetails.length;
    const textWidth = width - 2 * CELL_PADDING_X;
    const cells = rowDetails.map(({ name, value }, index) => ({
      x: index * width,
      width,
      blocks: [
        ...createTextBlocks(flow.pdf, name, TEXT_STYLES.label, textWidth),
        createSpacerBlock(1),
        ...createTextBlocks(flow.pdf, value, TEXT_STYLES.value, textWidth),
      ],
    }));
    rows.push({ cells, headers });
  }
  drawRows(flow, rows);
  flow.y += SECTION_GAP;
}
