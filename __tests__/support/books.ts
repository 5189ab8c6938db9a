import { createHash } from 'node:crypto';
import { readSampleInputs } from '@/dev/sample-book/sample-book';
import type { BookPackage, Poem } from '@/lib/book/book-package';
import { createTextPackage } from '@/scripts/content/book-text';
import { buildBookPackage } from '@/scripts/content/build-package';
import type { SourceCouplet } from '@/scripts/content/ganjoor-source';
import { addAudioTracks, type Recitation } from '@/scripts/content/recitations';

const FIRST_CUE_MS = 1000;
const CUE_INTERVAL_MS = 5000;

const { format: formatNumber } = new Intl.NumberFormat('fa', { useGrouping: false });

export const sampleBook: BookPackage = buildBookPackage(readSampleInputs());

/** Returns a book of one free section whose poems (p1, p2, …) have the given couplets. */
export function createBookFromCouplets(coupletsByPoem: SourceCouplet[][]): BookPackage {
  const location = 'test book';
  const poems = coupletsByPoem.map((couplets, poemIndex) => ({
    location,
    poemId: `p${poemIndex + 1}`,
    title: `شعر ${formatNumber(poemIndex + 1)}`,
    couplets,
  }));
  const sections = [{ location, title: 'در آزمون', poems }];
  const textPackage = createTextPackage({ version: 1, title: 'کتاب آزمون', sections, issues: [] });
  return {
    ...textPackage,
    poems: textPackage.poems.map((poem, index) => ({
      ...poem,
      name: `قصهٔ ${formatNumber(index + 1)}`,
      summary: `چکیدهٔ شمارهٔ ${formatNumber(index + 1)}.`,
    })),
    couplets: textPackage.couplets.map((couplet, index) => ({
      ...couplet,
      paraphrase: `شرح شمارهٔ ${formatNumber(index + 1)}.`,
    })),
  };
}

/** Returns `poemCount` poems of `coupletCount` couplets each. Every hemistich is distinct. */
export function createTestBook(size: { poemCount: number; coupletCount: number }): BookPackage {
  return createBookFromCouplets(
    Array.from({ length: size.poemCount }, (_, poemIndex) =>
      Array.from({ length: size.coupletCount }, (_, coupletIndex) => {
        const suffix = `بیت ${formatNumber(coupletIndex + 1)} از شعر ${formatNumber(poemIndex + 1)}`;
        return [`مصراع نخست ${suffix}`, `مصراع دوم ${suffix}`];
      }),
    ),
  );
}

/** Adds a track to every poem, with one cue per couplet. */
export function addTestTracks(bookPackage: BookPackage): BookPackage {
  return addAudioTracks(bookPackage, bookPackage.poems.map(createTestRecitation));
}

export function createTestRecitation(poem: Poem): Recitation {
  const sha256 = createHash('sha256').update(poem.id).digest('hex');
  return {
    poemId: poem.id,
    objectKey: `${poem.id}-${sha256.slice(0, 16)}.mp3`,
    bytes: 1_000_000,
    durationSec: (FIRST_CUE_MS + poem.coupletIds.length * CUE_INTERVAL_MS) / 1000,
    sha256,
    reciter: 'گویندهٔ آزمون',
    cues: poem.coupletIds.map((_, coupletIndex) => ({
      coupletIndex,
      startMs: FIRST_CUE_MS + coupletIndex * CUE_INTERVAL_MS,
    })),
  };
}
