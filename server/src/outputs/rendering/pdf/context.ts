import type { PageFlow } from '../../../pdf/PageFlow';
import type { RenderRequest } from '../types';

export const SECTION_GAP = 10;

/** What every part of a PDF output draws with. */
export interface PdfContext extends RenderRequest {
  flow: PageFlow;
}
