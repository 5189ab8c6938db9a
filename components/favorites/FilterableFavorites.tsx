import { type ReactNode, useDeferredValue, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryInput } from '@/components/ui/QueryInput';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toolbar } from '@/components/ui/Toolbar';
import { useSearchIndex } from '@/contexts/BookContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import {
  createFavoriteIndexer,
  type FavoriteIndex,
  filterFavorites,
  type KindFilter,
} from '@/lib/favorites/favorite-filter';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';
import { FavoriteList } from './FavoriteList';
import { NoFavorites } from './NoFavorites';

const KIND_FILTERS: KindFilter[] = ['all', 'poem', 'couplets'];

interface FilterableFavoritesProps {
  items: ListedFavorite[];
  onOpenMenu(item: ListedFavorite): void;
}

/** Mount it only while there are favorites, so that its filters end with the last one. */
export function FilterableFavorites({ items, onOpenMenu }: FilterableFavoritesProps): ReactNode {
  const index = useFavoriteIndex(items);
  const [kind, setKind] = useState<KindFilter>('all');
  const [inputText, setInputText] = useState('');
  const result = filterFavorites(index, kind, useDeferredValue(inputText));
  const hasMatches = result.matches.length > 0;

  function clearFilters(): void {
    setKind('all');
    setInputText('');
  }

  return (
    <>
      <Toolbar>
        <QueryInput
          label={t('favorites.filter.field')}
          value={inputText}
          onChangeText={setInputText}
        />
        <SegmentedControl
          options={KIND_FILTERS}
          selectedOption={kind}
          getLabel={(option) => t(`favorites.kind.${option}`)}
          onSelect={setKind}
        />
      </Toolbar>
      {hasMatches && <FavoriteList key={kind} {...result} onOpenMenu={onOpenMenu} />}
      {!hasMatches &&
        (result.appliedQuery === '' ? (
          <NoFavorites kind={kind} />
        ) : (
          <NoMatches onClearFilters={clearFilters} />
        ))}
    </>
  );
}

/** A separate hook, so that React Compiler memoizes the index independently of the query. */
function useFavoriteIndex(items: ListedFavorite[]): FavoriteIndex {
  const { couplets } = useSearchIndex();
  const [indexFavorites] = useState(() => createFavoriteIndexer(couplets));
  return indexFavorites(items);
}

function NoMatches({ onClearFilters }: { onClearFilters(): void }): ReactNode {
  const title = t('favorites.filter.noMatchTitle');
  useAnnouncement(title);
  return (
    <ScrollPage>
      <EmptyState
        icon="search-outline"
        title={title}
        message={t('favorites.filter.noMatchMessage')}
      >
        <Button
          variant="secondary"
          label={t('favorites.filter.showAll')}
          onPress={onClearFilters}
        />
      </EmptyState>
    </ScrollPage>
  );
}
