import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { t } from '@/locales/i18n';

export function DeleteAllSheet({ onClose }: { onClose(): void }): ReactNode {
  const queue = useDownloadQueue();

  function deleteAllDownloads(): void {
    queue.removeAll();
    onClose();
  }

  return (
    <Sheet title={t('downloads.confirmTitle')} onClose={onClose}>
      <AppText color="textMuted">{t('downloads.confirmMessage')}</AppText>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('downloads.confirmDelete')}
        onPress={deleteAllDownloads}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
