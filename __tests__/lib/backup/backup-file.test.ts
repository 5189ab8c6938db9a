import { createBackupText, createPhone, createStores } from '@/__tests__/support/favorites-harness';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
} from '@/__tests__/support/stored-data';
import { reportError } from '@/lib/errors/report-error';
// The fixture is a file of a released format, and is never edited.
import backupV1 from './backup-v1.json';

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);
const EMPTY_DATA = { favorites: [], progress: [], position: null };

const position = createPosition(freePoem, 11);
const storedData = {
  favorites: [
    createPoemFavorite(freePoem),
    { ...createRangeFavorite(shortPoem, 1, 2), note: 'برای انشا\nسطر دوم' },
  ],
  progress: [{ ...position, isFinished: false }],
  position,
};

function padBackupText(byteCount: number) {
  return BACKUP_TEXT + ' '.repeat(byteCount - Buffer.byteLength(BACKUP_TEXT));
}

test('an export holds the favorites, notes and progress, and nothing else', async () => {
  const text = await createPhone(createStores(storedData)).exportText();

  expect(JSON.parse(text)).toEqual(backupV1);
});

test('an export is named after its date', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-21T12:00:00Z') });
  const phone = createPhone();

  await phone.exportBackup();

  expect(phone.files.shareFile.mock.lastCall[0]).toBe('toranj-backup-2027-03-21.json');
});

test.each([
  ['as exported', JSON.stringify(backupV1)],
  ['with a BOM and CRLF', `\ufeff${BACKUP_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['of exactly 5 MB', padBackupText(5_000_000)],
])('a version 1 file %s restores everything', async (_description, text) => {
  const phone = createPhone();

  await phone.importContent(text);

  expect(phone.getStoredData()).toEqual({
    ...storedData,
    favorites: storedData.favorites.map((favorite) => ({ ...favorite, id: expect.any(String) })),
  });
});

test.each([
  ["another app's JSON", 'foreignFile', JSON.stringify({ ...backupV1, format: 'other' })],
  ["another app's truncated JSON", 'foreignFile', '{"version":7,"bookmarks":[{"id'],
  ['a JSON null', 'foreignFile', 'null'],
  ['a binary file', 'foreignFile', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0xff, 0])],
  ['a backup without its lists', 'damagedFile', createBackupText({ favorites: undefined })],
  ['a backup of version 0', 'damagedFile', JSON.stringify({ ...backupV1, version: 0 })],
  ['30,001 records', 'damagedFile', createBackupText({ favorites: Array(30_001).fill(0) })],
  ['a newer version', 'newerFile', '{"format":"toranj-backup","version":2,"items":{}}'],
  ['a file one byte over 5 MB', 'oversizedFile', padBackupText(5_000_001)],
])('%s is refused as %s', async (_description, failure, content) => {
  const phone = createPhone();

  expect(await phone.importContent(content)).toEqual({ operation: 'import', failure });
  expect(phone.getStoredData()).toEqual(EMPTY_DATA);
});

test('a backup that is truncated at any byte is refused as damagedFile', async () => {
  const phone = createPhone();
  const bytes = Buffer.from(BACKUP_TEXT);

  for (const byteCount of bytes.keys()) {
    expect(await phone.importContent(bytes.subarray(0, byteCount))).toMatchObject({
      failure: 'damagedFile',
    });
  }
});

test('a file over 5 MB is not read', async () => {
  const phone = createPhone();
  const file = phone.files.selectFile(padBackupText(5_000_001));

  await phone.importBackup();

  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['an imported', BACKUP_TEXT],
  ['an oversized', padBackupText(5_000_001)],
])('the copy of %s file is deleted', async (_description, text) => {
  const phone = createPhone();
  const file = phone.files.selectFile(text);

  await phone.importBackup();

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('a cancelled picker has no outcome', async () => {
  expect(await createPhone().importBackup()).toBeNull();
});

test('a failed read is reported as readError', async () => {
  const phone = createPhone();
  const error = new Error('Input/output error');
  phone.files.selectFile(BACKUP_TEXT).readBytes.mockRejectedValue(error);

  expect(await phone.importBackup()).toEqual({ operation: 'import', failure: 'readError' });
  expect(reportError).toHaveBeenCalledWith('read the backup file', error);
});
