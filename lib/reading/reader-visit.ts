import { clampCoupletIndex } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
import { getResumeIndex, type PoemProgress } from '@/lib/progress/poem-progress';

/** How a poem is opened. With `poemId` alone, it opens where its progress says. */
export interface ReaderVisit {
  poemId: string;
  coupletIndex?: number;
  /**
   * A visit from Search, the Glossary or Favorites, which leaves the poem's progress unchanged. It
   * opens at `range` and highlights it briefly, or at the poem's top when `range` is null.
   */
  lookup?: { range: CoupletRange | null };
  /** Next or Previous has pushed this poem on the Reader of another section. */
  entersSection?: boolean;
}

export function getInitialIndex(visit: ReaderVisit, poem: Poem, progress: PoemProgress[]): number {
  const { lookup, coupletIndex = getResumeIndex(progress, poem) } = visit;
  return clampCoupletIndex(poem, lookup ? (lookup.range?.fromIndex ?? 0) : coupletIndex);
}
