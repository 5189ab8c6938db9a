import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { createDownloadQueue, type DownloadQueue } from '@/lib/downloads/download-queue';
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
  const [queue] = useState(() =>
    createDownloadQueue({
      book,
      files: audioFiles,
      records: downloads,
      settings,
      entitlement,
      connection,
      getDownloadUrl: (track) => getAudioUrl(mediaUrl, track.objectKey),
    }),
  );

  useEffect(() => queue.start(), [queue]);

  return <DownloadsContext value={queue}>{children}</DownloadsContext>;
}

export function useDownloadQueue(): DownloadQueue {
  return useRequiredContext(DownloadsContext, 'DownloadsContext');
}
