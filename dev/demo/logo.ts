import sharp from 'sharp';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="10" fill="#0f4c5c"/>
  <path d="M25 7c1 8 10 12 10 22a11 11 0 0 1-22 0c0-4 2-7 4-9 0 3 1 4 2 5 0-8 2-14 6-18z" fill="#fb8b24"/>
  <path d="M24 25c2 3 5 5 5 9a5 5 0 0 1-10 0c0-4 3-6 5-9z" fill="#ffe8a3"/>
</svg>`;

export function drawLogoPng(): Promise<Buffer> {
  return sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
}
