import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui/List';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import type { FavoriteMatch, FilterResult } from '@/lib/favorites/favorite-filter';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { SPACING } from '@/theme/tokens';
import { FavoriteCard } from './FavoriteCard';

interface FavoriteListProps extends FilterResult {
  onOpenMenu(item: ListedFavorite): void;
}

export function FavoriteList({ matches, appliedQuery, onOpenMenu }: FavoriteListProps): ReactNode {
  const listRef = useScrollReset<FavoriteMatch>(appliedQuery);
  return (
    <List
      ref={listRef}
      hasMargins
      data={matches}
      keyExtractor={({ item }) => item.favorite.id}
      renderItem={({ item: match }) => (
        <View style={styles.row}>
          <FavoriteCard {...match} query={appliedQuery} onOpenMenu={onOpenMenu} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
});
