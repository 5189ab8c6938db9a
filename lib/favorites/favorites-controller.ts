import type { Book } from '@/lib/book/book';
import { createExpiringStore, type ExpiringValue } from '@/lib/store/expiring-store';
import { fitsStorageLimit } from '@/lib/store/storage-limit';
import type { ReadonlyStore, ValueStore } from '@/lib/store/store';
import {
  createFavorite,
  type Favorite,
  type FavoriteTarget,
  getTargetKey,
  isDisplayedAs,
  type PortableFavorite,
} from './favorite';
import { mergeFavorites } from './merge-favorites';
import { countCharacters, fitsJoinedNoteLimit, getNoteLimit, replaceNote } from './note';

export const UNDO_TIMEOUT_MS = 5000;

export type NoteResult = 'accepted' | 'tooLong' | 'storageFull';

/** `addedFavorites` are the records with new targets. */
type ImportResult = { addedFavorites: Favorite[] } | { failure: LimitFailure };

export type LimitFailure = 'noteTooLong' | 'storageFull';

/** A command that would exceed a limit changes nothing. */
export interface FavoritesController {
  /** Unordered. Includes the favorites of poems that the package lacks. */
  favorites: ReadonlyStore<Favorite[]>;
  /** The records that `undoRemovals` restores. Each removal restarts the timeout. */
  removals: ReadonlyStore<ExpiringValue<Favorite[]> | null>;
  /** Saving a target whose removal is pending restores its record. */
  toggleFavorite(target: FavoriteTarget): void;
  removeFavorite(favoriteId: string): void;
  undoRemovals(): void;
  saveNote(favoriteId: string, note: string): NoteResult;
  importFavorites(importedFavorites: PortableFavorite[]): ImportResult;
}

interface FavoritesDependencies {
  book: Book;
  favorites: ValueStore<Favorite[]>;
  createId(): string;
  /** Called when the storage limit refuses `toggleFavorite` or `undoRemovals`. */
  onStorageFull(): void;
}

export function createFavoritesController({
  book,
  favorites,
  createId,
  onStorageFull,
}: FavoritesDependencies): FavoritesController {
  const removals = createExpiringStore<Favorite[]>(UNDO_TIMEOUT_MS);

  function toggleFavorite(target: FavoriteTarget): void {
    const poem = book.getPoem(target.poemId);
    // Several stored ranges can be clamped to the same displayed range.
    const isMatch = (favorite: Favorite): boolean => isDisplayedAs(favorite, poem, target.range);
    if (favorites.getState().some(isMatch)) removeFavorites(isMatch);
    else if (getRemovals().some(isMatch)) restoreFavorites(getRemovals().filter(isMatch));
    else addFavorite(target);
  }

  function addFavorite(target: FavoriteTarget): void {
    const favorite = createFavorite(target, createId(), new Date().toISOString());
    if (!tryWriteFavorites(favorites.getState().concat(favorite))) onStorageFull();
  }

  function removeFavorites(isMatch: (favorite: Favorite) => boolean): void {
    const removedFavorites = favorites.getState().filter(isMatch);
    if (removedFavorites.length === 0) return;
    favorites.replaceState(favorites.getState().filter((favorite) => !isMatch(favorite)));
    removals.setValue([...getRemovals(), ...removedFavorites]);
  }

  function restoreFavorites(removedFavorites: Favorite[]): void {
    const nextFavorites = favorites.getState().concat(removedFavorites);
    if (tryWriteFavorites(nextFavorites)) cancelRemovals(removedFavorites);
    else onStorageFull();
  }

  function saveNote(favoriteId: string, note: string): NoteResult {
    const favorite = favorites.getState().find(({ id }) => id === favoriteId);
    if (!favorite) throw new Error(`Unknown favoriteId ${favoriteId}`);
    if (countCharacters(note) > getNoteLimit(favorite.note ?? '')) return 'tooLong';
    const editedFavorites = favorites
      .getState()
      .map((other) => (other === favorite ? replaceNote(favorite, note) : other));
    return tryWriteFavorites(editedFavorites) ? 'accepted' : 'storageFull';
  }

  function importFavorites(importedFavorites: PortableFavorite[]): ImportResult {
    const additions = importedFavorites.map(({ createdAt, note = '', ...target }) =>
      replaceNote(createFavorite(target, createId(), createdAt), note),
    );
    const targetKeys = new Set(additions.map(getTargetKey));
    const isImported = (favorite: Favorite): boolean => targetKeys.has(getTargetKey(favorite));
    const restoredFavorites = getRemovals().filter(isImported);
    const storedFavorites = favorites.getState();
    const mergedFavorites = mergeFavorites(storedFavorites, [...restoredFavorites, ...additions]);
    if (!mergedFavorites.filter(isImported).every(fitsJoinedNoteLimit)) {
      return { failure: 'noteTooLong' };
    }
    if (!tryWriteFavorites(mergedFavorites)) return { failure: 'storageFull' };
    cancelRemovals(restoredFavorites);
    return { addedFavorites: mergedFavorites.slice(storedFavorites.length) };
  }

  function getRemovals(): Favorite[] {
    return removals.getState()?.value ?? [];
  }

  function cancelRemovals(restoredFavorites: Favorite[]): void {
    const remainingRemovals = getRemovals().filter((other) => !restoredFavorites.includes(other));
    if (remainingRemovals.length > 0) removals.updateValue(remainingRemovals);
    else removals.clearValue();
  }

  function tryWriteFavorites(nextFavorites: Favorite[]): boolean {
    const isWithinLimit = fitsStorageLimit(nextFavorites);
    if (isWithinLimit) favorites.replaceState(nextFavorites);
    return isWithinLimit;
  }

  return {
    favorites,
    removals,
    toggleFavorite,
    removeFavorite: (favoriteId) => removeFavorites(({ id }) => id === favoriteId),
    undoRemovals: () => restoreFavorites(getRemovals()),
    saveNote,
    importFavorites,
  };
}
