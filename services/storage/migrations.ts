import { z } from 'zod';

/**
 * Converts a record's `data` to the next version. The input is not validated, so a migration passes
 * invalid parts through; it throws only when nothing can be recovered. A released migration states
 * its own values and is never edited.
 */
export type Migration = (data: unknown) => unknown;

export function migrateSettingsToV2(data: unknown): unknown {
  return { ...z.looseObject({}).parse(data), showMeanings: false, autoAdvance: true };
}

/** Version 2 adds the optional `note`. No record grows, so a readable list stays readable. */
export function migrateFavoritesToV2(data: unknown): unknown {
  return data;
}

/** Version 2 has no `progress`, which is measured on disk. Parsing a record omits the field. */
export function migrateDownloadsToV2(data: unknown): unknown {
  return data;
}
