import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, useColorScheme } from 'react-native';
import { App } from '@/app/App';
import { createFakeBilling } from '@/dev/stand-ins/fake-billing';
import type { BookPackage } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import { createValueStore } from '@/lib/store/store';
import { RECORD_FORMATS } from '@/services/storage/record-formats';
import { deviceSecureStorage } from '@/services/storage/secure-storage';
import { createFakeAudioFiles } from './fake-audio-files';
import { createFakeAudioPlayer } from './fake-audio-player';
import { createFakeBackupFiles } from './fake-backup-files';
import { secureItems } from './fake-secure-store';
import { bookPackage } from './sample-content';
import { createStoredEntries, type StoredData } from './stored-data';

export const MEDIA_URL = 'http://127.0.0.1';

type Listener = (event?: unknown) => unknown;

const backListeners = new Set<Listener>();
const appStateListeners = new Set<Listener>();

function createSubscriber(listeners: Set<Listener>) {
  return (_eventName: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscriber(backListeners));
  jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(appStateListeners));
  jest.mocked(useColorScheme).mockReturnValue('light');
  setFontScale(1);
  await AsyncStorage.clear();
  secureItems.clear();
});

export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}

export function createFakeServices() {
  return {
    mediaUrl: MEDIA_URL,
    billing: createFakeBilling(),
    connection: createValueStore<Connection>('wifi'),
    audioPlayer: createFakeAudioPlayer(),
    audioFiles: createFakeAudioFiles(),
    backupFiles: createFakeBackupFiles(),
    secureStorage: deviceSecureStorage,
    sharing: {
      shareText: jest.fn().mockResolvedValue(null),
      copyText: jest.fn().mockResolvedValue(null),
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderOptions {
  book?: BookPackage;
  services?: FakeServices;
  storedData?: StoredData;
}

export async function renderApp({
  book = bookPackage,
  services = createFakeServices(),
  storedData = {},
}: RenderOptions = {}) {
  await AsyncStorage.multiSet(createStoredEntries(storedData));
  render(<App book={book} services={services} />);
  await advanceTimers();
  return services;
}

/** Mounts the app again on what was stored before the unmount, as after the process is killed. */
export async function restartApp(options?: RenderOptions) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await unmountApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
  return renderApp(options);
}

export async function uninstallApp() {
  await unmountApp();
  await AsyncStorage.clear();
  secureItems.clear();
}

async function unmountApp() {
  screen.unmount();
  await advanceTimers();
}

/** Also settles pending promises. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event from outside React, such as a change in a fake service. */
export async function emitEvent(callback: () => unknown) {
  await act(async () => {
    callback();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function pressAndroidBack() {
  return emitEvent(() => [...backListeners].reverse().some((listener) => listener()));
}

export function setAppState(appState: 'active' | 'background') {
  return emitEvent(() => [...appStateListeners].map((listener) => listener(appState)));
}

export async function readStoredValue(name: keyof StoredData) {
  const storage = name === 'entitlement' ? deviceSecureStorage : AsyncStorage;
  const storedText = await storage.getItem(RECORD_FORMATS[name].key);
  return storedText === null ? undefined : JSON.parse(storedText).data;
}
