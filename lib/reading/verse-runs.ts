import type { Couplet, WordRef } from '@/lib/book/book-package';
import { getSecondOffset } from './text-segments';

/** A glossed word or phrase, or the plain words between two. */
export interface VerseRun {
  /** The offset in the couplet's joined text. */
  start: number;
  text: string;
  wordRef: WordRef | null;
}

/** A word with the punctuation around it, so that no line starts with a comma. */
const TOKEN_PATTERN = /\P{L}*\p{L}[\p{L}\p{M}\u200c]*(?:\s*[^\s\p{L}«(])*/gu;

/** Returns the runs of the first hemistich and of the second. A space separates two runs. */
export function splitVerseRuns(couplet: Couplet): [VerseRun[], VerseRun[]] {
  return [
    splitHemistich(couplet.first, couplet.wordRefs, 0),
    splitHemistich(couplet.second, couplet.wordRefs, getSecondOffset(couplet)),
  ];
}

function splitHemistich(hemistich: string, wordRefs: WordRef[], textOffset: number): VerseRun[] {
  const runs: VerseRun[] = [];
  for (const { 0: token, index } of hemistich.matchAll(TOKEN_PATTERN)) {
    const start = textOffset + index;
    const end = start + token.length;
    const wordRef = wordRefs.find((other) => other.start < end && start < other.end) ?? null;
    const previousRun = runs.at(-1);
    if (previousRun?.wordRef === wordRef) previousRun.text += token;
    else runs.push({ start, text: token.trimStart(), wordRef });
  }
  return runs;
}
