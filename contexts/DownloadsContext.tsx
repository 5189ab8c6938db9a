import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createDownloadQueue, type DownloadQueue } from '@/lib/downloads/download-queue';
import { createValueStore } from '@/lib/store/store';
import { getAudioUrl } from '@/services/api/audio-url';
import { useBook } from './BookContext';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const DownloadsContext = createContext<DownloadQueue | null>(null);

export function DownloadsProvider({ children }: PropsWithChildren): ReactNode {
  const book = useBook();
  const { audioFiles, connection, mediaUrl } = useServices();
  const { downloads, settings, entitlement } = useUserData();
  // iOS's `inactive` state, as under Control Center, keeps the network, so it counts as active.
  const [isAppActive] = useState(() => createValueStore(AppState.currentState !== 'background'));
  const [queue] = useState(() =>
    createDownloadQueue({
      book,
      files: audioFiles,
      records: downloads,
      settings,
      entitlement,
      connection,
      isAppActive,
      getDownloadUrl: (track) => getAudioUrl(mediaUrl, track.objectKey),
    }),
  );

  useEffect(() => queue.subscribeToDependencies(), [queue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      isAppActive.replaceState(appState !== 'background'),
    );
    return () => subscription.remove();
  }, [isAppActive]);

  return <DownloadsContext value={queue}>{children}</DownloadsContext>;
}

export function useDownloadQueue(): DownloadQueue {
  return useRequiredContext(DownloadsContext, 'DownloadsContext');
}
