import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useProgress, useProgressController } from '@/contexts/ProgressContext';
import { t } from '@/locales/i18n';

export function ClearProgressRow({ onPress }: { onPress(): void }): ReactNode {
  const hasProgress = useProgress((records) => records.length > 0);
  return (
    <ListRow
      title={t('settings.clearProgress.title')}
      trailing={<Icon name="trash-outline" size={20} color="textSubtle" />}
      disabled={!hasProgress}
      onPress={onPress}
    />
  );
}

export function ClearProgressSheet({ onClose }: { onClose(): void }): ReactNode {
  const progress = useProgressController();
  const showNotice = useShowNotice();

  function clearProgress(): void {
    progress.clearProgress();
    showNotice(t('settings.clearProgress.done'));
  }

  return (
    <ConfirmSheet
      title={t('settings.clearProgress.confirmTitle')}
      message={t('settings.clearProgress.confirmMessage')}
      confirmLabel={t('settings.clearProgress.confirm')}
      onConfirm={clearProgress}
      onClose={onClose}
    />
  );
}
