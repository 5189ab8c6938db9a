import type { DownloadView } from '@/hooks/use-download';
import { t } from '@/locales/i18n';

export function formatPercent(progress: number): string {
  return t('downloads.percent', { percent: Math.round(progress * 100) });
}

export function formatSize(bytes: number): string {
  const kilobytes = Math.round(bytes / 1000);
  if (kilobytes < 1000) return t('downloads.kilobytes', { size: kilobytes });
  return t('downloads.megabytes', { size: Math.round(kilobytes / 100) / 10 });
}

export function formatDownloadStatus({ status, progress, error }: DownloadView): string {
  if (status === 'failed' && error) return t(`downloads.error.${error}`);
  return t(`downloads.status.${status}`, { percent: formatPercent(progress) });
}
