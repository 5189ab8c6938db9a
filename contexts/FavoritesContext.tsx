import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { type FavoriteTarget, hasTarget } from '@/lib/favorites/favorite';
import {
  createFavoritesController,
  type FavoritesController,
} from '@/lib/favorites/favorites-controller';
import { createRecordId } from '@/services/storage/record-id';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const FavoritesContext = createContext<FavoritesController | null>(null);

export function FavoritesProvider({ children }: PropsWithChildren): ReactNode {
  const { favorites } = useUserData();
  const [controller] = useState(() => createFavoritesController(favorites, createRecordId));
  return <FavoritesContext value={controller}>{children}</FavoritesContext>;
}

export function useFavoritesController(): FavoritesController {
  return useRequiredContext(FavoritesContext, 'FavoritesContext');
}

export function useIsFavorite(target: FavoriteTarget): boolean {
  return useStore(useFavoritesController().favorites, (favorites) =>
    favorites.some((favorite) => hasTarget(favorite, target)),
  );
}
