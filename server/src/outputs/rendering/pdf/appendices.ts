import type { PhotoValue } from '@triplicate/form-engine';

import { CELL_PADDING_X, drawRows } from '../../../pdf/rows';
import { createTitleRow, drawTable } from '../../../pdf/table';
import { TEXT_STYLES } from '../../../pdf/theme';
import { describeAuditEntries } from '../auditTrail';
import { formatTimestamp } from '../formatting';
import type { ResolvedForm } from '../resolveForm';
import { createPhotoBlocks } from './answerBlocks';
import { SECTION_GAP, type PdfContext } from './context';

/** Two photos fit on a page. */
const LARGE_PHOTO_HEIGHT = 295;

export function drawLargePhotos(context: PdfContext, title: string, photos: PhotoValue[]): void {
  const { flow } = context;
  const headers = [createTitleRow(flow, title)];
  const blocks = createPhotoBlocks(
    context,
    photos,
    flow.width - 2 * CELL_PADDING_X,
    LARGE_PHOTO_HEIGHT,
  );
  drawRows(
    flow,
    blocks.map(block => ({ headers, cells: [{ x: 0, width: flow.width, blocks: [block] }] })),
  );
  flow.y += SECTION_GAP;
}

export function drawAuditTrail({ flow, organisation }: PdfContext, form: ResolvedForm): void {
  drawTable(flow, {
    headers: [createTitleRow(flow, 'Audit trail')],
    textStyle: TEXT_STYLES.smallValue,
    columns: [
      { label: 'Time and location', weight: 2.2 },
      { label: 'Changed by', weight: 1.6 },
      { label: 'Field', weight: 1.8 },
      { label: 'From', weight: 2.2 },
      { label: 'To', weight: 2.2 },
    ],
    rows: describeAuditEntries(form, organisation).map(entry => {
      const location =
        entry.lat === null || entry.lon === null
          ? ''
          : `\n${entry.lat.toFixed(5)}, ${entry.lon.toFixed(5)}`;
      const time = formatTimestamp(entry.at, organisation);
      return [time + location, entry.user, entry.label, entry.oldText, entry.newText];
    }),
  });
}
