import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { downloadSchema } from '@/lib/downloads/download';
import { favoriteSchema } from '@/lib/favorites/favorite';
import { poemProgressSchema } from '@/lib/progress/poem-progress';
import { readingPositionSchema } from '@/lib/reading/reading-position';
import { recentQuerySchema } from '@/lib/search/recent-queries';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/settings/settings';
import {
  type Migration,
  migrateDownloadsToV2,
  migrateFavoritesToV2,
  migrateSettingsToV2,
} from './migrations';

/** One storage key. Its value is the JSON text of `{ version, data }`. */
export interface RecordFormat<Value> {
  key: string;
  /** The first converts version 1 to 2, and so on. Appending one raises the current version. */
  migrations: Migration[];
  /** Describes the current version. */
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Returns the valid part of `data` that failed `schema`. Without it, the default is used. */
  recoverValue?(data: unknown, defaultValue: Value): Value;
}

export const RECORD_FORMATS = {
  favorites: {
    ...createListFormat('favorites', favoriteSchema),
    migrations: [migrateFavoritesToV2],
  },
  progress: createListFormat('progress', poemProgressSchema),
  downloads: {
    ...createListFormat('downloads', downloadSchema),
    migrations: [migrateDownloadsToV2],
  },
  recentQueries: createListFormat('recentQueries', recentQuerySchema),
  position: createFormat('position', readingPositionSchema.nullable(), null),
  entitlement: createFormat('entitlement', entitlementSchema, FREE_ENTITLEMENT),
  hasSeenReaderHint: createFormat('hasSeenReaderHint', z.boolean(), false),
  settings: {
    ...createFormat('settings', settingsSchema, DEFAULT_SETTINGS),
    migrations: [migrateSettingsToV2],
    recoverValue: recoverSettings,
  },
};

function createFormat<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): RecordFormat<Value> {
  return { key: `toranj.${name}`, migrations: [], schema, defaultValue };
}

function createListFormat<Item>(name: string, itemSchema: z.ZodType<Item>): RecordFormat<Item[]> {
  return {
    ...createFormat(name, z.array(itemSchema), []),
    recoverValue: (data) =>
      Array.isArray(data) ? data.flatMap((item) => itemSchema.safeParse(item).data ?? []) : [],
  };
}

function recoverSettings(data: unknown, defaultSettings: Settings): Settings {
  let settings = defaultSettings;
  for (const [field, value] of Object.entries(data ?? {})) {
    settings = settingsSchema.safeParse({ ...settings, [field]: value }).data ?? settings;
  }
  return settings;
}
