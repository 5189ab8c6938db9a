import { randomUUID } from 'node:crypto';
import { createBackupController } from '@/lib/backup/backup-controller';
import type { Favorite } from '@/lib/favorites/favorite';
import { createFavoritesController } from '@/lib/favorites/favorites-controller';
import { createValueStore } from '@/lib/store/store';
import { createFakeBackupFiles } from './fake-backup-files';
import { book, lockedPoem } from './sample-content';
import { createPoemFavorite, type StoredData } from './stored-data';

export function createStores({ favorites = [], progress = [], position = null }: StoredData = {}) {
  return {
    favorites: createValueStore(favorites),
    progress: createValueStore(progress),
    position: createValueStore(position),
  };
}

/** The favorites and backup controllers of one phone. */
export function createPhone({ favorites, progress, position } = createStores()) {
  const files = createFakeBackupFiles();
  const onStorageFull = jest.fn();
  const controller = createFavoritesController({
    book,
    favorites,
    createId: randomUUID,
    onStorageFull,
  });
  const backup = createBackupController({
    book,
    files,
    favoritesController: controller,
    progress,
    position,
    loadFailure: null,
  });
  return {
    ...controller,
    ...backup,
    files,
    onStorageFull,
    getFavorites: favorites.getState,
    getRemovals: () => controller.removals.getState()?.value ?? [],
    getStoredData: () => ({
      favorites: favorites.getState(),
      progress: progress.getState(),
      position: position.getState(),
    }),
    async exportText() {
      await backup.exportBackup();
      return files.getSharedText();
    },
    importContent(content: string | Uint8Array) {
      files.selectFile(content);
      return backup.importBackup();
    },
  };
}

export function createPhoneWithFavorites(...favorites: Favorite[]) {
  return createPhone(createStores({ favorites }));
}

/** Appends a favorite whose note brings the list's JSON to `freeBytes` below 2 MB. */
export function fillStorage(favorites: Favorite[], freeBytes: number) {
  const createList = (note: string) => [...favorites, { ...createPoemFavorite(lockedPoem), note }];
  const noteBytes = 2_000_000 - freeBytes - Buffer.byteLength(JSON.stringify(createList('')));
  return createList('ب'.repeat(Math.floor(noteBytes / 2)) + '.'.repeat(noteBytes % 2));
}

export function createBackupText(content: Record<string, unknown> = {}) {
  const emptyBackup = { format: 'toranj-backup', version: 1, favorites: [], progress: [] };
  return JSON.stringify({ ...emptyBackup, position: null, ...content });
}
