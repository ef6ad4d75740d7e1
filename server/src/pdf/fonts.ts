import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as parseFont, type Font } from 'fontkit';

interface FontFamily {
  packageName: string;
  fileName: string;
  hasBold: boolean;
}

/** Unicode scripts with a family of their own, which is read only for text in that script. */
const SCRIPT_NAMES = [
  'Arabic',
  'Armenian',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Khmer',
  'Lao',
  'Malayalam',
  'Myanmar',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

const SCRIPT_FAMILIES = SCRIPT_NAMES.map(name => ({
  packageName: `noto-sans-${name.toLowerCase()}`,
  fileName: `NotoSans${name}`,
  hasBold: true,
  scriptPattern: new RegExp(`\\p{Script=${name}}`, 'u'),
  punctuationPattern: new RegExp(`\\p{Script_Extensions=${name}}`, 'u'),
}));

const DEFAULT_FAMILY = { packageName: 'noto-sans', fileName: 'NotoSans', hasBold: true };

/** In fallback order. */
const FALLBACK_FAMILIES: FontFamily[] = [
  // For the baht sign, which belongs to no script.
  { packageName: 'noto-sans-thai', fileName: 'NotoSansThai', hasBold: true },
  { packageName: 'noto-emoji', fileName: 'NotoEmoji', hasBold: false },
  { packageName: 'noto-sans-symbols-2', fileName: 'NotoSansSymbols2', hasBold: false },
  { packageName: 'noto-sans-sc', fileName: 'NotoSansSC', hasBold: true },
  { packageName: 'noto-sans-kr', fileName: 'NotoSansKR', hasBold: true },
];

const resolveModule = createRequire(import.meta.url).resolve;

/** Parsing a font costs more than drawing a page, so the documents of one process share fonts. */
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
  return loadFont(DEFAULT_FAMILY, isBold);
}

function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the first font that covers `grapheme`, or the default font if none does. */
export function selectFont(grapheme: string, isBold: boolean): Font {
  const visibleText = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Noto Sans has some of these scripts too, but only their own families have all shaping rules.
  const families = [
    ...SCRIPT_FAMILIES.filter(({ scriptPattern }) => scriptPattern.test(visibleText)),
    DEFAULT_FAMILY,
    ...SCRIPT_FAMILIES.filter(({ punctuationPattern }) => punctuationPattern.test(visibleText)),
    ...FALLBACK_FAMILIES,
  ];
  const family = families.find(candidate => hasGlyphs(loadFont(candidate, isBold), visibleText));
  return loadFont(family ?? DEFAULT_FAMILY, isBold);
}
