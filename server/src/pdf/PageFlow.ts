import PDFDocument from 'pdfkit';

import { createTextBlocks, drawBlocks, truncateText, type Block, type Pdf } from './text';
import { TEXT_STYLES } from './theme';

export type PageSize = 'A4' | 'LETTER';

export interface PageFlowOptions {
  title: string;
  author: string;
  pageSize?: PageSize;
  layout?: 'portrait' | 'landscape';
}

const MARGIN = 38;
const FOOTER_HEIGHT = 8;
const PAGE_NUMBER_WIDTH = 80;

/** A PDF document with a vertical cursor, page breaks, and a footer with page numbers. */
export class PageFlow {
  readonly pdf: Pdf;
  readonly left = MARGIN;
  y = MARGIN;
  /** Printed at the foot of the pages that are added from now on. */
  footerText = '';
  private readonly footerTextsByPageIndex = new Map<number, string>();

  constructor(private readonly options: PageFlowOptions) {
    this.pdf = new PDFDocument({
      autoFirstPage: false,
      bufferPages: true,
      // An empty name stops pdfkit from loading Helvetica, which no output uses.
      font: '',
      pdfVersion: '1.7',
      displayTitle: true,
      info: { Title: options.title, Author: options.author, Creator: 'Triplicate' },
    });
  }

  get width(): number {
    return this.pdf.page.width - 2 * MARGIN;
  }

  /** The height available on an empty page. */
  get contentHeight(): number {
    return this.pdf.page.height - 2 * MARGIN - FOOTER_HEIGHT;
  }

  get remainingHeight(): number {
    return MARGIN + this.contentHeight - this.y;
  }

  get pageCount(): number {
    return this.pdf.bufferedPageRange().count;
  }

  addPage(): void {
    const { pageSize = 'A4', layout = 'portrait' } = this.options;
    this.footerTextsByPageIndex.set(this.pageCount, this.footerText);
    this.pdf.addPage({ size: pageSize, layout, margin: 0 });
    this.y = MARGIN;
  }

  /** Adds a page without margins or a footer, for content with absolute positions. */
  addBarePage(width: number, height: number): void {
    this.pdf.addPage({ size: [width, height], margin: 0 });
  }

  /** Draws `blocks` at the left margin, breaking pages between them. */
  drawBlocks(blocks: Block[]): void {
    for (const block of blocks) {
      if (block.height > this.remainingHeight) {
        this.addPage();
      }
      block.draw(this.left, this.y);
      this.y += block.height;
    }
  }

  /** Draws the footers and returns the file. */
  async finish(): Promise<Buffer> {
    for (const [pageIndex, footerText] of this.footerTextsByPageIndex) {
      this.pdf.switchToPage(pageIndex);
      this.drawFooter(footerText, `Page ${pageIndex + 1} of ${this.pageCount}`);
    }
    this.pdf.end();
    const chunks: Buffer[] = [];
    for await (const chunk of this.pdf) {
      chunks.push(chunk as Buffer);
    }
    return Buffer.concat(chunks);
  }

  private drawFooter(footerText: string, pageNumberText: string): void {
    const { pdf, left, width } = this;
    const y = pdf.page.height - MARGIN;
    const style = TEXT_STYLES.label;
    const text = truncateText(pdf, footerText, style, width - PAGE_NUMBER_WIDTH);
    drawBlocks(createTextBlocks(pdf, text, { ...style, align: 'left' }, width), left, y);
    drawBlocks(createTextBlocks(pdf, pageNumberText, { ...style, align: 'right' }, width), left, y);
  }
}
