import { z } from 'zod';
import { reportError } from '@/lib/errors/report-error';
import { loadPersistedStore } from '@/services/storage/persisted-store';

const KEY = 'names';
const FORMAT = {
  key: KEY,
  migrations: [(data) => [...data, 'v2'], (data) => [...data, 'v3']],
  schema: z.array(z.string()),
  defaultValue: [],
};
const validText = encodeNames(['stored']);
const truncatedText = validText.slice(0, -4);
const storageError = new Error('Storage is unavailable');

const texts = new Map<string, string>();
const storage = { getItem: jest.fn(), setItem: jest.fn() };
const onFailure = jest.fn();

function encodeNames(data: unknown, version = 3) {
  return JSON.stringify({ version, data });
}

async function loadStore(storedText = texts.get(KEY)) {
  if (storedText !== undefined) texts.set(KEY, storedText);
  const storePromise = loadPersistedStore<string[]>(storage, FORMAT, onFailure);
  await jest.runAllTimersAsync();
  return storePromise;
}

async function writeNames(store, ...names: string[]) {
  for (const name of names) {
    store.replaceState([name]);
    await jest.runAllTimersAsync();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  texts.clear();
  onFailure.mockReset();
  storage.getItem.mockReset().mockImplementation(async (key) => texts.get(key) ?? null);
  storage.setItem.mockReset().mockImplementation(async (key, text) => texts.set(key, text));
});

test.each([
  [1, ['stored', 'v2', 'v3']],
  [2, ['stored', 'v3']],
  [3, ['stored']],
])('version %i passes through each later migration in order', async (version, expectedNames) => {
  const store = await loadStore(encodeNames(['stored'], version));

  expect(store.getState()).toEqual(expectedNames);
});

describe('an invalid value', () => {
  test.each([
    ['truncated JSON', truncatedText],
    ['data that fails the schema', encodeNames([1])],
    ['data that fails a migration', encodeNames(null, 1)],
  ])('is copied to a backup key: %s', async (_kind, storedText) => {
    await loadStore(storedText);

    expect(texts.get(`${KEY}.backup.${Date.now()}`)).toBe(storedText);
  });

  test('is reported on one launch only', async () => {
    await loadStore(truncatedText);

    await loadStore();

    expect(onFailure.mock.calls).toEqual([['invalid']]);
  });

  test('is not overwritten while its backup fails', async () => {
    storage.setItem.mockImplementation(async (key, text) => {
      if (key !== KEY) throw storageError;
      texts.set(key, text);
    });

    await writeNames(await loadStore(truncatedText), 'changed');

    expect(texts.get(KEY)).toBe(truncatedText);
  });
});

describe('a newer version', () => {
  const newerText = encodeNames({ future: true }, 4);

  beforeEach(async () => writeNames(await loadStore(newerText), 'first', 'second'));

  test('is left untouched', () => {
    expect([...texts]).toEqual([[KEY, newerText]]);
  });

  test('is reported once', () => {
    expect(onFailure.mock.calls).toEqual([['newer']]);
  });
});

test('a read that fails twice loads on the third attempt', async () => {
  storage.getItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

  const store = await loadStore(validText);

  expect(store.getState()).toEqual(['stored']);
});

describe('a read that keeps failing', () => {
  beforeEach(async () => {
    storage.getItem.mockRejectedValue(storageError);
    await writeNames(await loadStore(validText), 'first', 'second');
  });

  test('never leads to an overwrite', () => {
    expect(texts.get(KEY)).toBe(validText);
  });

  test('is reported once, not at every change', () => {
    expect(onFailure.mock.calls).toEqual([['unreadable']]);
  });

  test('is logged with its error', () => {
    expect(reportError).toHaveBeenCalledWith(expect.stringContaining(KEY), storageError);
  });
});

describe('failed writes', () => {
  test('are completed by retryWrites without another change', async () => {
    const store = await loadStore();
    storage.setItem.mockRejectedValueOnce(storageError);
    await writeNames(store, 'first');

    store.retryWrites();
    await jest.runAllTimersAsync();

    expect(texts.get(KEY)).toBe(encodeNames(['first']));
  });

  test('do not block a later write', async () => {
    storage.setItem.mockRejectedValueOnce(storageError);

    await writeNames(await loadStore(), 'first', 'second');

    expect(texts.get(KEY)).toBe(encodeNames(['second']));
  });

  test('are reported once while they are consecutive', async () => {
    storage.setItem.mockRejectedValue(storageError);

    await writeNames(await loadStore(), 'first', 'second');

    expect(onFailure.mock.calls).toEqual([['write']]);
  });

  test('are reported again after a successful write', async () => {
    storage.setItem
      .mockRejectedValueOnce(storageError)
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(storageError);

    await writeNames(await loadStore(), 'first', 'second', 'third');

    expect(onFailure.mock.calls).toEqual([['write'], ['write']]);
  });
});

test('a write starts only after the previous one has finished', async () => {
  storage.setItem.mockReturnValueOnce(new Promise(() => {}));

  await writeNames(await loadStore(), 'first', 'second');

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('a change during a write is written after it', async () => {
  const store = await loadStore();
  storage.setItem.mockImplementationOnce(async () => store.replaceState(['second']));

  await writeNames(store, 'first');

  expect(texts.get(KEY)).toBe(encodeNames(['second']));
});
