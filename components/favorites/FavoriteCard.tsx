import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Control } from '@/components/ui/Control';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { formatCoupletId } from '@/lib/book/book';
import { formatPoemLocation, formatRange } from '@/lib/book/book-labels';
import { type Favorite, getFavoriteTarget } from '@/lib/favorites/favorite';
import { getRangeLength } from '@/lib/reading/couplet-range';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';

export function FavoriteCard({ favorite }: { favorite: Favorite }): ReactNode {
  const navigation = useNavigation();
  const book = useBook();
  const { removeFavorite } = useFavoritesController();
  const { poemId, range } = getFavoriteTarget(favorite);
  const poem = book.getPoem(poemId);
  const couplet = book.getCouplet(formatCoupletId(poemId, range?.fromIndex ?? 0));
  const { first, second } = useVisibleCouplet(couplet);
  const isLocked = second === null;
  const location = formatPoemLocation(book, poem);
  const kind = range ? formatRange(range) : t('favorites.poemBadge');
  const otherCoupletCount = range ? getRangeLength(range) - 1 : 0;

  return (
    // The key resets the swipe state when the list recycles this row for another favorite.
    <SwipeToDelete key={favorite.id} onDelete={() => removeFavorite(favorite.id)}>
      <Card>
        <Control
          label={joinLabels(
            poem.title,
            kind,
            location,
            first,
            second,
            isLocked && t('common.locked'),
          )}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => removeFavorite(favorite.id)}
          onPress={() => navigation.navigate('Reader', { poemId, lookup: { range } })}
          style={styles.content}
        >
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText variant="bodyStrong">{poem.title}</AppText>
              <AppText variant="caption" color="textSubtle">
                {joinLabels(location, isLocked && range && kind)}
              </AppText>
            </View>
            {isLocked ? (
              <Badge icon="lock-closed" label={t('common.fullVersion')} />
            ) : (
              <Badge label={kind} />
            )}
          </View>
          <CoupletQuote couplet={couplet} hasBorder />
          {otherCoupletCount > 0 && (
            <AppText variant="caption" color="textSubtle">
              {t('favorites.moreCouplets', { total: otherCoupletCount })}
            </AppText>
          )}
        </Control>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
