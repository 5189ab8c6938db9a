import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import type { Cue, Poem } from '@/lib/book/book-package';
import { ContentError } from '@/scripts/content/content-error';
import { readTextFile, validateFileContent } from '@/scripts/content/files';

/** Files from before Ganjoor added OneSecondBugFix count 2000 units per second. */
const DEFAULT_UNITS_PER_SECOND = 2000;

const integerSchema = z
  .string()
  .regex(/^-?\d+$/, { error: ({ input }) => `Expected an integer, received "${input}"` })
  .transform(Number);

const cueFileSchema = z.object({
  DesktopGanjoorPoemAudioList: z.object({
    PoemAudio: z.object({
      PoemId: integerSchema,
      OneSecondBugFix: integerSchema.pipe(z.number().positive()).default(DEFAULT_UNITS_PER_SECOND),
      SyncArray: z.object({
        SyncInfo: z.array(z.object({ VerseOrder: integerSchema, AudioMiliseconds: integerSchema })),
      }),
    }),
  }),
});

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => tagName === 'SyncInfo',
});

/** Reads a Ganjoor cue file. Returns a cue for each change of couplet, sorted by time. */
export function readCueFile(filePath: string, poem: Poem, durationMs: number): Cue[] {
  const { PoemId, OneSecondBugFix, SyncArray } =
    parseCueFile(filePath).DesktopGanjoorPoemAudioList.PoemAudio;
  if (`p${PoemId}` !== poem.id) {
    const message = `PoemId ${PoemId} does not match poemId ${poem.id} of the file name`;
    throw new ContentError([{ location: filePath, message }]);
  }

  // VerseOrder is a hemistich index. Negative values mark the title and the end.
  const cues = SyncArray.SyncInfo.map(({ VerseOrder, AudioMiliseconds }) => ({
    coupletIndex: Math.floor(VerseOrder / 2),
    startMs: Math.floor((AudioMiliseconds * 1000) / OneSecondBugFix),
  }))
    .filter(({ coupletIndex }) => coupletIndex >= 0 && coupletIndex < poem.coupletIds.length)
    .filter(({ startMs }) => startMs >= 0 && startMs < durationMs)
    .sort((first, second) => first.startMs - second.startMs);
  if (cues.length === 0) {
    const message = `No cue is within ${poem.coupletIds.length} couplets and ${durationMs} ms`;
    throw new ContentError([{ location: filePath, message }]);
  }
  return cues.filter((cue, index) => cue.coupletIndex !== cues[index - 1]?.coupletIndex);
}

function parseCueFile(filePath: string): z.infer<typeof cueFileSchema> {
  const xml = readTextFile(filePath);
  // The parser alone accepts a truncated file.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new ContentError([{ location: `${filePath}:${line}`, message: `Invalid XML (${msg})` }]);
  }
  return validateFileContent(filePath, xmlParser.parse(xml), cueFileSchema);
}
