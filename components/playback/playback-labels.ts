import { formatRange } from '@/lib/book/book-labels';
import type { CoupletRange } from '@/lib/book/couplet-range';
import type { PlaybackStatus } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import type { ColorName } from '@/theme/tokens';

/** The statuses that the player explains in words. */
export const STATUS_NOTES: Partial<Record<PlaybackStatus, { text: string; color: ColorName }>> = {
  buffering: { text: t('playback.buffering'), color: 'textSubtle' },
  ended: { text: t('playback.ended'), color: 'textSubtle' },
  offline: { text: t('playback.offline'), color: 'danger' },
  failed: { text: t('playback.failed'), color: 'danger' },
};

export function formatRepeatedRange(range: CoupletRange): string {
  return t('playback.repeating', { range: formatRange(range) });
}
