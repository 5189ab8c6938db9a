import { reportError } from '@/lib/errors/report-error';
import type { PlayerError } from '@/lib/playback/audio-player';

/**
 * expo-audio reports an unreachable host and an HTTP error alike, so a HEAD request distinguishes
 * them. It needs no timeout: while it is pending, the playback stall timer is running.
 */
export async function classifyPlayerError(uri: string): Promise<PlayerError> {
  if (!/^https?:/.test(uri)) return 'unplayable';
  try {
    await fetch(uri, { method: 'HEAD' });
    return 'unplayable';
  } catch (error) {
    reportError(`reach the stream ${uri}`, error);
    return 'unreachable';
  }
}
