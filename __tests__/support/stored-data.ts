import type { Poem } from '@/lib/book/book-package';
import { createFavorite } from '@/lib/favorites/favorite';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import { encodeRecord } from '@/services/storage/record-codec';
import { RECORD_FORMATS } from '@/services/storage/record-formats';

type Formats = typeof RECORD_FORMATS;
export type StoredData = { [Name in keyof Formats]?: Formats[Name]['defaultValue'] };

export const TEST_DATE = '2027-01-01T00:00:00.000Z';
export const FULL_ENTITLEMENT = { full: true, purchaseToken: 'token', verifiedAt: TEST_DATE };

export function createStoredEntries(storedData: StoredData): [string, string][] {
  return Object.entries(storedData).map(([name, value]) => {
    const format = RECORD_FORMATS[name as keyof Formats];
    return [format.key, encodeRecord<unknown>(format, value)];
  });
}

export function createPoemFavorite(poem: Poem) {
  return createFavorite({ poemId: poem.id, range: null }, poem.id, TEST_DATE);
}

export function createRangeFavorite(poem: Poem, fromIndex: number, toIndex = fromIndex) {
  const id = `${poem.id}:${fromIndex}-${toIndex}`;
  return createFavorite({ poemId: poem.id, range: { fromIndex, toIndex } }, id, TEST_DATE);
}

export function createPosition(poem: Poem, coupletIndex: number) {
  return { poemId: poem.id, coupletIndex, updatedAt: TEST_DATE };
}

export function createSettings(overrides: Partial<Settings>) {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function createProgress(poem: Poem, coupletIndex: number) {
  return { ...createPosition(poem, coupletIndex), isFinished: false };
}

export function createFinishedProgress(poem: Poem) {
  return { ...createPosition(poem, poem.coupletIds.length - 1), isFinished: true };
}
