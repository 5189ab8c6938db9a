import AsyncStorage from '@react-native-async-storage/async-storage';
import { book, freePoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  createPoemFavorite,
  createRangeFavorite,
  createSettings,
} from '@/__tests__/support/stored-data';
import { RECORD_FORMATS } from '@/services/storage/record-formats';
import { loadUserData } from '@/services/storage/user-data';

const FAVORITES_KEY = RECORD_FORMATS.favorites.key;
const validFavorite = createPoemFavorite(freePoem);
const validText = JSON.stringify({ version: 1, data: [validFavorite] });
const truncatedText = validText.slice(0, -9);
const onFailure = jest.fn();

function flushWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function loadWithText(key: string, storedText: string) {
  await AsyncStorage.multiSet([[key, storedText]]);
  const userData = await loadUserData(book, onFailure);
  await flushWrites();
  return userData;
}

async function readBackupTexts() {
  const backupKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.backup.'));
  return Promise.all(backupKeys.map((key) => AsyncStorage.getItem(key)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('a fresh install loads without a write or a failure', async () => {
  await loadUserData(book, onFailure);
  await flushWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  ['truncated JSON', truncatedText],
  ['a newer format version', JSON.stringify({ version: 2, data: [validFavorite] })],
  ['a list with an invalid record', JSON.stringify({ version: 1, data: [validFavorite, {}] })],
])('%s is copied to a backup key', async (_kind, storedText) => {
  await loadWithText(FAVORITES_KEY, storedText);

  expect(await readBackupTexts()).toEqual([storedText]);
});

test('an unreadable value is reported on one launch only', async () => {
  await loadWithText(FAVORITES_KEY, truncatedText);

  await loadUserData(book, onFailure);

  expect(onFailure.mock.calls).toEqual([['invalid']]);
});

test('an unreadable value is not overwritten when its backup fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await loadWithText(FAVORITES_KEY, truncatedText);

  expect(await AsyncStorage.getItem(FAVORITES_KEY)).toBe(truncatedText);
});

test('loading discards only the invalid record', async () => {
  const invalidFavorite = { ...createRangeFavorite(freePoem, 3), fromIndex: 7 };
  const storedText = JSON.stringify({ version: 1, data: [invalidFavorite, validFavorite] });

  const { favorites } = await loadWithText(FAVORITES_KEY, storedText);

  expect(favorites.getState()).toEqual([validFavorite]);
});

test('loading discards only the invalid setting', async () => {
  const data = createSettings({ theme: 'night', fontSize: 99 });

  const { settings } = await loadWithText(
    RECORD_FORMATS.settings.key,
    JSON.stringify({ version: 1, data }),
  );

  expect(settings.getState()).toEqual(createSettings({ theme: 'night' }));
});

describe('after a failed read', () => {
  beforeEach(async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
    const { favorites } = await loadWithText(FAVORITES_KEY, validText);
    favorites.replaceState([createPoemFavorite(shortPoem)]);
    await flushWrites();
  });

  test('a change does not overwrite the stored value', async () => {
    expect(await AsyncStorage.getItem(FAVORITES_KEY)).toBe(validText);
  });

  test('the read and each unsaved change are reported', () => {
    expect(onFailure.mock.calls).toEqual([['read'], ['read']]);
  });
});

test('a failed write does not block the next one', async () => {
  const { favorites } = await loadUserData(book, onFailure);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  favorites.replaceState([]);
  favorites.replaceState([validFavorite]);
  await flushWrites();

  expect(onFailure.mock.calls).toEqual([['write']]);
  expect(await AsyncStorage.getItem(FAVORITES_KEY)).toBe(validText);
});

test('a write starts only after the previous one has finished', async () => {
  const { favorites } = await loadUserData(book, onFailure);
  jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(new Promise(() => {}));

  favorites.replaceState([]);
  favorites.replaceState([validFavorite]);
  await flushWrites();

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});
