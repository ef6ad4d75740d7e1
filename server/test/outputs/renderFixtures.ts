import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { FormValues, TemplateDefinition } from '@triplicate/form-engine';
import sharp from 'sharp';
import { formatDefinitionSchema } from '../../src/outputs/formatSchemas';
import { renderOutput } from '../../src/outputs/rendering/renderOutput';
import type { OutputForm, RenderRequest } from '../../src/outputs/rendering/types';
import { renderPageImages } from '../../src/pdf/pageImages';

export const ORGANISATION = {
  name: 'Northfield Heating',
  address: '14 Mill Lane\nLeeds',
  phone: '0113 496 0100',
  email: 'office@northfield.example',
  taxNumber: '',
  logo: null,
  locale: 'en-GB',
  timeZone: 'Europe/London',
  currency: 'GBP',
};

export function buildOutputForm(
  definition: TemplateDefinition,
  values: FormValues,
  overrides: Partial<OutputForm> = {},
): OutputForm {
  return {
    id: 'form-1',
    templateId: 'template-1',
    templateName: 'Service report',
    templateVersion: 1,
    definition,
    values,
    title: null,
    workOrder: null,
    submittedAt: '2027-01-12T11:02:00Z',
    submittedBy: 'Sam Okafor',
    approvedAt: null,
    approvedBy: null,
    invoice: null,
    auditEntries: [],
    ...overrides,
  };
}

export function buildRenderRequest(
  form: OutputForm,
  format: object = {},
  overrides: Partial<RenderRequest> = {},
): RenderRequest {
  return {
    format: formatDefinitionSchema.parse({ name: 'Format', kind: 'pdf', ...format }),
    organisation: ORGANISATION,
    forms: [form],
    merge: null,
    baseName: 'Output',
    attachments: new Map(),
    documents: new Map(),
    ...overrides,
  };
}

export async function renderFile(...parameters: Parameters<typeof buildRenderRequest>) {
  const [file] = await renderOutput(buildRenderRequest(...parameters));
  return Buffer.from(file.content);
}

const library = await PDFiumLibrary.init();

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPageTexts(pdfBytes: Uint8Array) {
  const document = await library.loadDocument(pdfBytes);
  const texts = [...document.pages()].map(page => page.getText().replace(/\s+/g, ' '));
  document.destroy();
  return texts;
}

export async function readPdfText(pdfBytes: Uint8Array) {
  return (await readPageTexts(pdfBytes)).join('\n');
}

type ColorTest = (red: number, green: number, blue: number) => boolean;

export const isRed: ColorTest = (red, green, blue) => red > 200 && green < 90 && blue < 90;
export const isGreen: ColorTest = (red, green, blue) => red < 90 && green > 200 && blue < 90;
export const isInk: ColorTest = (red, green, blue) => red < 60 && green < 70 && blue > 100;

/** Returns the bounding box, in points, of a page's pixels that pass `isColor`. */
export async function findColorBounds(
  pdfBytes: Uint8Array,
  isColor: ColorTest,
  { pageIndex = 0, longEdgePoints = 842 } = {},
) {
  const scale = 2;
  const { images } = await renderPageImages({
    pdfBytes,
    format: 'png',
    longEdge: longEdgePoints * scale,
    firstPageIndex: pageIndex,
    maxPageCount: 1,
  });
  const { width, content } = images[0];
  const pixels = await sharp(content).raw().toBuffer();
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let index = 0; index < pixels.length / 3; index++) {
    if (isColor(pixels[index * 3], pixels[index * 3 + 1], pixels[index * 3 + 2])) {
      const [x, y] = [(index % width) / scale, Math.floor(index / width) / scale];
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}
