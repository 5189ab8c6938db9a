import type { Cue, Poem } from '@/lib/book/book-package';
import { ContentError, collectIssues, type ValidationIssue } from '@/scripts/content/content-error';
import type { Recitation } from '@/scripts/content/recitations';
import { type AudioMeasurements, measureAudioFile } from './audio-file';
import { readCueFile } from './cue-file';
import { readRecordingCues } from './recording-cues';
import { findRecordingFiles, type RecordingFiles } from './recording-files';

const KEY_HASH_LENGTH = 16;
const VBR_WARNING =
  'Phones seek imprecisely in a VBR MP3, so cues would drift. Encode it at a constant bit rate: ffmpeg -i INPUT.mp3 -b:a 128k OUTPUT.mp3';

/** A validated audio file, ready for upload. */
export interface Recording {
  filePath: string;
  contentType: string;
  recitation: Recitation;
}

interface Diagnostics {
  errors: ValidationIssue[];
  /** The maintainer decides whether these prevent publishing. */
  cueMismatches: ValidationIssue[];
  warnings: ValidationIssue[];
}

interface RecordingSet extends Omit<Diagnostics, 'errors'> {
  recordings: Recording[];
}

/** Measures the recordings in `directory`, or throws one ContentError for all unusable files. */
export async function readRecordings(
  directory: string,
  poems: Poem[],
  reciter: string,
): Promise<RecordingSet> {
  const diagnostics: Diagnostics = { errors: [], cueMismatches: [], warnings: [] };
  const recordings: Recording[] = [];
  for (const files of findRecordingFiles(directory, poems, diagnostics.errors)) {
    const recording = await readRecording(files, reciter, diagnostics);
    if (recording) recordings.push(recording);
  }
  const { errors, cueMismatches, warnings } = diagnostics;
  if (errors.length > 0) throw new ContentError([...errors, ...cueMismatches]);
  return { recordings, cueMismatches, warnings };
}

async function readRecording(
  files: RecordingFiles,
  reciter: string,
  diagnostics: Diagnostics,
): Promise<Recording | undefined> {
  const { poem, audioPath, cuePath } = files;
  const audio = await measureAudioFile(audioPath).catch(({ message }: Error) => {
    diagnostics.errors.push({ location: audioPath, message });
    return undefined;
  });
  if (!audio) {
    // The cue file is still parsed, so that one run reports both files.
    if (cuePath) collectIssues(diagnostics.errors, () => readCueFile(cuePath, poem.id));
    return undefined;
  }
  if (audio.isVbrMp3) diagnostics.warnings.push({ location: audioPath, message: VBR_WARNING });

  return {
    filePath: audioPath,
    contentType: audio.contentType,
    recitation: {
      poemId: poem.id,
      objectKey: `${poem.id}-${audio.sha256.slice(0, KEY_HASH_LENGTH)}${audio.extension}`,
      bytes: audio.bytes,
      durationSec: Math.ceil(audio.durationMs / 1000),
      sha256: audio.sha256,
      reciter,
      cues: collectCues(files, audio, diagnostics),
    },
  };
}

function collectCues(
  { poem, cuePath }: RecordingFiles,
  audio: AudioMeasurements,
  diagnostics: Diagnostics,
): Cue[] {
  if (!cuePath) return [];
  const result = collectIssues(diagnostics.errors, () => readRecordingCues(cuePath, poem, audio));
  if (!result) return [];

  diagnostics.cueMismatches.push(...result.mismatches);
  // Only a warning, because a reciter may skip a couplet.
  const cuedCount = new Set(result.cues.map(({ coupletIndex }) => coupletIndex)).size;
  if (cuedCount < poem.coupletIds.length) {
    const message = `The recording has cues for ${cuedCount} of ${poem.coupletIds.length} couplets`;
    diagnostics.warnings.push({ location: cuePath, message });
  }
  return result.cues;
}
