import { openImage } from './images';
import type { PageFlow } from './PageFlow';
import { createTextBlocks, drawBlocks, getBlocksHeight, truncateText } from './text';
import { TEXT_STYLES } from './theme';

export interface Letterhead {
  organisation: {
    name: string;
    address: string;
    phone?: string;
    email?: string;
    taxNumber?: string;
    logo: Uint8Array | null;
  };
  title: string;
  /** A line across the page, below the title. */
  note?: string;
  /** Shown at the right, such as a work order or an invoice number. */
  reference?: { label: string; text: string } | null;
}

const LOGO_MAX_WIDTH = 120;
const LOGO_MAX_HEIGHT = 40;
const REFERENCE_WIDTH = 150;
const MAX_REFERENCE_LINE_COUNT = 3;
const GAP = 12;

function describeOrganisation(organisation: Letterhead['organisation']): string {
  const { name, address, phone, email, taxNumber } = organisation;
  const lines = [
    [name, address.trim().replace(/\s*\n\s*/g, ', ')],
    [phone, email, taxNumber && `Tax no. ${taxNumber}`],
  ];
  return lines
    .map(parts => parts.filter(Boolean).join(' · '))
    .join('\n')
    .trim();
}

/** Returns the width that the logo takes. */
function drawLogo(flow: PageFlow, png: Uint8Array): number {
  const { pdf } = flow;
  const logo = openImage(pdf, png);
  const width = Math.min(LOGO_MAX_WIDTH, (LOGO_MAX_HEIGHT * logo.width) / logo.height);
  pdf.image(logo, flow.left, flow.y, { fit: [width, LOGO_MAX_HEIGHT], valign: 'center' });
  return width + GAP;
}

/** Draws the logo, the title, the organisation's details and a reference at the cursor. */
export function drawLetterhead(flow: PageFlow, letterhead: Letterhead): void {
  const { organisation, title, note = '', reference } = letterhead;
  const { pdf } = flow;
  const logoWidth = organisation.logo ? drawLogo(flow, organisation.logo) : 0;
  const titleWidth = flow.width - logoWidth - (reference ? REFERENCE_WIDTH + GAP : 0);
  const details = describeOrganisation(organisation);
  const titleBlocks = [
    ...createTextBlocks(pdf, title, { ...TEXT_STYLES.title, align: 'left' }, titleWidth),
    ...createTextBlocks(pdf, details, { ...TEXT_STYLES.note, align: 'left' }, titleWidth),
  ];
  drawBlocks(titleBlocks, flow.left + logoWidth, flow.y + 2);
  let height = Math.max(getBlocksHeight(titleBlocks) + 2, logoWidth > 0 ? LOGO_MAX_HEIGHT : 0);

  if (reference) {
    const labelStyle = { ...TEXT_STYLES.label, align: 'right' } as const;
    const textStyle = { ...TEXT_STYLES.heading, align: 'right' } as const;
    const maxTextWidth = REFERENCE_WIDTH * MAX_REFERENCE_LINE_COUNT;
    const text = truncateText(pdf, reference.text, textStyle, maxTextWidth);
    const referenceBlocks = [
      ...createTextBlocks(pdf, reference.label, labelStyle, REFERENCE_WIDTH),
      ...createTextBlocks(pdf, text, textStyle, REFERENCE_WIDTH),
    ];
    drawBlocks(referenceBlocks, flow.left + flow.width - REFERENCE_WIDTH, flow.y + 7);
    height = Math.max(height, getBlocksHeight(referenceBlocks) + 7);
  }
  flow.y += height + GAP / 2;
  flow.drawBlocks(createTextBlocks(pdf, note, TEXT_STYLES.label, flow.width));
  flow.y += GAP / 2;
}
