import { PDFDocument } from '@cantoo/pdf-lib';
import type { FormValues, PhotoValue } from '@triplicate/form-engine';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { renderOutput } from '../../src/outputs/rendering/renderOutput';
import { getVisualRuns } from '../../src/pdf/textRuns';
import { buildDefinition } from '../support/fixtures';
import {
  buildOutputForm,
  buildRenderRequest,
  findColorBounds,
  isGreen,
  isRed,
  ORGANISATION,
  readPageTexts,
  readPdfText,
  renderFile,
} from './renderFixtures';

type Fields = Parameters<typeof buildDefinition>[0];

const buildForm = (fields: Fields, values: FormValues) =>
  buildOutputForm(buildDefinition(fields), values);

const renderNote = (note: string) => renderFile(buildForm([{ id: 'note' }], { note }));

describe('text', () => {
  const MIXED_TEXT = 'It’s Łódź — Жук 東京 مرحبا 2027';

  test.each([
    MIXED_TEXT,
    '✓ 😀 ❤️ 안녕 こんにちは สวัสดี नमस्ते שלום Việt ₹ ≤',
    'স্বাক্ষর ৳৫। கையொப்பம் సంతకం ಸಹಿ ഒപ്പ് સહી ਦਸਤਖ਼ਤ ସ୍ୱାକ୍ଷର ශ්‍රී',
    'ហត្ថលេខា ລາຍເຊັນ လက်မှတ် ፊርማ። ტუმბო ₾ Պոմպը։ ֏ ฿ ₪ ، ؟ ـ',
  ])('has a glyph for every character of %s', text => {
    const glyphIds = getVisualRuns(text, false, false).flatMap(run =>
      run.font.layout(run.text).glyphs.map(glyph => glyph.id),
    );

    expect(glyphIds).not.toContain(0);
  });

  test('draws a number that follows an Arabic word to the left of it', () => {
    const runTexts = getVisualRuns(MIXED_TEXT, false, false).map(run => run.text);

    expect(runTexts.slice(-3)).toEqual(['2027', ' ', 'مرحبا']);
  });

  test('mirrors brackets in right-to-left text', () => {
    const runs = getVisualRuns('שלום (abc)', false, true);

    expect(runs.map(run => run.text).join('')).toBe('(abc) שלום');
  });

  test('keeps mixed scripts extractable', async () => {
    const text = await readPdfText(await renderNote(MIXED_TEXT));

    expect(text).toContain('It’s Łódź — Жук 東京');
    expect(text).toContain('مرحبا');
  });

  test('continues long text on further pages without losing a word', async () => {
    const words = Array.from({ length: 2200 }, (_, index) => `word${index}`);

    const pageTexts = await readPageTexts(await renderNote(words.join(' ')));

    expect(pageTexts.length).toBeGreaterThan(2);
    expect(pageTexts.join(' ').match(/word\d+/g)).toEqual(words);
  });

  test('breaks a word that is wider than its box', async () => {
    const text = await readPdfText(await renderNote('Q'.repeat(500)));

    expect(text.match(/Q+/g)?.length).toBeGreaterThan(1);
    expect(text.match(/Q/g)).toHaveLength(500);
  });
});

describe('layout', () => {
  const renderLongTable = async () => {
    const columns = [
      { id: 'name', label: 'Part name', type: 'text' as const },
      { id: 'price', label: 'Price', type: 'number' as const, decimals: 2, showTotal: true },
    ];
    const parts = Array.from({ length: 80 }, (_, index) => ({
      id: `row${index}`,
      cells: { name: `part${index}`, price: '1.25' },
    }));
    const form = buildForm([{ id: 'parts', type: 'table', columns }], { parts });
    return readPageTexts(await renderFile(form));
  };

  test("repeats a table's column labels on each of its pages", async () => {
    const pageTexts = await renderLongTable();

    expect(pageTexts.map(text => text.includes('Part name Price'))).toEqual([true, true, true]);
  });

  test("prints a table's total after its last row", async () => {
    expect((await renderLongTable()).at(-1)).toContain('part79 1.25 Total 100.00');
  });

  test('numbers every page', async () => {
    const pageNumbers = (await renderLongTable()).map(text => text.match(/Page \d of \d/)?.[0]);

    expect(pageNumbers).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });

  test('leaves a hidden section out of the page and of the total', async () => {
    const definition = buildDefinition([
      { id: 'damage', type: 'checkbox' },
      { id: 'labour', type: 'number' },
      { id: 'total', type: 'calculated', formula: 'SUM(labour, repair)', decimals: 2 },
    ]);
    const [repairSection] = buildDefinition([{ id: 'repair', type: 'number' }]).sections;
    definition.sections.push({ ...repairSection, id: 'repairs', showIf: 'damage = yes' });

    const text = await readPdfText(
      await renderFile(buildOutputForm(definition, { labour: '100', repair: '400' })),
    );

    expect(text).toContain('total 100.00');
    expect(text).not.toContain('repair');
  });

  test('leaves out unanswered fields when the format asks for it', async () => {
    const form = buildForm([{ id: 'answered' }, { id: 'skipped' }], { answered: 'yes' });

    const pdf = await renderFile(form, { settings: { hideEmptyFields: true } });

    expect(await readPdfText(pdf)).not.toContain('skipped');
  });

  test("prints a date unchanged and a timestamp in the organisation's time zone", async () => {
    const form = buildForm(
      [
        { id: 'day', type: 'date' },
        { id: 'time', type: 'timestamp' },
      ],
      { day: '2027-03-01', time: '2027-03-01T08:00:00+13:00' },
    );
    const organisation = { ...ORGANISATION, timeZone: 'America/Los_Angeles' };

    const text = await readPdfText(await renderFile(form, {}, { organisation }));

    expect(text).toContain('day 1 Mar 2027 time 28 Feb 2027, 11:00');
  });

  test('prints extra data', async () => {
    const extraData = [{ name: 'Licence', value: 'GS-512044' }];

    const pdf = await renderFile(buildForm([{ id: 'note' }], {}), { extraData });

    expect(await readPdfText(pdf)).toContain('Licence GS-512044');
  });

  test('uses the paper size of the format', async () => {
    const form = buildForm([{ id: 'note' }], {});

    const pdf = await PDFDocument.load(
      await renderFile(form, { settings: { pageSize: 'LETTER' } }),
    );

    expect(pdf.getPage(0).getSize()).toEqual({ width: 612, height: 792 });
  });

  test('renders an image output as one PNG per page', async () => {
    const form = buildForm([{ id: 'note' }], { note: 'line\n'.repeat(70) });

    const files = await renderOutput(buildRenderRequest(form, { kind: 'image' }));

    expect(files.map(file => file.fileName)).toEqual([
      'Output - page 1.png',
      'Output - page 2.png',
    ]);
    expect(await sharp(files[1].content).metadata()).toMatchObject({ format: 'png', height: 1754 });
  });
});

