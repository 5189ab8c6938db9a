import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { downloadSchema } from '@/lib/downloads/download';
import { favoriteSchema } from '@/lib/favorites/favorite';
import { readingPositionSchema } from '@/lib/reading/reading-position';
import { recentQuerySchema } from '@/lib/search/recent-queries';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/settings/settings';

/** One AsyncStorage key. Its value is the JSON text of `{ version, data }`. */
export interface RecordFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Returns the valid part of `data` that failed `schema`. Without it, the default is used. */
  recoverValue?(data: unknown): Value;
}

export const RECORD_FORMATS = {
  favorites: createListFormat('favorites', 1, favoriteSchema),
  downloads: createListFormat('downloads', 1, downloadSchema),
  recentQueries: createListFormat('recentQueries', 1, recentQuerySchema),
  position: createFormat('position', 1, readingPositionSchema.nullable(), null),
  entitlement: createFormat('entitlement', 1, entitlementSchema, FREE_ENTITLEMENT),
  hasSeenReaderHint: createFormat('hasSeenReaderHint', 1, z.boolean(), false),
  settings: {
    ...createFormat('settings', 1, settingsSchema, DEFAULT_SETTINGS),
    recoverValue: recoverSettings,
  },
};

function createFormat<Value>(
  name: string,
  version: number,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): RecordFormat<Value> {
  return { key: `toranj.${name}`, version, schema, defaultValue };
}

function createListFormat<Item>(
  name: string,
  version: number,
  itemSchema: z.ZodType<Item>,
): RecordFormat<Item[]> {
  return {
    ...createFormat(name, version, z.array(itemSchema), []),
    recoverValue: (data) =>
      Array.isArray(data) ? data.flatMap((item) => itemSchema.safeParse(item).data ?? []) : [],
  };
}

function recoverSettings(data: unknown): Settings {
  let settings = DEFAULT_SETTINGS;
  for (const [field, value] of Object.entries(data ?? {})) {
    settings = settingsSchema.safeParse({ ...settings, [field]: value }).data ?? settings;
  }
  return settings;
}
