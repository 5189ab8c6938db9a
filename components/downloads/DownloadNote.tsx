import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useDownload } from '@/hooks/use-download';
import { formatDownloadStatus } from './download-labels';

/** Explains an unfinished download beside its `DownloadButton`. */
export function DownloadNote({ audioId }: { audioId: string }): ReactNode {
  const download = useDownload(audioId);
  if (download.status === 'none' || download.status === 'done') return null;
  return (
    <AppText variant="caption" color={download.status === 'failed' ? 'danger' : 'accentText'}>
      {formatDownloadStatus(download)}
    </AppText>
  );
}
