import type { Book } from '@/lib/book/book';
import { formatRange } from '@/lib/book/book-labels';
import type { Favorite } from '@/lib/favorites/favorite';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { hasNote } from '@/lib/favorites/note';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

export function formatFavoriteName({ poem, range }: ListedFavorite): string {
  return joinLabels(poem.name, range ? formatRange(range) : t('favorites.wholePoem'));
}

/** The last line of a card. That of a range starts with the poem's name. */
export function formatFavoriteLocation(book: Book, { poem, range }: ListedFavorite): string {
  const sectionLabel = book.getSection(poem.sectionId).label;
  if (range) return joinLabels(poem.name, sectionLabel, formatRange(range));
  const coupletCount = t('book.coupletCount', { total: poem.coupletIds.length });
  return joinLabels(t('favorites.wholePoem'), sectionLabel, coupletCount);
}

export function formatRemovalMessage(removedFavorites: Favorite[]): string {
  const total = removedFavorites.length;
  const noteCount = removedFavorites.filter(hasNote).length;
  if (total === 1) return t(noteCount === 0 ? 'favorites.removed' : 'favorites.removedWithNote');
  return noteCount === 0
    ? t('favorites.removedSeveral', { total })
    : t('favorites.removedSeveralWithNotes', { total, noteCount });
}
