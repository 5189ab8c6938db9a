import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBackHandler } from '@/hooks/use-back-handler';
import { formatRange } from '@/lib/book/book-labels';
import type { CoupletRange } from '@/lib/reading/couplet-range';
import { t } from '@/locales/i18n';

interface SelectionHeaderProps {
  range: CoupletRange;
  onCancel(): void;
}

export function SelectionHeader({ range, onCancel }: SelectionHeaderProps): ReactNode {
  const title = formatRange(range);
  useBackHandler(onCancel);
  useAnnouncement(title);

  return (
    <Header
      title={title}
      subtitle={t('selection.hint')}
      leading={<IconButton icon="close" label={t('selection.cancel')} onPress={onCancel} />}
    />
  );
}
