import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
import { type Favorite, isDisplayedAs } from '@/lib/favorites/favorite';
import { type ListedFavorite, listFavorites } from '@/lib/favorites/favorite-list';
import {
  createFavoritesController,
  type FavoritesController,
} from '@/lib/favorites/favorites-controller';
import { MAX_STORED_MEGABYTES } from '@/lib/store/storage-limit';
import { t } from '@/locales/i18n';
import { createRecordId } from '@/services/storage/record-id';
import { useBook } from './BookContext';
import { useShowNotice } from './NoticeContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const FavoritesContext = createContext<FavoritesController | null>(null);

export function FavoritesProvider({ children }: PropsWithChildren): ReactNode {
  const book = useBook();
  const { favorites } = useUserData();
  const showNotice = useShowNotice();
  const [controller] = useState(() =>
    createFavoritesController({
      book,
      favorites,
      createId: createRecordId,
      onStorageFull: () =>
        showNotice(t('favorites.storageFull', { megabytes: MAX_STORED_MEGABYTES })),
    }),
  );
  return <FavoritesContext value={controller}>{children}</FavoritesContext>;
}

export function useFavoritesController(): FavoritesController {
  return useRequiredContext(FavoritesContext, 'FavoritesContext');
}

export function useListedFavorites(): ListedFavorite[] {
  return listFavorites(useBook(), useStore(useFavoritesController().favorites));
}

/** Returns the favorite that is displayed as `range` of `poem`. A null `range` is the whole poem. */
export function useFavorite(poem: Poem, range: CoupletRange | null): Favorite | undefined {
  return useStore(useFavoritesController().favorites, (favorites) =>
    favorites.find((favorite) => isDisplayedAs(favorite, poem, range)),
  );
}
