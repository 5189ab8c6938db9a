import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { FavoriteList } from '@/components/favorites/FavoriteList';
import { NoFavorites } from '@/components/favorites/NoFavorites';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toolbar } from '@/components/ui/Toolbar';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import {
  type FavoriteFilter,
  listNewestFirst,
  reconcileFavorites,
} from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';

const FILTERS: FavoriteFilter[] = ['all', 'poem', 'couplets'];

export function FavoritesScreen(): ReactNode {
  const favorites = reconcileFavorites(useBook(), useStore(useFavoritesController().favorites));
  const [filter, setFilter] = useState<FavoriteFilter>('all');
  const listedFavorites = listNewestFirst(favorites, filter);
  const hasFavorites = favorites.length > 0;
  const subtitle = hasFavorites ? t('favorites.total', { total: favorites.length }) : undefined;
  return (
    <Screen header={<Header title={t('favorites.title')} subtitle={subtitle} />}>
      {hasFavorites && (
        <Toolbar>
          <SegmentedControl
            options={FILTERS}
            selectedOption={filter}
            getLabel={(option) => t(`favorites.filter.${option}`)}
            onSelect={setFilter}
          />
        </Toolbar>
      )}
      {listedFavorites.length > 0 ? (
        <FavoriteList key={filter} favorites={listedFavorites} />
      ) : (
        <NoFavorites filter={hasFavorites ? filter : 'all'} />
      )}
    </Screen>
  );
}
