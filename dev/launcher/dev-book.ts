import { readSampleInputs } from '@/dev/sample-book/sample-book';
import type { Recording } from '@/scripts/audio/recordings';
import { DEFAULT_PATHS, readBookConfig } from '@/scripts/content/book-config';
import { loadBookSource, SourceUnavailableError } from '@/scripts/content/book-source';
import { type BookInputs, buildBookPackage } from '@/scripts/content/build-package';
import { writeJsonFile } from '@/scripts/content/files';
import { addAudioTracks } from '@/scripts/content/recitations';
import { prepareStandInTracks } from './stand-in-tracks';

const DEV_BOOK_PATH = 'dev/generated/book.json';

/** Returns the real book, or the sample book with a notice when the source is unavailable. */
export function loadAvailableInputs(): BookInputs {
  try {
    return {
      source: loadBookSource(readBookConfig()),
      poemsDirectory: DEFAULT_PATHS.poems,
      paraphrasesDirectory: DEFAULT_PATHS.paraphrases,
      glossaryDirectory: DEFAULT_PATHS.glossary,
    };
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.warn(`Starting with the sample book. ${error.message}`);
    return readSampleInputs();
  }
}

/** Writes the dev entry point's package, and returns the recordings of its stand-in tracks. */
export async function writeDevBook(inputs: BookInputs): Promise<Recording[]> {
  const bookPackage = buildBookPackage(inputs);
  const recordings = await prepareStandInTracks(bookPackage.poems);
  const recitations = recordings.map(({ recitation }) => recitation);
  writeJsonFile(DEV_BOOK_PATH, addAudioTracks(bookPackage, recitations));
  return recordings;
}
