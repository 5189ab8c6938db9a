import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  createListeningController,
  type ListeningController,
} from '@/lib/playback/listening-controller';
import {
  createPlaybackController,
  type PlaybackController,
} from '@/lib/playback/playback-controller';
import { t } from '@/locales/i18n';
import { getAudioUrl } from '@/services/api/audio-url';
import { useBook } from './BookContext';
import { useDownloadQueue } from './DownloadsContext';
import { useDismissNotice, useShowNotice } from './NoticeContext';
import { useProgressController } from './ProgressContext';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

/** The values never change. Consumers select the part of the state that they render. */
const PlaybackContext = createContext<PlaybackController | null>(null);
const ListeningContext = createContext<ListeningController | null>(null);

export function PlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const book = useBook();
  const { audioPlayer, connection, mediaUrl } = useServices();
  const { settings, entitlement, position } = useUserData();
  const downloads = useDownloadQueue();
  const progress = useProgressController();
  const showNotice = useShowNotice();
  const dismissNotice = useDismissNotice();
  const [playback] = useState(() =>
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
  const [listening] = useState(() =>
    createListeningController({
      book,
      playback,
      settings,
      entitlement,
      progress,
      position,
      onMissingSource: () => showNotice(t('playback.offline')),
    }),
  );

  useEffect(() => playback.subscribeToDependencies(), [playback]);
  useEffect(() => listening.subscribeToPlayback(), [listening]);

  useEffect(
    () =>
      playback.subscribe(({ status }, previousState) => {
        if (status === previousState.status) return;
        if (status === 'failed') showNotice(t('playback.failedNotice'));
        else dismissNotice(t('playback.failedNotice'));
        if (status === 'buffering') dismissNotice(t('playback.offline'));
      }),
    [playback, showNotice, dismissNotice],
  );

  return (
    <PlaybackContext value={playback}>
      <ListeningContext value={listening}>{children}</ListeningContext>
    </PlaybackContext>
  );
}

export function usePlaybackController(): PlaybackController {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

export function useListeningController(): ListeningController {
  return useRequiredContext(ListeningContext, 'ListeningContext');
}
