import type { GetAudioData } from './generated/types.gen';

const AUDIO_PATH: GetAudioData['url'] = '/audio/{objectKey}';

/** `mediaUrl` is the media store's address. It may have a path prefix and a trailing slash. */
export function getAudioUrl(mediaUrl: string, objectKey: string): string {
  const baseUrl = mediaUrl.replace(/\/+$/, '');
  return baseUrl + AUDIO_PATH.replace('{objectKey}', encodeURIComponent(objectKey));
}
