import { degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { FormValues } from '@triplicate/form-engine';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildDefinition } from '../support/fixtures';
import {
  buildOutputForm,
  findColorBounds,
  isInk,
  isRed,
  readPageTexts,
  renderFile,
} from './renderFixtures';

const BOX = { x: 100, y: 200, width: 180, height: 40 };

async function createPaper({ rotation = 0, isCropped = false } = {}) {
  const document = await PDFDocument.create();
  const page = document.addPage([600, 842]);
  page.drawRectangle({ x: 0, y: 0, width: 600, height: 842, color: rgb(1, 1, 1) });
  page.drawRectangle({ x: 120, y: 650, width: 80, height: 30, color: rgb(1, 0, 0) });
  page.drawText('Printed heading', { x: 120, y: 700, size: 12 });
  page.setRotation(degrees(rotation));
  if (isCropped) {
    page.setCropBox(50, 80, 500, 700);
  }
  const { width, height } = page.getCropBox();
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return { bytes: await document.save(), size };
}

async function renderPaperForm(
  fields: Parameters<typeof buildDefinition>[0],
  values: FormValues,
  { paperOptions = {}, attachments = new Map<string, Uint8Array>() } = {},
) {
  const paper = await createPaper(paperOptions);
  const definition = buildDefinition(fields);
  definition.sections[0].page = { documentId: 'paper', pageIndex: 0, ...paper.size };
  const documents = new Map([['paper', paper.bytes]]);
  return renderFile(buildOutputForm(definition, values), {}, { documents, attachments });
}

function expectInside(bounds: Awaited<ReturnType<typeof findColorBounds>>, box: typeof BOX) {
  expect(bounds.right).toBeGreaterThan(bounds.left);
  expect(bounds.left).toBeGreaterThanOrEqual(box.x);
  expect(bounds.top).toBeGreaterThanOrEqual(box.y);
  expect(bounds.right).toBeLessThanOrEqual(box.x + box.width);
  expect(bounds.bottom).toBeLessThanOrEqual(box.y + box.height);
}

test('keeps the original page as text, with the answer on it and no added page', async () => {
  const pdf = await renderPaperForm([{ id: 'name', pageRect: BOX }], { name: 'Zoë Łukasik' });

  expect(await readPageTexts(pdf)).toEqual(['Printed heading Zoë Łukasik']);
});

test('draws an answer inside its box, above an opaque page', async () => {
  const pdf = await renderPaperForm([{ id: 'name', pageRect: BOX }], { name: 'Harbour View' });

  expectInside(await findColorBounds(pdf, isInk), BOX);
});

test.each([
  { rotation: 0, isCropped: true },
  { rotation: 90, isCropped: false },
  { rotation: 90, isCropped: true },
  { rotation: 180, isCropped: true },
  { rotation: 270, isCropped: true },
])('shows a page where a viewer shows it: %j', async paperOptions => {
  const paper = await createPaper(paperOptions);
  const options = { longEdgePoints: Math.max(paper.size.width, paper.size.height) };

  const pdf = await renderPaperForm([{ id: 'name', pageRect: BOX }], {}, { paperOptions });

  expect(await findColorBounds(pdf, isRed, options)).toEqual(
    await findColorBounds(paper.bytes, isRed, options),
  );
});

const LONG_WORDS = Array.from({ length: 700 }, (_, index) => `word${1000 + index}`);
const renderLongAnswer = () =>
  renderPaperForm([{ id: 'notes', pageRect: BOX }], { notes: LONG_WORDS.join(' ') });

test('keeps 6,000 characters from spilling out of their box', async () => {
  expectInside(await findColorBounds(await renderLongAnswer(), isInk), BOX);
});

test('prints overflowing text in full on an added page that its box refers to', async () => {
  const [paperText, ...addedTexts] = await readPageTexts(await renderLongAnswer());

  expect(paperText).toContain('[see note 1]');
  expect(addedTexts.join(' ').match(/word\d+/g)).toEqual(LONG_WORDS);
});

test('prints no digit of a number that does not fit its box', async () => {
  const pageRect = { ...BOX, width: 20 };

  const pdf = await renderPaperForm([{ id: 'total', type: 'number', pageRect }], {
    total: '987654.32',
  });

  const [paperText, addedText] = await readPageTexts(pdf);
  expect(paperText).toBe('Printed heading [1]');
  expect(addedText).toContain('987,654.32');
});

test('ticks only the box of the selected option', async () => {
  const noBox = { x: 300, y: 400, width: 12, height: 12 };
  const options = [
    { value: 'yes', label: 'Yes', pageRect: { ...noBox, x: 200 } },
    { value: 'no', label: 'No', pageRect: noBox },
  ];

  const pdf = await renderPaperForm([{ id: 'damage', type: 'option', options }], { damage: 'no' });

  expectInside(await findColorBounds(pdf, isInk), noBox);
});

test('fits a signature into its box without distortion', async () => {
  const drawing = { width: 800, height: 400, strokes: [[0, 0, 800, 400]] };
  const signature = {
    id: 's',
    signedAt: '2027-01-12T10:00:00Z',
    signerName: null,
    lockedValuesHash: null,
  };
  const attachments = new Map([['s', Buffer.from(JSON.stringify(drawing))]]);

  const pdf = await renderPaperForm(
    [{ id: 'signature', type: 'signature', pageRect: BOX }],
    { signature },
    { attachments },
  );

  const bounds = await findColorBounds(pdf, isInk);
  expectInside(bounds, BOX);
  expect((bounds.right - bounds.left) / (bounds.bottom - bounds.top)).toBeCloseTo(2, 0);
});

test('puts photos on an added page', async () => {
  const size = { width: 40, height: 30 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const photos = [{ id: 'p', ...size, byteCount: jpeg.length, annotations: [] }];

  const pdf = await renderPaperForm(
    [{ id: 'photos', type: 'photo', pageRect: BOX }],
    { photos },
    { attachments: new Map([['p', jpeg]]) },
  );

  const bounds = await findColorBounds(pdf, isRed, { pageIndex: 1 });
  expect(bounds.right - bounds.left).toBeGreaterThan(300);
});
