import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Settings } from '@/lib/settings/settings';
import type { KeyValueStorage } from './key-value-storage';
import { createMigratingStorage } from './migrating-storage';
import { loadPersistedStore, type PersistedStore, type StorageFailure } from './persisted-store';
import { RECORD_FORMATS, type RecordFormat } from './record-formats';

type RecordFormats = typeof RECORD_FORMATS;

/** Everything the user has stored. Each `replaceState` is written to the device at once. */
export type UserData = {
  [Name in keyof RecordFormats]: PersistedStore<RecordFormats[Name]['defaultValue']>;
};

interface UserDataOptions {
  /** Holds the entitlement, because AsyncStorage is part of the system backup. */
  secureStorage: KeyValueStorage;
  defaultSettings: Settings;
  onFailure(failure: StorageFailure): void;
}

export async function loadUserData({
  secureStorage,
  defaultSettings,
  onFailure,
}: UserDataOptions): Promise<UserData> {
  function loadStore<Value>(
    format: RecordFormat<Value>,
    storage: KeyValueStorage = AsyncStorage,
  ): Promise<PersistedStore<Value>> {
    return loadPersistedStore(storage, format, onFailure);
  }

  // All reads start before the first is awaited.
  const favorites = loadStore(RECORD_FORMATS.favorites);
  const position = loadStore(RECORD_FORMATS.position);
  const progress = loadStore(RECORD_FORMATS.progress);
  const settings = loadStore({ ...RECORD_FORMATS.settings, defaultValue: defaultSettings });
  const entitlement = loadStore(RECORD_FORMATS.entitlement, createMigratingStorage(secureStorage));
  const downloads = loadStore(RECORD_FORMATS.downloads);
  const recentQueries = loadStore(RECORD_FORMATS.recentQueries);
  const hasSeenReaderHint = loadStore(RECORD_FORMATS.hasSeenReaderHint);
  const userData = {
    favorites: await favorites,
    position: await position,
    progress: await progress,
    settings: await settings,
    entitlement: await entitlement,
    downloads: await downloads,
    recentQueries: await recentQueries,
    hasSeenReaderHint: await hasSeenReaderHint,
  };
  if (userData.progress.loadStatus === 'absent') initializeProgress(userData);
  return userData;
}

export function retryFailedWrites(userData: UserData): void {
  for (const store of Object.values(userData)) store.retryWrites();
}

/** Data from 1.0.0 has a position and no progress. Its poem must still resume from Section. */
function initializeProgress({ position, progress }: UserData): void {
  const storedPosition = position.getState();
  progress.replaceState(storedPosition ? [{ ...storedPosition, isFinished: false }] : []);
}
