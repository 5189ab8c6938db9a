import { parseArgs } from 'node:util';
import type { Poem } from '@/lib/book/book-package';
import { DEFAULT_PATHS, readBookConfig } from '@/scripts/content/book-config';
import { loadBookSource } from '@/scripts/content/book-source';
import { createTextPackage } from '@/scripts/content/book-text';
import { ContentError, type ValidationIssue } from '@/scripts/content/content-error';
import { writeJsonFile } from '@/scripts/content/files';
import { type Recitation, readRecitations } from '@/scripts/content/recitations';
import { type MediaStore, publishRecording } from './media-store-client';
import { readMediaStoreConfig } from './media-store-environment';
import { type Recording, readRecordings } from './recordings';

const USAGE = `Usage: npm run audio:publish -- DIRECTORY --reciter NAME [options]
  --allow-cue-mismatch  accept cue files that do not match their recording or poem
  --config FILE         default: ${DEFAULT_PATHS.config}
  --recitations FILE    default: ${DEFAULT_PATHS.recitations}
Environment: EXPO_PUBLIC_MEDIA_URL and UPLOAD_TOKEN are the media store's address and token.`;

async function publishAudio(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      reciter: { type: 'string' },
      'allow-cue-mismatch': { type: 'boolean' },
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
  const { recordings, cueMismatches, warnings } = await readRecordings(directory, poems, reciter);
  [...warnings, ...cueMismatches].forEach(printWarning);
  if (cueMismatches.length > 0 && !options['allow-cue-mismatch']) {
    throw new Error(
      'A cue file does not match. If its timings are correct, as after re-encoding, add --allow-cue-mismatch.',
    );
  }
  await publishRecordings(mediaStore, recordings);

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

function printWarning({ location, message }: ValidationIssue): void {
  console.warn(`Warning: ${location}: ${message}`);
}

async function publishRecordings(mediaStore: MediaStore, recordings: Recording[]): Promise<void> {
  for (const [index, recording] of recordings.entries()) {
    const megabytes = (recording.recitation.bytes / 1_000_000).toFixed(1);
    const progress = `[${index + 1}/${recordings.length}]`;
    process.stdout.write(`${progress} ${recording.filePath} (${megabytes} MB): `);
    console.log(await publishRecording(mediaStore, recording));
  }
}

/** A recording replaces its poem's recitation. Unchanged audio without a cue file keeps its cues. */
function mergeRecitations(
  existingRecitations: Recitation[],
  recordings: Recording[],
): Recitation[] {
  const recitationsByPoemId = new Map(existingRecitations.map((record) => [record.poemId, record]));
  for (const { filePath, recitation } of recordings) {
    const existing = recitationsByPoemId.get(recitation.poemId);
    const reusableCues = existing?.sha256 === recitation.sha256 ? existing.cues : [];
    const cues = recitation.cues.length > 0 ? recitation.cues : reusableCues;
    if (cues.length === 0 && existing?.cues.length) {
      const message = 'The recording has no cue file, and replaces another that had cues';
      printWarning({ location: filePath, message });
    }
    recitationsByPoemId.set(recitation.poemId, { ...recitation, cues });
  }
  return [...recitationsByPoemId.values()];
}

publishAudio().catch((error: Error) => {
  console.error(`${error.message}\naudio:publish failed; the recitations file is unchanged.`);
  process.exitCode = 1;
});
