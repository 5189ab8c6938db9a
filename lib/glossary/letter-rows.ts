import type { GlossEntry } from '@/lib/book/book-package';

/** The entries that share one spelling. */
export type SenseGroup = [GlossEntry, ...GlossEntry[]];

/** A letter heading, or a headword with its senses. */
export type GlossaryRow = string | SenseGroup;

/** Groups are ordered by the index of their first entry in `entries`. */
export function groupSenses(entries: GlossEntry[]): SenseGroup[] {
  const groupsByFirstId = new Map<string, SenseGroup>();
  for (const entry of entries) {
    const group = entry.otherSenseIds.map((id) => groupsByFirstId.get(id)).find(Boolean);
    if (group) group.push(entry);
    else groupsByFirstId.set(entry.id, [entry]);
  }
  return [...groupsByFirstId.values()];
}

/** Inserts a heading before the first group of each letter. `groups` are in alphabetical order. */
export function insertLetterHeadings(groups: SenseGroup[]): GlossaryRow[] {
  const rows: GlossaryRow[] = [];
  let currentLetter: string | undefined;
  for (const group of groups) {
    const { letter } = group[0];
    if (letter !== currentLetter) rows.push(letter);
    currentLetter = letter;
    rows.push(group);
  }
  return rows;
}

export function isLetterHeading(row: GlossaryRow): row is string {
  return typeof row === 'string';
}
