import type { ReactNode } from 'react';
import { PillButton } from '@/components/ui/PillButton';
import { useBook } from '@/contexts/BookContext';
import { useListeningController } from '@/contexts/PlaybackContext';
import type { Section } from '@/lib/book/book-package';
import { listSectionTracks } from '@/lib/playback/section-tracks';
import { t } from '@/locales/i18n';

export function PlaySectionButton({ section }: { section: Section }): ReactNode {
  const book = useBook();
  const { playSection } = useListeningController();
  if (listSectionTracks(book, section).length === 0) return null;
  return (
    <PillButton
      icon="play"
      label={section.order === 0 ? t('playback.playPreface') : t('playback.playChapter')}
      onPress={() => playSection(section)}
    />
  );
}