describe('photos and signatures', () => {
  const UPRIGHT_SIZE = { width: 300, height: 200 };

  /** Returns a JPEG that is green, with a red top-left corner once `orientation` is applied. */
  async function createMarkedJpeg(orientation: number, markColor = 'red') {
    const upright = await sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200">
        <rect width="300" height="200" fill="lime"/><rect width="60" height="60" fill="${markColor}"/></svg>`),
    ).jpeg();
    // Orientations 6 and 8 undo each other, and each of the others undoes itself.
    const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
    const tagged = await upright.withMetadata({ orientation: inverseOrientation }).toBuffer();
    const stored = await sharp(tagged).autoOrient().toBuffer();
    return sharp(stored).withMetadata({ orientation }).toBuffer();
  }

  function renderPhoto(jpeg: Uint8Array, annotations: PhotoValue['annotations'] = [], format = {}) {
    const photos = [{ id: 'photo', ...UPRIGHT_SIZE, byteCount: jpeg.length, annotations }];
    const form = buildForm([{ id: 'photos', type: 'photo' }], { photos });
    return renderFile(form, format, { attachments: new Map([['photo', jpeg]]) });
  }

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('draws EXIF orientation %i upright', async orientation => {
    const pdf = await renderPhoto(await createMarkedJpeg(orientation));

    const photo = await findColorBounds(pdf, isGreen);
    const mark = await findColorBounds(pdf, isRed);
    const markSize = (photo.right - photo.left) / 5;
    expect(Math.abs(mark.right - photo.left - markSize)).toBeLessThan(2);
    expect(Math.abs(mark.bottom - photo.top - markSize)).toBeLessThan(2);
  });

  test('draws a stroke at its position on the upright photo', async () => {
    const pdf = await renderPhoto(await createMarkedJpeg(6, 'lime'), [
      { kind: 'stroke', color: 'red', points: [150, 100, 290, 100] },
    ]);

    const photo = await findColorBounds(pdf, isGreen);
    const stroke = await findColorBounds(pdf, isRed);
    expect(Math.abs(stroke.left - (photo.left + photo.right) / 2)).toBeLessThan(2);
    expect(Math.abs(stroke.top - (photo.top + photo.bottom) / 2)).toBeLessThan(2);
  });

  test('keeps the text of a label as text', async () => {
    const pdf = await renderPhoto(await createMarkedJpeg(1), [
      { kind: 'label', color: 'blue', x: 299, y: 0, text: 'Leak here' },
    ]);

    expect(await readPdfText(pdf)).toContain('Leak here');
  });

  test('embeds a photo once when it is also printed large', async () => {
    const format = { settings: { includeLargePhotos: true } };

    const pdf = await renderPhoto(await createMarkedJpeg(1), [], format);

    expect(pdf.toString('latin1').match(/DCTDecode/g)).toHaveLength(1);
  });

  test('reduces photos that are too large to mail', async () => {
    const jpeg = Buffer.concat([await createMarkedJpeg(6), Buffer.alloc(9 * 1024 * 1024)]);

    const pdf = await renderPhoto(jpeg);

    expect(pdf.length).toBeLessThan(100_000);
    expect((await findColorBounds(pdf, isRed)).right).toBeGreaterThan(0);
  });

  test('marks a damaged photo and still renders the form', async () => {
    const pdf = await renderPhoto(new Uint8Array([0xff, 0xd8, 1, 2, 3]));

    expect(await readPdfText(pdf)).toContain('Photo unavailable');
  });
});
