import type { Poem } from '@/lib/book/book-package';
import { ContentError, collectIssues, type ValidationIssue } from '@/scripts/content/content-error';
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
  const issues: ValidationIssue[] = [];
  const recordings: Recording[] = [];
  for (const files of findRecordingFiles(directory, poems, issues)) {
    const recording = await readRecording(files, reciter, issues);
    if (recording) recordings.push(recording);
  }
  if (issues.length > 0) throw new ContentError(issues);
  return recordings;
}

async function readRecording(
  { poem, audioPath, cuePath }: RecordingFiles,
  reciter: string,
  issues: ValidationIssue[],
): Promise<Recording | undefined> {
  const audio = await measureAudioFile(audioPath).catch(({ message }: Error) => {
    issues.push({ location: audioPath, message });
    return undefined;
  });
  // The cue file of an unusable audio file is still checked, so that one run names both.
  const durationMs = audio?.durationMs ?? Number.POSITIVE_INFINITY;
  const cues = cuePath ? collectIssues(issues, () => readCueFile(cuePath, poem, durationMs)) : [];
  if (!audio || !cues) return undefined;

  return {
    filePath: audioPath,
    contentType: audio.contentType,
    recitation: {
      poemId: poem.id,
      objectKey: `${poem.id}-${audio.sha256.slice(0, KEY_HASH_LENGTH)}${audio.extension}`,
      bytes: audio.bytes,
      durationSec: Math.ceil(durationMs / 1000),
      sha256: audio.sha256,
      reciter,
      cues,
    },
  };
}
