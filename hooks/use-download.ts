import { useStore } from 'zustand';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useServices } from '@/contexts/ServicesContext';
import type { DownloadError } from '@/lib/downloads/download';
import { type DownloadStatus, getDownloadStatus } from '@/lib/downloads/download-status';
import { useSetting } from './use-setting';

export interface DownloadView {
  status: DownloadStatus;
  progress: number;
  error: DownloadError | null;
}

export function useDownload(audioId: string): DownloadView {
  const download = useStore(useDownloadQueue(), (downloads) => downloads.get(audioId));
  const connection = useStore(useServices().connection);
  const [wifiOnly] = useSetting('wifiOnly');
  return {
    status: getDownloadStatus(download, connection, wifiOnly),
    progress: download?.progress ?? 0,
    error: download?.error ?? null,
  };
}
