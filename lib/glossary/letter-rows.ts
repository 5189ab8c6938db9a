import type { GlossEntry } from '@/lib/book/book-package';

/** A letter heading, or an entry. */
export type GlossaryRow = string | GlossEntry;

/** Inserts a heading before the first entry of each letter. `entries` are in alphabetical order. */
export function insertLetterHeadings(entries: GlossEntry[]): GlossaryRow[] {
  const rows: GlossaryRow[] = [];
  let currentLetter: string | undefined;
  for (const entry of entries) {
    if (entry.letter !== currentLetter) rows.push(entry.letter);
    currentLetter = entry.letter;
    rows.push(entry);
  }
  return rows;
}

export function isLetterHeading(row: GlossaryRow): row is string {
  return typeof row === 'string';
}
