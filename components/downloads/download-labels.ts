import type { DownloadView } from '@/hooks/use-download';
import { t } from '@/locales/i18n';

export function formatPercent(percent: number): string {
  return t('downloads.percent', { percent });
}

export function formatSize(bytes: number): string {
  const kilobytes = Math.round(bytes / 1000);
  if (kilobytes < 1000) return t('downloads.kilobytes', { size: kilobytes });
  const megabytes = Math.round(kilobytes / 100) / 10;
  return t('downloads.megabytes', { size: megabytes < 100 ? megabytes : Math.round(megabytes) });
}

export function formatDownloadStatus({ status, percent, error }: DownloadView): string {
  if (status === 'failed' && error) return t(`downloads.error.${error}`);
  return t(`downloads.status.${status}`, { percent: formatPercent(percent) });
}
