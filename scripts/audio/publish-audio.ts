import { parseArgs } from 'node:util';
import type { Poem } from '@/lib/book/book-package';
import { DEFAULT_PATHS, readBookConfig } from '@/scripts/content/book-config';
import { loadBookSource } from '@/scripts/content/book-source';
import { createTextPackage } from '@/scripts/content/book-text';
import { ContentError } from '@/scripts/content/content-error';
import { writeJsonFile } from '@/scripts/content/files';
import { type Recitation, readRecitations } from '@/scripts/content/recitations';
import { type MediaStore, publishRecording } from './media-store-client';
import { readMediaStoreConfig } from './media-store-environment';
import { type Recording, readRecordings } from './recordings';

const USAGE = `Usage: npm run audio:publish -- DIRECTORY --reciter NAME [options]
  --config FILE       default: ${DEFAULT_PATHS.config}
  --recitations FILE  default: ${DEFAULT_PATHS.recitations}
Environment: EXPO_PUBLIC_MEDIA_URL and UPLOAD_TOKEN are the media store's address and token.`;

async function publishAudio(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      reciter: { type: 'string' },
      config: { type: 'string', default: DEFAULT_PATHS.config },
      recitations: { type: 'string', default: DEFAULT_PATHS.recitations },
      help: { type: 'boolean' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const [directory] = positionals;
  const reciter = options.reciter?.trim();
  if (!directory || positionals.length > 1 || !reciter) {
    throw new Error(`Expected one DIRECTORY and --reciter "NAME".\n${USAGE}`);
  }

  const mediaStore = readMediaStoreConfig(process.env);
  const existingRecitations = readRecitations(options.recitations);
  const poems = loadPoems(options.config);
  const recordings = await readRecordings(directory, poems, reciter);
  warnAboutMissingCues(recordings, poems);
  await publishWithProgress(mediaStore, recordings);

  const recitations = mergeRecitations(existingRecitations, recordings);
  writeJsonFile(options.recitations, recitations, 2);
  console.log(`Wrote ${options.recitations}: ${recitations.length} of ${poems.length} poems`);
  console.log(`Next, increase "version" in ${options.config} and run "npm run content:build".`);
}

function loadPoems(configPath: string): Poem[] {
  const source = loadBookSource(readBookConfig(configPath));
  if (source.issues.length > 0) throw new ContentError(source.issues);
  return createTextPackage(source).poems;
}

/** A reciter may skip a couplet, but many missing cues mean the cue file of another recording. */
function warnAboutMissingCues(recordings: Recording[], poems: Poem[]): void {
  for (const { filePath, recitation } of recordings) {
    const coupletCount = poems.find(({ id }) => id === recitation.poemId)?.coupletIds.length;
    const cuedCount = new Set(recitation.cues.map((cue) => cue.coupletIndex)).size;
    if (cuedCount > 0 && cuedCount !== coupletCount) {
      console.warn(`Warning: ${filePath} has cues for ${cuedCount} of ${coupletCount} couplets`);
    }
  }
}

async function publishWithProgress(mediaStore: MediaStore, recordings: Recording[]): Promise<void> {
  for (const [index, recording] of recordings.entries()) {
    const megabytes = (recording.recitation.bytes / 1_000_000).toFixed(1);
    const progress = `[${index + 1}/${recordings.length}]`;
    process.stdout.write(`${progress} ${recording.filePath} (${megabytes} MB): `);
    console.log(await publishRecording(mediaStore, recording));
  }
}

/** A recording replaces the existing recitation of its poem. */
function mergeRecitations(
  existingRecitations: Recitation[],
  recordings: Recording[],
): Recitation[] {
  const recitations = [...existingRecitations, ...recordings.map(({ recitation }) => recitation)];
  return [...new Map(recitations.map((recitation) => [recitation.poemId, recitation])).values()];
}

publishAudio().catch((error: Error) => {
  console.error(`${error.message}\naudio:publish failed; the recitations file is unchanged.`);
  process.exitCode = 1;
});
