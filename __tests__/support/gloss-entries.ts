import type { GlossEntry } from '@/lib/book/book-package';
import { createGlossEntries } from '@/scripts/content/gloss-entries';

/** Returns alphabetically sorted entries without occurrences. */
export function createTestEntries(
  definitions: [headword: string, meaning: string][],
): GlossEntry[] {
  const rows = definitions.map(([headword, meaning], index) => ({
    location: 'test glossary',
    glossId: `g${index}`,
    headword,
    meaning,
  }));
  return createGlossEntries(rows, [], []);
}
