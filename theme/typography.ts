import { type BookFont, type FontFamily, NASTALIQ_FONT } from './fonts';

export interface FontStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  paddingTop: number;
  /** No-break spaces at each end of the text. Android does not draw in a Text's side padding. */
  paddingSpaceCount: number;
}

export const NO_BREAK_SPACE = '\u00a0';

export const TEXT_VARIANTS = {
  caption: createInterfaceStyle('Vazirmatn_400Regular', 12),
  captionStrong: createInterfaceStyle('Vazirmatn_500Medium', 12),
  detail: createInterfaceStyle('Vazirmatn_400Regular', 14),
  label: createInterfaceStyle('Vazirmatn_500Medium', 14),
  body: createInterfaceStyle('Vazirmatn_400Regular', 16),
  bodyStrong: createInterfaceStyle('Vazirmatn_500Medium', 16),
  bodyBold: createInterfaceStyle('Vazirmatn_700Bold', 16),
  title: createInterfaceStyle('Vazirmatn_700Bold', 18),
  headline: createInterfaceStyle('Vazirmatn_700Bold', 20),
  display: createInterfaceStyle('Vazirmatn_700Bold', 24),
  poemTitle: createBookStyle(NASTALIQ_FONT, 24),
  bookTitle: createBookStyle(NASTALIQ_FONT, 36),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the style of `font` at the nominal `size`, before the font's own scale. */
export function createBookStyle(font: BookFont, size: number): FontStyle {
  const fontSize = size * font.scale;
  const { top = 0, side = 0 } = font.overhang ?? {};
  return {
    fontFamily: font.family,
    fontSize,
    lineHeight: Math.ceil(fontSize * font.lineHeight),
    paddingTop: Math.ceil(fontSize * top),
    paddingSpaceCount: Math.ceil(side / font.spaceWidth),
  };
}

function createInterfaceStyle(fontFamily: FontFamily, fontSize: number): FontStyle {
  const lineHeight = Math.round(fontSize * 1.6);
  return { fontFamily, fontSize, lineHeight, paddingTop: 0, paddingSpaceCount: 0 };
}
