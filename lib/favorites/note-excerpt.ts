import { findTextHighlights } from '@/lib/search/highlight';

/** About one line of a card on the narrowest phone. */
const LEADING_CONTEXT_LENGTH = 30;
/** More than the lines of a card can hold on a tablet. */
const MAX_EXCERPT_LENGTH = 1000;

/** Returns `note` as one paragraph that starts shortly before its first match of `queryText`. */
export function getNoteExcerpt(note: string, queryText: string): string {
  const paragraph = note.trim().replace(/\s+/g, ' ');
  const matchOffset = findTextHighlights(paragraph, queryText)[0]?.start ?? 0;
  const startOffset = paragraph.lastIndexOf(' ', matchOffset - LEADING_CONTEXT_LENGTH) + 1;
  const excerpt = paragraph.slice(startOffset, startOffset + MAX_EXCERPT_LENGTH);
  return startOffset === 0 ? excerpt : `… ${excerpt}`;
}
