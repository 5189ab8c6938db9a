import { z } from 'zod';
import type { AudioTrack, BookPackage, Cue, Poem } from '@/lib/book/book-package';
import { findDuplicateIds, type ValidationIssue } from './content-error';
import { readJsonFile } from './files';

const cueSchema = z.strictObject({
  coupletIndex: z.int().nonnegative(),
  startMs: z.int().nonnegative(),
});

export const recitationSchema = z.strictObject({
  poemId: z.string(),
  objectKey: z.string().regex(/^[a-z0-9][a-z0-9._-]{0,127}$/),
  bytes: z.int().positive(),
  durationSec: z.int().positive(),
  sha256: z.hash('sha256').toLowerCase(),
  reciter: z.string().trim().min(1),
  cues: z.array(cueSchema).refine(areCuesSorted, 'Expected cues sorted by startMs'),
});

export type Recitation = z.infer<typeof recitationSchema>;

/** Reads a recitations.json file. Throws a ContentError when it is missing or invalid. */
export function readRecitations(filePath: string): Recitation[] {
  return readJsonFile(filePath, z.array(recitationSchema));
}

/** Checks the `recitations` of `filePath` against the poems of the book. */
export function findRecitationIssues(
  recitations: Recitation[],
  poems: Poem[],
  filePath: string,
): ValidationIssue[] {
  const records = recitations.map((record, index) => ({
    ...record,
    location: `${filePath}[${index}]`,
  }));
  const referenceIssues = records.flatMap(({ location, poemId, cues }) => {
    const coupletCount = poems.find((poem) => poem.id === poemId)?.coupletIds.length;
    if (coupletCount === undefined) return { location, message: `Unknown poemId "${poemId}"` };
    return cues
      .filter((cue) => cue.coupletIndex >= coupletCount)
      .map((cue) => ({
        location,
        message: `Invalid cue for poemId ${poemId}: coupletIndex ${cue.coupletIndex} is not less than the couplet count ${coupletCount}`,
      }));
  });
  return [...findDuplicateIds(records, 'poemId'), ...referenceIssues];
}

/** Returns `bookPackage` with one track per recitation, in book order, linked from its poem. */
export function addAudioTracks(bookPackage: BookPackage, recitations: Recitation[]): BookPackage {
  const tracksByPoemId = new Map<string, AudioTrack>(
    recitations.map((record) => [record.poemId, { id: `audio-${record.poemId}`, ...record }]),
  );
  return {
    ...bookPackage,
    poems: bookPackage.poems.map((poem) => ({
      ...poem,
      audioId: tracksByPoemId.get(poem.id)?.id ?? null,
    })),
    audioTracks: bookPackage.poems.flatMap((poem) => tracksByPoemId.get(poem.id) ?? []),
  };
}

function areCuesSorted(cues: Cue[]): boolean {
  return cues.every((cue, index) => cue.startMs >= (cues[index - 1]?.startMs ?? 0));
}
