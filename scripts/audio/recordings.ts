import type { Poem } from '@/lib/book/book-package';
import { ContentError, type ContentProblem } from '@/scripts/content/content-error';
import type { Recitation } from '@/scripts/content/recitations';
import { measureAudioFile } from './audio-file';
import { readCueFile } from './cue-file';
import { findRecordingFiles, type RecordingFiles } from './recording-files';

const KEY_HASH_LENGTH = 16;

/** A validated audio file, ready for upload. */
export interface Recording {
  filePath: string;
  contentType: string;
  recitation: Recitation;
}

/** Measures the recordings in `directory`, or throws one ContentError for all unusable files. */
export async function readRecordings(
  directory: string,
  poems: Poem[],
  reciter: string,
): Promise<Recording[]> {
  const problems: ContentProblem[] = [];
  const recordings: Recording[] = [];
  for (const files of findRecordingFiles(directory, poems, problems)) {
    try {
      recordings.push(await readRecording(files, reciter));
    } catch (error) {
      if (error instanceof ContentError) problems.push(...error.problems);
      else problems.push({ location: files.audioPath, message: (error as Error).message });
    }
  }
  if (problems.length > 0) throw new ContentError(problems);
  return recordings;
}

async function readRecording(
  { poem, audioPath, cuePath }: RecordingFiles,
  reciter: string,
): Promise<Recording> {
  const { bytes, durationMs, sha256, extension, contentType } = await measureAudioFile(audioPath);
  return {
    filePath: audioPath,
    contentType,
    recitation: {
      poemId: poem.id,
      objectKey: `${poem.id}-${sha256.slice(0, KEY_HASH_LENGTH)}${extension}`,
      bytes,
      durationSec: Math.ceil(durationMs / 1000),
      sha256,
      reciter,
      cues: cuePath === undefined ? [] : readCueFile(cuePath, poem, durationMs),
    },
  };
}
