import { renderPageImages } from '../../pdf/pageImages';
import type { CustomFileType } from '../formatSchemas';
import { renderPdf } from './pdf/renderPdf';
import { renderLiquid } from './text/renderLiquid';
import { renderXml } from './text/renderXml';
import type { RenderedFile, RenderRequest } from './types';

export const PDF_CONTENT_TYPE = 'application/pdf';
export const PNG_CONTENT_TYPE = 'image/png';

/** 150 dots per inch on A4. */
const IMAGE_LONG_EDGE = 1754;
/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

const TEXT_FILE_TYPES: Record<CustomFileType, { extension: string; contentType: string }> = {
  text: { extension: 'txt', contentType: 'text/plain; charset=utf-8' },
  csv: { extension: 'csv', contentType: 'text/csv; charset=utf-8' },
  json: { extension: 'json', contentType: 'application/json' },
  html: { extension: 'html', contentType: 'text/html; charset=utf-8' },
  xml: { extension: 'xml', contentType: 'application/xml' },
};

function createTextFile(baseName: string, fileType: CustomFileType, text: string): RenderedFile {
  const { extension, contentType } = TEXT_FILE_TYPES[fileType];
  const content = new TextEncoder().encode(fileType === 'csv' ? BYTE_ORDER_MARK + text : text);
  return { fileName: `${baseName}.${extension}`, contentType, content };
}

async function renderImageFiles(request: RenderRequest): Promise<RenderedFile[]> {
  const pdfBytes = await renderPdf(request);
  const { images } = await renderPageImages({ pdfBytes, format: 'png', longEdge: IMAGE_LONG_EDGE });
  const digitCount = String(images.length).length;
  return images.map(({ content }, index) => ({
    fileName: `${request.baseName} - page ${String(index + 1).padStart(digitCount, '0')}.png`,
    contentType: PNG_CONTENT_TYPE,
    content,
  }));
}

/** Returns one file, or one per page for kind `image`. */
export async function renderOutput(request: RenderRequest): Promise<RenderedFile[]> {
  const { format, baseName } = request;
  switch (format.kind) {
    case 'pdf':
    case 'invoice': {
      const content = await renderPdf(request);
      return [{ fileName: `${baseName}.pdf`, contentType: PDF_CONTENT_TYPE, content }];
    }
    case 'image':
      return renderImageFiles(request);
    case 'xml':
      return [createTextFile(baseName, 'xml', renderXml(request))];
    case 'custom': {
      const fileType = format.fileType ?? 'text';
      const text = renderLiquid(request, format.templateText ?? '', fileType);
      return [createTextFile(baseName, fileType, text)];
    }
  }
}
