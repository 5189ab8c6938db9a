import type { ReactNode } from 'react';
import { t } from '@/locales/i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after a confirmation too. */
  onClose(): void;
}

/** The confirm step of a deletion that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  function confirmDeletion(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <Button
        variant="danger"
        icon="trash-outline"
        label={confirmLabel}
        onPress={confirmDeletion}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
