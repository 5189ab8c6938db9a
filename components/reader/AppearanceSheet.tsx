import type { ReactNode } from 'react';
import { FontPicker } from '@/components/settings/FontPicker';
import { FontSizeControl } from '@/components/settings/FontSizeControl';
import { MeaningFontControl } from '@/components/settings/MeaningFontControl';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/locales/i18n';

export function AppearanceSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title={t('reader.appearance')} hasClearBackdrop onClose={onClose}>
      <ThemePicker />
      <FontSizeControl />
      <FontPicker setting="verseFont" />
      <Card>
        <MeaningFontControl />
      </Card>
    </Sheet>
  );
}
