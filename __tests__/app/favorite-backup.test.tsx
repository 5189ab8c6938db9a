import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createBackupText } from '@/__tests__/support/favorites-harness';
import { listCardNames, openFavorites } from '@/__tests__/support/favorites-screen';
import {
  advanceTimers,
  type FakeServices,
  renderApp,
  restartApp,
  uninstallApp,
} from '@/__tests__/support/render-app';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { pressButton } from '@/__tests__/support/screen';
import { createPoemFavorite, TEST_DATE } from '@/__tests__/support/stored-data';
import type { BackupFailure } from '@/lib/backup/backup-controller';
import { t } from '@/locales/i18n';

const fileRecord = { poemId: freePoem.id, range: null, createdAt: TEST_DATE };

async function runOperation(operation: 'export' | 'import') {
  await pressButton(t('favorites.backup.menu'));
  await pressButton(t(`favorites.backup.${operation}`));
}

function importText({ backupFiles }: FakeServices, text: string) {
  backupFiles.selectFile(text);
  return runOperation('import');
}

function getFailureMessage(failure: BackupFailure) {
  const limits = { fileMegabytes: 5, storedMegabytes: 2, noteLength: 5000 };
  return screen.getByText(t(`favorites.backup.failure.${failure}`, limits));
}

test('an exported favorite is listed after a reinstall, an import and a restart', async () => {
  const { backupFiles } = await openFavorites([createPoemFavorite(freePoem)]);
  await runOperation('export');
  await uninstallApp();

  await importText(await openFavorites([]), backupFiles.getSharedText());
  await restartApp();
  await pressButton(t('favorites.title'));

  expect(listCardNames()).toEqual([freePoem.name]);
});

test('an import reports how many were added, already present and invalid', async () => {
  const services = await openFavorites([freePoem, shortPoem].map(createPoemFavorite));
  const validRecords = ['p103', 'p104', 'p105'].map((poemId) => ({ ...fileRecord, poemId }));

  await importText(services, createBackupText({ favorites: [...validRecords, {}, {}, {}] }));

  expect(screen.getByLabelText('افزوده شد ۱، از پیش بود ۲، نامعتبر ۳')).toBeOnTheScreen();
});

test('an import explains an added favorite that the package cannot list', async () => {
  const text = createBackupText({ favorites: [{ ...fileRecord, poemId: 'p999' }] });

  await importText(await openFavorites([]), text);

  const expectedText = t('favorites.backup.unlisted', { total: 1 });
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('the report stays until it is dismissed', async () => {
  await importText(await openFavorites([]), createBackupText());
  await advanceTimers(60_000);

  await pressButton(t('favorites.backup.dismiss'));

  expect(screen.queryByText(t('favorites.backup.imported'))).toBeNull();
});

function createNotedRecords(recordCount: number, noteLength: number) {
  const note = 'ب'.repeat(noteLength);
  return Array.from({ length: recordCount }, (_, index) => ({
    ...fileRecord,
    poemId: `p${index}`,
    note,
  }));
}

test.each([
  ['foreignFile', '{"bookmarks":[]}'],
  ['damagedFile', createBackupText().slice(0, -5)],
  ['newerFile', createBackupText({ version: 2 })],
  ['oversizedFile', ' '.repeat(5_000_001)],
  ['noteTooLong', createBackupText({ favorites: createNotedRecords(1, 5001) })],
  ['storageFull', createBackupText({ favorites: createNotedRecords(2000, 500) })],
] as const)('%s has its own message', async (failure, text) => {
  await importText(await openFavorites([]), text);

  expect(getFailureMessage(failure)).toBeOnTheScreen();
});

test('a failed export is shown', async () => {
  const { backupFiles } = await openFavorites([]);
  backupFiles.shareFile.mockRejectedValue(new Error('No space left on device'));

  await runOperation('export');

  expect(getFailureMessage('shareError')).toBeOnTheScreen();
});

describe.each(['export', 'import'] as const)('an %s', (operation) => {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();

  afterEach(() => {
    getItem.mockImplementation(readItem);
  });

  async function expectRefusal(failure: BackupFailure) {
    const { backupFiles } = await renderApp();
    await advanceTimers(1000);
    await pressButton(t('favorites.title'));

    await runOperation(operation);

    expect(getFailureMessage(failure)).toBeOnTheScreen();
    expect([...backupFiles.shareFile.mock.calls, ...backupFiles.pickFile.mock.calls]).toEqual([]);
  }

  test.each(['favorites', 'progress', 'position'])(
    'is refused when a newer release stored the %s',
    async (name) => {
      await AsyncStorage.setItem(`toranj.${name}`, JSON.stringify({ version: 99, data: {} }));

      await expectRefusal('newerStorage');
    },
  );

  test('is refused when the favorites are unreadable', async () => {
    getItem.mockImplementation((key) =>
      key === 'toranj.favorites' ? Promise.reject(new Error('Database is locked')) : readItem(key),
    );

    await expectRefusal('unreadableStorage');
  });
});
