import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { getFullWidthScale } from '@/lib/reading/couplet-layout';
import { BOOK_FONTS } from '@/theme/fonts';
import { createRunStyles, type RunStyles } from '@/theme/run-styles';
import { SIZE } from '@/theme/tokens';
import { createBookStyle, type FontStyle } from '@/theme/typography';
import { useTheme } from './ThemeContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

// Relative to a quote.
const LIST_VERSE_SCALE = 0.77;
const SMALL_MEANING_SCALE = 0.85;
const LIST_HEADWORD_SCALE = 1.15;

const HEADWORD_SIZE_INCREMENT = 18;

/** The styles of the book's own text, from the font settings. */
interface BookFonts {
  listVerse: FontStyle;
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
  const { width, fontScale } = useWindowDimensions();
  const scaledSize = fontSize * fontScale;
  const quoteSize = fontSize * getFullWidthScale(Math.min(width, SIZE.maxContentWidth), scaledSize);
  const { colors } = useTheme();
  const bookFonts: BookFonts = {
    listVerse: createBookStyle(verseFont, quoteSize * LIST_VERSE_SCALE),
    quote: createBookStyle(verseFont, quoteSize),
    headword: createBookStyle(verseFont, fontSize + HEADWORD_SIZE_INCREMENT),
    listHeadword: createBookStyle(verseFont, quoteSize * LIST_HEADWORD_SCALE),
    meaning: createBookStyle(meaningFont, quoteSize),
    smallMeaning: createBookStyle(meaningFont, quoteSize * SMALL_MEANING_SCALE),
    verseRuns: createRunStyles(verseFont, scaledSize, colors),
    largeVerseRuns: createRunStyles(verseFont, quoteSize * fontScale, colors),
  };
  return <BookFontsContext value={bookFonts}>{children}</BookFontsContext>;
}

export function useBookFonts(): BookFonts {
  return useRequiredContext(BookFontsContext, 'BookFontsContext');
}
