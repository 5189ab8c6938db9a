import type { Cue, Poem } from '@/lib/book/book-package';
import { ContentError, type ValidationIssue } from '@/scripts/content/content-error';
import type { AudioMeasurements } from './audio-file';
import { type CueList, readCueFile } from './cue-file';

interface RecordingCues {
  /** One for each change of couplet, within the poem and the recording. */
  cues: Cue[];
  /** Evidence that the cue file was made for another recording, or another edition of the poem. */
  mismatches: ValidationIssue[];
}

/** Reads the cues of `audio` from a cue file. Throws a ContentError when it has no usable cue. */
export function readRecordingCues(
  cuePath: string,
  poem: Poem,
  audio: Pick<AudioMeasurements, 'md5' | 'durationMs'>,
): RecordingCues {
  const cueList = selectCueList(cuePath, readCueFile(cuePath, poem.id), audio.md5);
  const coupletCount = poem.coupletIds.length;
  const cues = cueList.entries
    .filter(
      ({ coupletIndex, startMs }) => coupletIndex < coupletCount && startMs < audio.durationMs,
    )
    .filter((cue, index, entries) => cue.coupletIndex !== entries[index - 1]?.coupletIndex);
  if (cues.length === 0) {
    const message =
      cueList.entries.length === 0
        ? 'SyncArray has no verse timings. Remove the cue file to publish without cues'
        : `No cue is within ${coupletCount} couplets and ${audio.durationMs} ms`;
    throw new ContentError([{ location: cuePath, message }]);
  }
  const messages = findMismatches(cueList, coupletCount, audio.md5);
  return { cues, mismatches: messages.map((message) => ({ location: cuePath, message })) };
}

function selectCueList(cuePath: string, cueLists: CueList[], audioMd5: string): CueList {
  const cueList = cueLists.length > 1 ? cueLists.find(({ md5 }) => md5 === audioMd5) : cueLists[0];
  if (cueList) return cueList;
  const message = `The poem has ${cueLists.length} PoemAudio elements, and no FileCheckSum is the recording's MD5 ${audioMd5}. Keep only the element of this recording`;
  throw new ContentError([{ location: cuePath, message }]);
}

function findMismatches(
  { md5, entries }: CueList,
  coupletCount: number,
  audioMd5: string,
): string[] {
  const messages: string[] = [];
  if (md5 !== '' && md5 !== audioMd5) {
    messages.push(`FileCheckSum ${md5} does not match the recording's MD5 ${audioMd5}`);
  }
  const timedCoupletCount = Math.max(...entries.map(({ coupletIndex }) => coupletIndex)) + 1;
  if (timedCoupletCount > coupletCount) {
    messages.push(
      `The cue file has ${timedCoupletCount} couplets, but the poem has ${coupletCount}`,
    );
  }
  return messages;
}
