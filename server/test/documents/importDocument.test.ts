import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { importDocument } from '../../src/documents/importDocument';
import { createHugeImagePdf } from '../support/expandingPdfs';
import { createFillablePdf, createGridPdf, createRotatedPdf } from '../support/paperForms';

const permit = await importDocument(await createFillablePdf());
const findField = label => permit.pages[0].fields.find(field => field.label === label);

/** The mean brightness, from 0 to 255, of the page image inside `rect`. */
async function measureBrightness({ pages, pageImages }, rect) {
  const { width } = await sharp(pageImages[0]).metadata();
  const scale = width / pages[0].width;
  const [left, top, right, bottom] = [
    rect.x,
    rect.y,
    rect.x + rect.width,
    rect.y + rect.height,
  ].map(points => Math.round(points * scale));
  const region = { left, top, width: right - left, height: bottom - top };
  const { channels } = await sharp(await sharp(pageImages[0]).extract(region).toBuffer()).stats();
  return channels[0].mean;
}

describe('widgets', () => {
  test('converts each kind of input to its field type with a readable label', () => {
    const typesByLabel = permit.pages[0].fields.map(field => [field.label, field.type]);

    expect(Object.fromEntries(typesByLabel)).toEqual({
      'Site name': 'text',
      Area: 'option',
      'Fire watch': 'checkbox',
      Shift: 'option',
      Precautions: 'text',
      Supervisor: 'signature',
    });
  });

  test('measures a rectangle from the top-left corner', () => {
    expect(findField('Site name').pageRect).toEqual({ x: 50, y: 102, width: 300, height: 24 });
  });

  test('keeps the required and multi-line flags', () => {
    expect([findField('Site name').required, findField('Precautions').multiline]).toEqual([
      true,
      true,
    ]);
  });

  test('drops the blank placeholder of a choice', () => {
    expect(findField('Area').options.map(option => option.label)).toEqual(['Roof', 'Plant room']);
  });

  test('gives each radio button its own rectangle', () => {
    expect(findField('Shift').options).toMatchObject([
      { label: 'Day', pageRect: { x: 49.5 } },
      { label: 'Night', pageRect: { x: 149.5 } },
    ]);
  });

  test('counts what was left out', () => {
    expect(permit.omissions).toEqual({
      buttonCount: 1,
      hiddenFieldCount: 0,
      scriptedFieldCount: 1,
      answerCount: 1,
    });
  });
});

describe('the stored pages', () => {
  test('hold no script', async () => {
    const document = await PDFDocument.load(permit.pdfBytes);

    const objectText = document.context.enumerateIndirectObjects().join('\n');

    expect(objectText).not.toContain('JavaScript');
  });

  test('do not show an earlier answer', async () => {
    expect(await measureBrightness(permit, findField('Site name').pageRect)).toBeGreaterThan(254);
  });

  test('keep the printed box of a checkbox', async () => {
    expect(await measureBrightness(permit, findField('Fire watch').pageRect)).toBeLessThan(240);
  });

  test.each([0, 90, 180, 270, -90])(
    'line up with a field when cropped and rotated by %i°',
    async angle => {
      const result = await importDocument(await createRotatedPdf(angle));

      expect(await measureBrightness(result, result.pages[0].fields[0].pageRect)).toBeLessThan(8);
    },
  );

  test('are upright for a photo with an EXIF orientation', async () => {
    const photo = await sharp({
      create: { width: 400, height: 200, channels: 3, background: 'white' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { pages } = await importDocument(photo);

    expect(pages).toEqual([{ width: 421, height: 842, fields: [] }]);
  });
});

describe('refusals', () => {
  async function createEncryptedPdf() {
    const document = await PDFDocument.load(await createGridPdf(1, 1));
    document.encrypt({ userPassword: 'secret', ownerPassword: 'secret' });
    return document.save();
  }

  async function createTruncatedPdf() {
    const bytes = await createFillablePdf();
    return bytes.subarray(0, bytes.length / 2);
  }

  test.each([
    ['an encrypted PDF', createEncryptedPdf, 'documentEncrypted'],
    ['a truncated PDF', createTruncatedPdf, 'documentDamaged'],
    ['a truncated JPEG', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'documentDamaged'],
    ['a PDF of 31 pages', () => createGridPdf(31, 0), 'tooManyPages'],
    ['an image beyond the pixel limit', createHugeImagePdf, 'documentTooComplex'],
    ['another kind of file', () => Buffer.from('name,address'), 'documentUnsupported'],
    ['an empty file', () => Buffer.alloc(0), 'documentUnsupported'],
  ])('names the cause for %s', async (_name, createBytes, expectedCode) => {
    await expect(importDocument(await createBytes())).rejects.toMatchObject({ code: expectedCode });
  });
});
