import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/locales/i18n';

const CONTINUE_DELAY_MS = 2000;

export function PurchaseSuccess({ onContinue }: { onContinue(): void }): ReactNode {
  const handleTimeout = useEffectEvent(onContinue);
  useAnnouncement(t('unlock.successTitle'));

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CONTINUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <EmptyState
      icon="checkmark"
      title={t('unlock.successTitle')}
      message={t('unlock.successMessage')}
    >
      <Button label={t('unlock.continue')} onPress={onContinue} />
    </EmptyState>
  );
}
