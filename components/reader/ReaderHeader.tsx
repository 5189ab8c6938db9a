import type { ReactNode } from 'react';
import { PoemFavoriteButton } from '@/components/favorites/PoemFavoriteButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useBook } from '@/contexts/BookContext';
import { useTextActions } from '@/hooks/use-text-actions';
import type { Poem } from '@/lib/book/book-package';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';

interface ReaderHeaderProps {
  poem: Poem;
  onOpenAppearance(): void;
}

export function ReaderHeader({ poem, onOpenAppearance }: ReaderHeaderProps): ReactNode {
  const book = useBook();
  const { shareText } = useTextActions();
  const section = book.getSection(poem.sectionId);
  const subtitle = t('reader.subtitle', {
    section: section.label,
    number: poem.order + 1,
    total: section.poemIds.length,
  });
  return (
    <Header title={poem.title} subtitle={subtitle}>
      <IconButton icon="text-outline" label={t('reader.appearance')} onPress={onOpenAppearance} />
      <IconButton
        icon="share-social-outline"
        size={22}
        label={t('reader.sharePoem')}
        onPress={() => shareText(formatShareText(book, poem))}
      />
      <PoemFavoriteButton poem={poem} />
    </Header>
  );
}
