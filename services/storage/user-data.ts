import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { Download } from '@/lib/downloads/download';
import type { Favorite } from '@/lib/favorites/favorite';
import { reconcileFavorites } from '@/lib/favorites/favorite-list';
import { type ReadingPosition, reconcilePosition } from '@/lib/reading/reading-position';
import type { RecentQuery } from '@/lib/search/recent-queries';
import type { Settings } from '@/lib/settings/settings';
import type { ValueStore } from '@/lib/store/store';
import { loadPersistedStore, type StorageFailureListener } from './persisted-store';
import { RECORD_FORMATS } from './record-formats';

/** Everything the user has stored. Each `replaceState` is written to the device at once. */
export interface UserData {
  favorites: ValueStore<Favorite[]>;
  position: ValueStore<ReadingPosition | null>;
  settings: ValueStore<Settings>;
  entitlement: ValueStore<Entitlement>;
  downloads: ValueStore<Download[]>;
  recentQueries: ValueStore<RecentQuery[]>;
  hasSeenReaderHint: ValueStore<boolean>;
}

export async function loadUserData(
  book: Book,
  onFailure: StorageFailureListener,
): Promise<UserData> {
  const [favorites, position, settings, entitlement, downloads, recentQueries, hasSeenReaderHint] =
    await Promise.all([
      loadPersistedStore(RECORD_FORMATS.favorites, onFailure, (value) =>
        reconcileFavorites(book, value),
      ),
      loadPersistedStore(RECORD_FORMATS.position, onFailure, (value) =>
        reconcilePosition(book, value),
      ),
      loadPersistedStore(RECORD_FORMATS.settings, onFailure),
      loadPersistedStore(RECORD_FORMATS.entitlement, onFailure),
      loadPersistedStore(RECORD_FORMATS.downloads, onFailure),
      loadPersistedStore(RECORD_FORMATS.recentQueries, onFailure),
      loadPersistedStore(RECORD_FORMATS.hasSeenReaderHint, onFailure),
    ]);
  return {
    favorites,
    position,
    settings,
    entitlement,
    downloads,
    recentQueries,
    hasSeenReaderHint,
  };
}
