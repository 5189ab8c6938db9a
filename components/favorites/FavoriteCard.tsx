import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { Highlights } from '@/components/book/Highlights';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { formatCoupletId } from '@/lib/book/book';
import { createRange } from '@/lib/book/couplet-range';
import type { FavoriteMatch } from '@/lib/favorites/favorite-filter';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { hasNote } from '@/lib/favorites/note';
import {
  findCoupletHighlights,
  findTextHighlights,
  matchesOnlySecondHemistich,
} from '@/lib/search/highlight';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';
import { formatFavoriteLocation, formatFavoriteName } from './favorite-labels';
import { NotePreview } from './NotePreview';

interface FavoriteCardProps extends FavoriteMatch {
  query: string;
  onOpenMenu(item: ListedFavorite): void;
}

export function FavoriteCard({
  item,
  coupletIndex,
  query,
  onOpenMenu,
}: FavoriteCardProps): ReactNode {
  const navigation = useNavigation();
  const book = useBook();
  const { removeFavorite } = useFavoritesController();
  const { favorite, poem, range } = item;
  const { note = '' } = favorite;
  const couplet = book.getCouplet(formatCoupletId(poem.id, coupletIndex ?? range?.fromIndex ?? 0));
  const highlights = findCoupletHighlights(couplet, query);
  const nameHighlights = findTextHighlights(poem.name, query);
  const { first, second } = useVisibleCouplet(couplet);
  const isLocked = second === null;
  const isMatchHidden = isLocked && matchesOnlySecondHemistich(couplet, highlights);
  const name = formatFavoriteName(item);

  function openReader(): void {
    const matchedRange = coupletIndex === undefined ? null : createRange(coupletIndex);
    navigation.navigate('Reader', { poemId: poem.id, lookup: { range: range ?? matchedRange } });
  }

  return (
    // The key resets the swipe state when the list recycles this row for another favorite.
    <SwipeToDelete key={favorite.id} onDelete={() => removeFavorite(favorite.id)}>
      <Card>
        <Control
          label={joinLabels(
            name,
            book.getSection(poem.sectionId).label,
            first,
            second,
            isMatchHidden && t('book.inSecondHemistich'),
            isLocked && t('common.locked'),
            hasNote(favorite) && joinLabels(t('favorites.note.title'), note),
          )}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => removeFavorite(favorite.id)}
          onPress={openReader}
          style={styles.content}
        >
          {range === null && (
            <AppText variant="bodyStrong">
              <Highlights text={poem.name} spans={nameHighlights} />
            </AppText>
          )}
          <CoupletQuote couplet={couplet} highlights={highlights} />
          {isMatchHidden && (
            <AppText variant="captionStrong" color="accentText">
              {t('book.inSecondHemistich')}
            </AppText>
          )}
          {hasNote(favorite) && <NotePreview note={note} query={query} />}
          <View style={styles.footer}>
            {isLocked && <Icon name="lock-closed" size={14} color="accentText" />}
            <AppText variant="caption" color="textSubtle" style={styles.location}>
              <Highlights
                text={formatFavoriteLocation(book, item)}
                spans={range ? nameHighlights : []}
              />
            </AppText>
          </View>
        </Control>
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="textMuted"
            label={t('favorites.menu', { name })}
            onPress={() => onOpenMenu(item)}
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
    paddingEnd: SPACING.xxxl,
  },
  location: { flex: 1 },
  // A sibling of the card's control, because a screen reader cannot reach a nested one.
  menuButton: { position: 'absolute', bottom: 0, end: SPACING.xs },
});
