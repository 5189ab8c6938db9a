import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import type { Cue } from '@/lib/book/book-package';
import { ContentError } from '@/scripts/content/content-error';
import { readTextFile, validateFileContent } from '@/scripts/content/files';

/** Files from before Ganjoor added OneSecondBugFix count 2000 units per second. */
const DEFAULT_UNITS_PER_SECOND = 2000;

const integerSchema = z
  .string('Expected one element with an integer')
  .regex(/^-?\d+$/, { error: ({ input }) => `Expected an integer, received "${input}"` })
  .transform(Number);

/** The parser returns an empty element as an empty string, and a repeated element as an array. */
function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess(
    (element) => (element === '' ? {} : element),
    z.object(shape, 'Expected one element with this name'),
  );
}

const poemAudioSchema = createElementSchema({
  PoemId: integerSchema,
  FileCheckSum: z.string('Expected one element with an MD5').toLowerCase().default(''),
  OneSecondBugFix: integerSchema.pipe(z.number().positive()).default(DEFAULT_UNITS_PER_SECOND),
  SyncArray: createElementSchema({
    SyncInfo: z
      .array(createElementSchema({ VerseOrder: integerSchema, AudioMiliseconds: integerSchema }))
      .default([]),
  }),
});

const cueFileSchema = z.object({
  DesktopGanjoorPoemAudioList: createElementSchema({
    PoemAudio: z.array(poemAudioSchema).default([]),
  }),
});

type PoemAudio = z.infer<typeof poemAudioSchema>;

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => tagName === 'PoemAudio' || tagName === 'SyncInfo',
});

/** The timings of one recording. */
export interface CueList {
  /** The recording's MD5, or empty when the file has no FileCheckSum. */
  md5: string;
  /** One per timed hemistich, sorted by time. */
  entries: Cue[];
}

/** Reads a Ganjoor cue file. Returns a list for each of its recordings of `poemId`. */
export function readCueFile(filePath: string, poemId: string): CueList[] {
  const elements = parseCueFile(filePath);
  const cueLists = elements.filter(({ PoemId }) => `p${PoemId}` === poemId).map(createCueList);
  if (cueLists.length > 0) return cueLists;

  const foundIds = elements.map(({ PoemId }) => PoemId).join(', ');
  const message = foundIds
    ? `PoemId ${foundIds} does not match poemId ${poemId} of the file name`
    : 'The file has no PoemAudio element';
  throw new ContentError([{ location: filePath, message }]);
}

function createCueList({ FileCheckSum, OneSecondBugFix, SyncArray }: PoemAudio): CueList {
  // VerseOrder is a hemistich index. Negative values mark the title and the end.
  const entries = SyncArray.SyncInfo.map(({ VerseOrder, AudioMiliseconds }) => ({
    coupletIndex: Math.floor(VerseOrder / 2),
    startMs: Math.floor((AudioMiliseconds * 1000) / OneSecondBugFix),
  }))
    .filter(({ coupletIndex, startMs }) => coupletIndex >= 0 && startMs >= 0)
    .sort((first, second) => first.startMs - second.startMs);
  return { md5: FileCheckSum, entries };
}

function parseCueFile(filePath: string): PoemAudio[] {
  const xml = readTextFile(filePath);
  // The parser alone accepts a truncated file.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new ContentError([{ location: `${filePath}:${line}`, message: `Invalid XML (${msg})` }]);
  }
  const document = validateFileContent(filePath, xmlParser.parse(xml), cueFileSchema);
  return document.DesktopGanjoorPoemAudioList.PoemAudio;
}
