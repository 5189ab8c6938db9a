import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { deviceSecureStorage } from '@/services/storage/secure-storage';
import { loadUserData } from '@/services/storage/user-data';
import { secureItems } from './fake-secure-store';

export const onFailure = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  secureItems.clear();
});

export function flushWrites() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Stores `envelopes` by key in AsyncStorage, and loads the user data as a launch does. */
export async function launchStorage(envelopes: Record<string, unknown> = {}) {
  await flushWrites();
  await AsyncStorage.multiSet(
    Object.entries(envelopes).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
  );
  const userData = await loadUserData({
    secureStorage: deviceSecureStorage,
    defaultSettings: DEFAULT_SETTINGS,
    onFailure,
  });
  await flushWrites();
  return userData;
}
