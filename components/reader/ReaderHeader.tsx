import { type ReactNode, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { PoemFavoriteButton } from '@/components/favorites/PoemFavoriteButton';
import { AppText } from '@/components/ui/AppText';
import { HeaderBar } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useBook } from '@/contexts/BookContext';
import type { ListScroll } from '@/hooks/use-list-scroll';
import { useSetting } from '@/hooks/use-setting';
import { useTextActions } from '@/hooks/use-text-actions';
import { formatShortLocation } from '@/lib/book/book-labels';
import type { Couplet, Poem } from '@/lib/book/book-package';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

// In a narrower header, or with a longer name, the name takes both lines.
const MIN_SUBTITLE_WIDTH = 360;
const MAX_ONE_LINE_LENGTH = 17;

interface ReaderHeaderProps {
  poem: Poem;
  list: ListScroll<Couplet>;
  onOpenAppearance(): void;
}

export function ReaderHeader({ poem, list, onOpenAppearance }: ReaderHeaderProps): ReactNode {
  const book = useBook();
  const { shareText } = useTextActions();
  const [showMeanings, setShowMeanings] = useSetting('showMeanings');
  return (
    <HeaderBar titles={<ReaderTitles poem={poem} list={list} />}>
      <PillButton
        label={t('reader.meanings')}
        variant={showMeanings ? 'filled' : 'muted'}
        aria-selected={showMeanings}
        accessibilityHint={t('reader.meaningsHint')}
        onPress={() => setShowMeanings(!showMeanings)}
      />
      <IconButton icon="text-outline" label={t('reader.appearance')} onPress={onOpenAppearance} />
      <IconButton
        icon="share-social-outline"
        size={22}
        label={t('reader.sharePoem')}
        onPress={() => shareText(formatShareText(book, poem))}
      />
      <PoemFavoriteButton poem={poem} />
    </HeaderBar>
  );
}

/** Shows the poem's name only after the poem's own heading has scrolled away. */
function ReaderTitles({ poem, list }: Pick<ReaderHeaderProps, 'poem' | 'list'>): ReactNode {
  const book = useBook();
  const { width, fontScale } = useWindowDimensions();
  const isHeadingHidden = useSyncExternalStore(list.subscribe, () => {
    const { offset, getRowBounds } = list.getGeometry();
    return offset > Math.max(0, getRowBounds(0).top - SPACING.lg);
  });
  const section = book.getSection(poem.sectionId);

  if (!isHeadingHidden) {
    return (
      <AppText variant="detail" color="textMuted" isCompact numberOfLines={2}>
        {formatShortLocation(book, poem)}
      </AppText>
    );
  }
  const isNarrow = width / fontScale < MIN_SUBTITLE_WIDTH;
  if (isNarrow || poem.name.length > MAX_ONE_LINE_LENGTH) {
    return (
      <AppText
        role="heading"
        variant={isNarrow ? 'captionStrong' : 'label'}
        isCompact
        numberOfLines={2}
      >
        {poem.name}
      </AppText>
    );
  }
  return (
    <>
      <AppText role="heading" variant="bodyBold" isCompact>
        {poem.name}
      </AppText>
      <AppText variant="caption" color="textSubtle" isCompact>
        {t('reader.subtitle', {
          section: section.label,
          number: poem.order + 1,
          total: section.poemIds.length,
        })}
      </AppText>
    </>
  );
}
