/** The backup file. It is versioned apart from the stored records; docs/favorites.md describes it. */

import { z } from 'zod';
import { reportError } from '@/lib/errors/report-error';
import type { PortableFavorite } from '@/lib/favorites/favorite';
import type { PoemProgress } from '@/lib/progress/poem-progress';
import type { ReadingPosition } from '@/lib/reading/reading-position';

const FORMAT_NAME = 'toranj-backup';
const FORMAT_VERSION = 1;
/** The prefix of every backup, ignoring whitespace. */
const SIGNATURE = `{"format":"${FORMAT_NAME}"`;
/** More than the storage limit admits. It bounds the time that validation takes. */
const MAX_RECORD_COUNT = 30_000;

export interface Backup {
  favorites: PortableFavorite[];
  progress: PoemProgress[];
  position: ReadingPosition | null;
}

/** The valid records of a file, with the number of the others. */
export interface DecodedBackup extends Backup {
  invalidCount: number;
}

export type FormatFailure = 'foreignFile' | 'damagedFile' | 'newerFile';

const poemIdSchema = z.string().min(1).max(100);
const indexSchema = z.int().min(0);
/** Stored dates are compared as strings, so each gets the same precision. */
const dateSchema = z.iso.datetime().transform((date) => new Date(date).toISOString());

const favoriteSchema = z.object({
  poemId: poemIdSchema,
  range: z
    .object({ fromIndex: indexSchema, toIndex: indexSchema })
    .refine(({ fromIndex, toIndex }) => fromIndex <= toIndex)
    .nullable(),
  createdAt: dateSchema,
  note: z.string().optional(),
});
const positionSchema = z.object({
  poemId: poemIdSchema,
  coupletIndex: indexSchema,
  updatedAt: dateSchema,
});
const progressSchema = positionSchema.extend({ isFinished: z.boolean() });

const signatureSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerVersionSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });
const contentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  favorites: z.array(z.unknown()).max(MAX_RECORD_COUNT),
  progress: z.array(z.unknown()).max(MAX_RECORD_COUNT),
  position: z.unknown().default(null),
});

export function encodeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

export function decodeBackup(bytes: Uint8Array): DecodedBackup | { failure: FormatFailure } {
  // TextDecoder removes a BOM, and accepts a file that is truncated inside a character.
  const text = new TextDecoder().decode(bytes);
  try {
    return validateBackup(JSON.parse(text));
  } catch (error) {
    reportError('parse the backup file', error);
    return { failure: hasSignature(text) ? 'damagedFile' : 'foreignFile' };
  }
}

/** Also true for a text that is truncated inside the signature. */
function hasSignature(text: string): boolean {
  const prefix = text.slice(0, 200).replace(/\s/g, '');
  return SIGNATURE.startsWith(prefix.slice(0, SIGNATURE.length));
}

function validateBackup(data: unknown): DecodedBackup | { failure: FormatFailure } {
  if (!signatureSchema.safeParse(data).success) return { failure: 'foreignFile' };
  if (newerVersionSchema.safeParse(data).success) return { failure: 'newerFile' };
  const content = contentSchema.safeParse(data).data;
  if (!content) return { failure: 'damagedFile' };

  let invalidCount = 0;
  function parseRecords<Item>(schema: z.ZodType<Item>, records: unknown[]): Item[] {
    const validRecords = records.flatMap((record) => schema.safeParse(record).data ?? []);
    invalidCount += records.length - validRecords.length;
    return validRecords;
  }

  const favorites = parseRecords(favoriteSchema, content.favorites);
  const progress = parseRecords(progressSchema, content.progress);
  const positions = parseRecords(positionSchema, content.position ? [content.position] : []);
  return { favorites, progress, position: positions[0] ?? null, invalidCount };
}
