import { z } from 'zod';
import { MIN_SIDE_BY_SIDE_WIDTH } from '@/lib/reading/couplet-layout';

const MIN_TABLET_WIDTH = 600;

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
  /** Shows the paraphrase and the word meanings under every couplet. */
  showMeanings: z.boolean(),
  /** Plays the section's next track when one ends. */
  autoAdvance: z.boolean(),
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
  showMeanings: false,
  autoAdvance: true,
};

/** A hemistich's column is wider on a tablet, and on a phone so narrow that couplets are stacked. */
export function getDefaultSettings(windowWidth: number): Settings {
  const hasWideColumn = windowWidth < MIN_SIDE_BY_SIDE_WIDTH || windowWidth >= MIN_TABLET_WIDTH;
  return hasWideColumn ? { ...DEFAULT_SETTINGS, fontSize: 22 } : DEFAULT_SETTINGS;
}

/** Returns the next faster rate, or the slowest after the fastest. */
export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
}

/** False when a change from one to the other can resize the Reader's rows. */
export function hasSameTextLayout(left: Settings, right: Settings): boolean {
  const names = ['verseFont', 'meaningFont', 'fontSize', 'showMeanings'] as const;
  return names.every((name) => left[name] === right[name]);
}
