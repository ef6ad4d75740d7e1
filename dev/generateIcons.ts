import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './stack/paths';

/** The side of the logo's coordinate system in web/public/icon.svg. */
const LOGO_SIZE = 40;
const BACKGROUND_PATTERN = /<rect[^>]*fill="(#\w+)" \/>/;

const IOS_ASSETS = 'ios/Triplicate/Images.xcassets';
const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

interface Icon {
  filePath: string;
  size: number;
  /** The space around the logo, in its own units. */
  margin: number;
  /** A fraction of the side. Null leaves the background transparent. */
  cornerRadius: number | null;
}

const ICONS: Icon[] = [
  {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    margin: 9,
    cornerRadius: 0,
  },
  { filePath: 'web/public/icon.png', size: 288, margin: 8, cornerRadius: 0.2 },
  { filePath: 'web/public/apple-touch-icon.png', size: 180, margin: 9, cornerRadius: 0 },
  { filePath: 'web/public/icon-maskable.png', size: 512, margin: 12, cornerRadius: 0 },
  ...[2, 3].map(scale => ({
    filePath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: 96 * scale,
    margin: 0,
    cornerRadius: null,
  })),
  ...Object.entries(ANDROID_SIZES).flatMap(([density, size]) => {
    const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    return [
      { filePath: `${prefix}.png`, size, margin: 8, cornerRadius: 0.2 },
      { filePath: `${prefix}_round.png`, size, margin: 11, cornerRadius: 0.5 },
    ];
  }),
];

async function writeIcon(
  sourceSvg: string,
  { filePath, size, margin, cornerRadius }: Icon,
): Promise<void> {
  const side = LOGO_SIZE + 2 * margin;
  const svg = sourceSvg
    .replace(
      /viewBox="[^"]*"/,
      `viewBox="${-margin} ${-margin} ${side} ${side}" width="${size}" height="${size}"`,
    )
    .replace(BACKGROUND_PATTERN, (_element, color) =>
      cornerRadius === null
        ? ''
        : `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${cornerRadius * side}" fill="${color}" />`,
    );
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (cornerRadius === 0 ? image.removeAlpha() : image).toFile(
    path.join(ROOT_DIRECTORY, filePath),
  );
}

async function generateIcons(): Promise<void> {
  const sourceSvg = await readFile(path.join(ROOT_DIRECTORY, 'web/public/icon.svg'), 'utf8');
  await Promise.all(ICONS.map(icon => writeIcon(sourceSvg, icon)));
}

void generateIcons();
