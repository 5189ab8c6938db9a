import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Estedad_400Regular } from '@expo-google-fonts/estedad/400Regular';
import { Lateef_400Regular } from '@expo-google-fonts/lateef/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { Parastoo_400Regular } from '@expo-google-fonts/parastoo/400Regular';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

export const FONT_FILES = {
  Amiri_400Regular,
  Estedad_400Regular,
  Lateef_400Regular,
  NotoNaskhArabic_400Regular,
  NotoNastaliqUrdu_400Regular,
  Parastoo_400Regular,
  ScheherazadeNew_400Regular,
  Vazirmatn_400Regular,
  Vazirmatn_500Medium,
  Vazirmatn_700Bold,
};

export type FontFamily = keyof typeof FONT_FILES;

export interface BookFont {
  /** The key of the font's name in locales/fa/settings.json. */
  id: string;
  family: FontFamily;
  /** Makes a hemistich equally wide in every font. */
  scale: number;
  /** In em. A smaller value clips ascenders and vowel marks. */
  lineHeight: number;
  /** In em. */
  spaceWidth: number;
  /** In em, for a font whose glyphs extend far beyond the line's top and ends. */
  overhang?: { top: number; side: number };
}

export const NASTALIQ_FONT = {
  id: 'nastaliq',
  family: 'NotoNastaliqUrdu_400Regular',
  scale: 0.91,
  lineHeight: 2.8,
  spaceWidth: 0.132,
  overhang: { top: 0.75, side: 0.39 },
} as const satisfies BookFont;

/** Settings store indexes into this table, so its order is fixed. */
export const BOOK_FONTS = [
  { id: 'parastoo', family: 'Parastoo_400Regular', scale: 1, lineHeight: 1.7, spaceWidth: 0.213 },
  { id: 'amiri', family: 'Amiri_400Regular', scale: 0.86, lineHeight: 2, spaceWidth: 0.292 },
  {
    id: 'naskh',
    family: 'NotoNaskhArabic_400Regular',
    scale: 0.85,
    lineHeight: 2,
    spaceWidth: 0.221,
  },
  NASTALIQ_FONT,
  {
    id: 'scheherazade',
    family: 'ScheherazadeNew_400Regular',
    scale: 0.82,
    lineHeight: 2.1,
    spaceWidth: 0.269,
  },
  { id: 'lateef', family: 'Lateef_400Regular', scale: 1.24, lineHeight: 1.45, spaceWidth: 0.151 },
  {
    id: 'vazirmatn',
    family: 'Vazirmatn_400Regular',
    scale: 0.77,
    lineHeight: 1.8,
    spaceWidth: 0.269,
  },
  { id: 'estedad', family: 'Estedad_400Regular', scale: 0.76, lineHeight: 1.85, spaceWidth: 0.195 },
] as const satisfies readonly BookFont[];
