import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Poem } from '@/lib/book/book-package';
import { findDuplicateIds, type ValidationIssue } from '@/scripts/content/content-error';
import { parseNumber } from '@/scripts/content/table-file';

const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|wav)$/i;
const CUE_EXTENSION_PATTERN = /\.xml$/i;
const POEM_NUMBER_PATTERN = /^p?(\d+)/i;

export interface RecordingFiles {
  poem: Poem;
  audioPath: string;
  cuePath: string | undefined;
}

/** Pairs each audio file with its poem and its cue file. Unusable names go to `issues`. */
export function findRecordingFiles(
  directory: string,
  poems: Poem[],
  issues: ValidationIssue[],
): RecordingFiles[] {
  const filePaths = listVisibleFiles(directory);
  const audioPaths = filePaths.filter((filePath) => AUDIO_EXTENSION_PATTERN.test(filePath));
  const cuePaths = filePaths.filter((filePath) => CUE_EXTENSION_PATTERN.test(filePath));
  if (audioPaths.length === 0) {
    issues.push({ location: directory, message: 'The directory has no MP3, M4A or WAV file' });
  }

  const recordingFiles: RecordingFiles[] = [];
  for (const location of filePaths) {
    const poemId = parsePoemId(location);
    const poem = poems.find(({ id }) => id === poemId);
    if (cuePaths.includes(location)) {
      if (findSameName(location, audioPaths)) continue;
      issues.push({ location, message: 'No audio file has the name of this cue file' });
    } else if (!audioPaths.includes(location)) {
      if (poem) issues.push({ location, message: 'Expected the extension .mp3, .m4a or .wav' });
    } else if (poem) {
      recordingFiles.push({ poem, audioPath: location, cuePath: findSameName(location, cuePaths) });
    } else {
      const message = poemId ? `Unknown poemId ${poemId}` : 'The name must start with a poem id';
      issues.push({ location, message });
    }
  }

  const records = recordingFiles.map(({ poem, audioPath }) => ({
    poemId: poem.id,
    location: audioPath,
  }));
  issues.push(...findDuplicateIds(records, 'poemId'));
  return recordingFiles;
}

function listVisibleFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => path.join(directory, entry.name))
    .sort();
}

function parsePoemId(filePath: string): string | undefined {
  const poemNumber = POEM_NUMBER_PATTERN.exec(normalizeName(filePath))?.[1];
  return poemNumber && `p${poemNumber}`;
}

function findSameName(filePath: string, candidatePaths: string[]): string | undefined {
  const expectedName = normalizeName(filePath);
  return candidatePaths.find((candidatePath) => normalizeName(candidatePath) === expectedName);
}

/** Returns the name in lower case with ASCII digits, without its extension and direction marks. */
function normalizeName(filePath: string): string {
  return path
    .parse(filePath)
    .name.toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(parseNumber(digit)));
}
