import { createExpiringStore, type ExpiringValue } from '@/lib/store/expiring-store';
import type { ReadonlyStore, ValueStore } from '@/lib/store/store';
import { createFavorite, type Favorite, type FavoriteTarget, hasTarget } from './favorite';
import { type Removal, restoreFavorites } from './favorite-list';

export const UNDO_TIMEOUT_MS = 5000;

export interface FavoritesController {
  favorites: ReadonlyStore<Favorite[]>;
  /** The removals that `undoRemovals` reverts. Each removal restarts the timeout. */
  removals: ReadonlyStore<ExpiringValue<Removal[]> | null>;
  toggleFavorite(target: FavoriteTarget): void;
  removeFavorite(favoriteId: string): void;
  undoRemovals(): void;
}

export function createFavoritesController(
  favorites: ValueStore<Favorite[]>,
  createId: () => string,
): FavoritesController {
  const removals = createExpiringStore<Removal[]>(UNDO_TIMEOUT_MS);

  function getRemovals(): Removal[] {
    return removals.getState()?.value ?? [];
  }

  function toggleFavorite(target: FavoriteTarget): void {
    const savedFavorites = favorites.getState().filter((favorite) => hasTarget(favorite, target));
    // Ranges that were clamped to a shortened poem can be equal, so there may be several.
    for (const { id } of savedFavorites) removeFavorite(id);
    if (savedFavorites.length > 0) return;
    const favorite = createFavorite(target, createId(), new Date().toISOString());
    favorites.replaceState(favorites.getState().concat(favorite));
  }

  function removeFavorite(favoriteId: string): void {
    const index = favorites.getState().findIndex(({ id }) => id === favoriteId);
    const favorite = favorites.getState()[index];
    if (!favorite) return;
    favorites.replaceState(favorites.getState().filter((other) => other !== favorite));
    removals.setValue([...getRemovals(), { favorite, index, removedAt: new Date().toISOString() }]);
  }

  function undoRemovals(): void {
    favorites.replaceState(restoreFavorites(favorites.getState(), getRemovals()));
    removals.clearValue();
  }

  return { favorites, removals, toggleFavorite, removeFavorite, undoRemovals };
}
