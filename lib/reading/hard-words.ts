import type { Book } from '@/lib/book/book';
import type { Couplet, GlossEntry, WordRef } from '@/lib/book/book-package';
import { getSpanText } from './text-segments';

export interface HardWord {
  wordRef: WordRef;
  /** As the couplet spells it. */
  text: string;
  /** What this form means in this couplet. */
  meaning: string;
  entry: GlossEntry;
}

/** Lists a couplet's glossed words in order, with `firstWordRef` first and a repeated word once. */
export function listHardWords(
  book: Book,
  couplet: Couplet,
  firstWordRef: WordRef | null = null,
): HardWord[] {
  const wordRefs = firstWordRef ? [firstWordRef, ...couplet.wordRefs] : couplet.wordRefs;
  const words: HardWord[] = [];
  for (const wordRef of wordRefs) {
    const entry = book.getGlossEntry(wordRef.glossId);
    const meaning = wordRef.formMeaning ?? entry.meaning;
    if (words.some((word) => word.entry === entry && word.meaning === meaning)) continue;
    words.push({ wordRef, text: getSpanText(couplet, wordRef), meaning, entry });
  }
  return words;
}
