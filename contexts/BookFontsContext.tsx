import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { BOOK_FONTS } from '@/theme/fonts';
import { createRunStyles, type RunStyles } from '@/theme/run-styles';
import { createBookStyle, type FontStyle } from '@/theme/typography';
import { useFontScale } from './FontScaleContext';
import { useTheme } from './ThemeContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

/** Text that has the full width is larger than a hemistich in its column. */
const FULL_WIDTH_SCALE = 1.3;
const SMALL_MEANING_SCALE = 1.1;
const LIST_HEADWORD_SCALE = 1.5;
const HEADWORD_SIZE_INCREMENT = 18;

/** The styles of the book's own text, from the font settings. */
interface BookFonts {
  verse: FontStyle;
  quote: FontStyle;
  headword: FontStyle;
  listHeadword: FontStyle;
  meaning: FontStyle;
  smallMeaning: FontStyle;
  verseRuns: RunStyles;
  largeVerseRuns: RunStyles;
}

const BookFontsContext = createContext<BookFonts | null>(null);

export function BookFontsProvider({ children }: PropsWithChildren): ReactNode {
  const { settings } = useUserData();
  const verseFont = useStore(settings, (state) => BOOK_FONTS[state.verseFont]);
  const meaningFont = useStore(settings, (state) => BOOK_FONTS[state.meaningFont]);
  const fontSize = useStore(settings, (state) => state.fontSize);
  const scaledSize = fontSize * useFontScale();
  const { colors } = useTheme();
  const bookFonts: BookFonts = {
    verse: createBookStyle(verseFont, fontSize),
    quote: createBookStyle(verseFont, fontSize * FULL_WIDTH_SCALE),
    headword: createBookStyle(verseFont, fontSize + HEADWORD_SIZE_INCREMENT),
    listHeadword: createBookStyle(verseFont, fontSize * LIST_HEADWORD_SCALE),
    meaning: createBookStyle(meaningFont, fontSize * FULL_WIDTH_SCALE),
    smallMeaning: createBookStyle(meaningFont, fontSize * SMALL_MEANING_SCALE),
    verseRuns: createRunStyles(verseFont, scaledSize, colors),
    largeVerseRuns: createRunStyles(verseFont, scaledSize * FULL_WIDTH_SCALE, colors),
  };
  return <BookFontsContext value={bookFonts}>{children}</BookFontsContext>;
}

export function useBookFonts(): BookFonts {
  return useRequiredContext(BookFontsContext, 'BookFontsContext');
}
