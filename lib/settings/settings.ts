import { z } from 'zod';

export const THEME_PREFERENCES = ['day', 'night', 'system'] as const;
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;
export const FONT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7] as const;
export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 28;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  verseFont: z.literal(FONT_INDEXES),
  meaningFont: z.literal(FONT_INDEXES),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  wifiOnly: z.boolean(),
  playbackRate: z.literal(PLAYBACK_RATES),
});

export type Settings = z.infer<typeof settingsSchema>;
type PlaybackRate = Settings['playbackRate'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  verseFont: 0,
  meaningFont: 6,
  fontSize: 16,
  wifiOnly: true,
  playbackRate: 1,
};

/** Returns the next faster rate, or the slowest after the fastest. */
export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
}
