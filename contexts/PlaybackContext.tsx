import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  createPlaybackController,
  type PlaybackController,
} from '@/lib/playback/playback-controller';
import { t } from '@/locales/i18n';
import { getAudioUrl } from '@/services/api/audio-url';
import { useBook } from './BookContext';
import { useDownloadQueue } from './DownloadsContext';
import { useShowNotice } from './NoticeContext';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

/** The value never changes. Consumers select the part of the state that they render. */
const PlaybackContext = createContext<PlaybackController | null>(null);

export function PlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const book = useBook();
  const { audioPlayer, connection, mediaUrl } = useServices();
  const { settings, entitlement } = useUserData();
  const downloads = useDownloadQueue();
  const showNotice = useShowNotice();
  const [controller] = useState(() =>
    createPlaybackController({
      book,
      player: audioPlayer,
      settings,
      entitlement,
      connection,
      downloads,
      findLocalUri: downloads.findLocalUri,
      getStreamUrl: (track) => getAudioUrl(mediaUrl, track.objectKey),
    }),
  );

  useEffect(() => controller.start(), [controller]);

  useEffect(
    () =>
      controller.subscribe(({ status }, previousState) => {
        if (status === 'failed' && previousState.status !== 'failed') {
          showNotice(t('playback.failedNotice'));
        }
      }),
    [controller, showNotice],
  );

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

export function usePlaybackController(): PlaybackController {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}
