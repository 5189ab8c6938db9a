import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { t } from '@/locales/i18n';
import type { Sharing } from '@/services/sharing/sharing';

/** Share and Copy, each reporting its outcome in a notice. The promises never reject. */
export function useTextActions(): Sharing {
  const { sharing } = useServices();
  const showNotice = useShowNotice();
  return {
    shareText: (text) =>
      sharing.shareText(text).catch(() => showNotice(t('selection.shareFailed'))),
    copyText: (text) =>
      sharing.copyText(text).then(
        () => showNotice(t('selection.copied')),
        () => showNotice(t('selection.copyFailed')),
      ),
  };
}
