import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as parseFont, type Font } from 'fontkit';

/** Package name and file name prefix of each family, in fallback order. */
const FONT_FAMILIES = [
  { packageName: 'noto-sans', fileName: 'NotoSans', hasBold: true },
  { packageName: 'noto-sans-arabic', fileName: 'NotoSansArabic', hasBold: true },
  { packageName: 'noto-sans-hebrew', fileName: 'NotoSansHebrew', hasBold: true },
  { packageName: 'noto-sans-thai', fileName: 'NotoSansThai', hasBold: true },
  { packageName: 'noto-sans-devanagari', fileName: 'NotoSansDevanagari', hasBold: true },
  { packageName: 'noto-emoji', fileName: 'NotoEmoji', hasBold: false },
  { packageName: 'noto-sans-symbols-2', fileName: 'NotoSansSymbols2', hasBold: false },
  { packageName: 'noto-sans-sc', fileName: 'NotoSansSC', hasBold: true },
  { packageName: 'noto-sans-kr', fileName: 'NotoSansKR', hasBold: true },
] as const;

type FontFamily = (typeof FONT_FAMILIES)[number];

const resolveModule = createRequire(import.meta.url).resolve;

/** Parsing a font costs more than drawing a page, so the documents of one thread share fonts. */
const fontsByPath = new Map<string, Font>();

function loadFont({ packageName, fileName, hasBold }: FontFamily, isBold: boolean): Font {
  const weight = isBold && hasBold ? '700Bold' : '400Regular';
  const path = `@expo-google-fonts/${packageName}/${weight}/${fileName}_${weight}.ttf`;
  let font = fontsByPath.get(path);
  if (!font) {
    font = parseFont(readFileSync(resolveModule(path))) as Font;
    fontsByPath.set(path, font);
  }
  return font;
}

export function getDefaultFont(isBold: boolean): Font {
  return loadFont(FONT_FAMILIES[0], isBold);
}

function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the first font that covers `grapheme`, or the default font if none does. */
export function selectFont(grapheme: string, isBold: boolean): Font {
  const visibleText = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Noto Sans has Devanagari glyphs too, but the dedicated family has the complete shaping rules.
  const families = /\p{Script=Devanagari}/u.test(visibleText)
    ? FONT_FAMILIES.slice(1)
    : FONT_FAMILIES;
  const family = families.find(candidate => hasGlyphs(loadFont(candidate, isBold), visibleText));
  return loadFont(family ?? FONT_FAMILIES[0], isBold);
}
