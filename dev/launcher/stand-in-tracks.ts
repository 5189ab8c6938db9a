import { hash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Poem } from '@/lib/book/book-package';
import { type Recording, readRecordings } from '@/scripts/audio/recordings';
import { readJsonFile, writeJsonFile } from '@/scripts/content/files';
import { recitationSchema } from '@/scripts/content/recitations';
import { createToneCueFile, createToneWav } from './test-tone';

const TRACKS_DIRECTORY = 'dev/generated/tracks';
const RECITER = 'صدای آزمایشی';

const trackListSchema = z.array(
  z.object({ filePath: z.string(), contentType: z.string(), recitation: recitationSchema }),
);

/** Returns a test tone for each poem. Each book's files are generated once, in its own directory. */
export async function prepareStandInTracks(poems: Poem[]): Promise<Recording[]> {
  const bookHash = hash('sha256', poems.flatMap((poem) => poem.coupletIds).join());
  const directory = path.join(TRACKS_DIRECTORY, bookHash.slice(0, 16));
  // Written last, so an interrupted run generates the files again.
  const trackListPath = path.join(directory, 'track-list.json');
  if (existsSync(trackListPath)) return readJsonFile(trackListPath, trackListSchema);

  console.log(`Generating ${poems.length} stand-in tracks`);
  mkdirSync(directory, { recursive: true });
  for (const poem of poems) {
    writeFileSync(path.join(directory, `${poem.id}.wav`), createToneWav(poem));
    writeFileSync(path.join(directory, `${poem.id}.xml`), createToneCueFile(poem));
  }
  const { recordings } = await readRecordings(directory, poems, RECITER);
  writeJsonFile(trackListPath, recordings);
  return recordings;
}
