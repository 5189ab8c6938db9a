import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { reportError } from '@/lib/errors/report-error';
import { t } from '@/locales/i18n';

interface TextActions {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** Share and Copy, each reporting its outcome in a notice. The promises never reject. */
export function useTextActions(): TextActions {
  const { sharing } = useServices();
  const showNotice = useShowNotice();

  async function shareText(text: string): Promise<void> {
    try {
      await sharing.shareText(text);
    } catch (error) {
      reportError('share text', error);
      showNotice(t('selection.shareFailed'));
    }
  }

  async function copyText(text: string): Promise<void> {
    try {
      await sharing.copyText(text);
      showNotice(t('selection.copied'));
    } catch (error) {
      reportError('copy text', error);
      showNotice(t('selection.copyFailed'));
    }
  }

  return { shareText, copyText };
}
