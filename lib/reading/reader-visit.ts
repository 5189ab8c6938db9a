import type { CoupletRange } from './couplet-range';

/** How a poem is opened. With `poemId` alone, it opens where its progress says. */
export interface ReaderVisit {
  poemId: string;
  coupletIndex?: number;
  /**
   * A visit from Search, the Glossary or Favorites, which leaves the poem's progress unchanged. It
   * opens at `range` and highlights it briefly, or at the poem's top when `range` is null.
   */
  lookup?: { range: CoupletRange | null };
}
