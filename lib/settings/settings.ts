import { z } from 'zod';

export const THEME_PREFERENCES = ['day', 'night', 'system'] as const;
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;
export const FONT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7] as const;
export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 28;

/** An invalid field falls back to its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  verseFont: z.literal(FONT_INDEXES).catch(0),
  meaningFont: z.literal(FONT_INDEXES).catch(6),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(16),
  wifiOnly: z.boolean().catch(true),
  playbackRate: z.literal(PLAYBACK_RATES).catch(1),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FontIndex = Settings['verseFont'];
export type PlaybackRate = Settings['playbackRate'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Returns the next faster rate, or the slowest after the fastest. */
export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
}
