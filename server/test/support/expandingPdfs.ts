import { deflateSync } from 'node:zlib';

const MEGABYTE = 2 ** 20;

/** One run of 128 bytes is two bytes, and 0x81 0x81 encodes 128 copies of itself. */
const RUN_LENGTH_SEED = Buffer.alloc(256, 0x81);

function buildStream(entries: string, content: Buffer): Buffer {
  return Buffer.concat([
    Buffer.from(`<< ${entries} /Length ${content.length} >>\nstream\n`),
    content,
    Buffer.from('\nendstream'),
  ]);
}

/** A one-page PDF whose objects 4 and up are `streams`. */
function buildPdf(pageEntries: string, streams: Buffer[]): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] ${pageEntries} >>`,
    ...streams,
  ];
  const parts = objects.flatMap((object, index) => [`${index + 1} 0 obj\n`, object, '\nendobj\n']);
  return Buffer.concat(
    ['%PDF-1.7\n', ...parts, 'trailer << /Root 1 0 R >>\n%%EOF'].map(part => Buffer.from(part)),
  );
}

/** Repeats one content stream, so that the page expands to `repeatCount` times its size. */
function buildContentPdf(filters: string, content: Buffer, repeatCount: number): Buffer {
  const streams = Array.from({ length: repeatCount }, () =>
    buildStream(`/Filter [${filters}]`, content),
  );
  return buildPdf(
    `/Contents [${streams.map((_, index) => `${index + 4} 0 R`).join(' ')}]`,
    streams,
  );
}

/** Each code repeats the previous one plus a byte, so one table expands to about 7 MB of zeros. */
function encodeLzwZeros(tableCount: number): Buffer {
  const toBits = (code: number, bitCount: number) => code.toString(2).padStart(bitCount, '0');
  const codes = Array.from({ length: 4094 - 258 }, (_, index) => index + 258);
  const table =
    toBits(0, 9) + codes.map(code => toBits(code, Math.ceil(Math.log2(code + 2)))).join('');
  const bits = toBits(256, 9) + (table + toBits(256, 12)).repeat(tableCount) + toBits(257, 9);
  return Buffer.from((bits.match(/.{1,8}/g) ?? []).map(byte => parseInt(byte.padEnd(8, '0'), 2)));
}

/** Small files that expand to a gigabyte or more. */
export const EXPANDING_PDFS = {
  'two Flate layers': () =>
    buildContentPdf(
      '/FlateDecode /FlateDecode',
      deflateSync(deflateSync(Buffer.alloc(100 * MEGABYTE))),
      40,
    ),
  LZW: () => buildContentPdf('/FlateDecode /LZWDecode', deflateSync(encodeLzwZeros(40)), 14),
  'a RunLength chain': () =>
    buildContentPdf('/RunLengthDecode '.repeat(3), RUN_LENGTH_SEED.subarray(0, 64), 240),
  ASCII85: () =>
    buildContentPdf(
      '/FlateDecode /FlateDecode /ASCII85Decode',
      deflateSync(deflateSync(Buffer.alloc(25 * MEGABYTE, 'z'))),
      40,
    ),
  'an object stream': () =>
    buildPdf('', [
      buildStream(
        `/Type /ObjStm /N 1 /First 4 /Filter [${'/RunLengthDecode '.repeat(4)}]`,
        RUN_LENGTH_SEED,
      ),
    ]),
};

export function createHugeImagePdf(): Buffer {
  const image =
    '/Subtype /Image /Width 60000 /Height 60000 /BitsPerComponent 1 /ColorSpace /DeviceGray';
  return buildPdf('/Contents 4 0 R /Resources << /XObject << /Scan 5 0 R >> >>', [
    buildStream('', Buffer.from('600 0 0 800 0 0 cm /Scan Do')),
    buildStream(`${image} /Filter /FlateDecode`, deflateSync(Buffer.alloc(1000))),
  ]);
}
