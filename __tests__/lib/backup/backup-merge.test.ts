import {
  createBackupText,
  createPhone,
  createPhoneWithFavorites,
  createStores,
  fillStorage,
} from '@/__tests__/support/favorites-harness';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
  TEST_DATE,
} from '@/__tests__/support/stored-data';
import { createRange } from '@/lib/book/couplet-range';

const EARLIER_DATE = '2026-01-01T00:00:00.000Z';
const LATER_DATE = '2028-01-01T00:00:00.000Z';

const favorite = { ...createPoemFavorite(freePoem), note: 'الف' };
const fileRecord = { poemId: freePoem.id, range: null, createdAt: TEST_DATE };
const progressRecord = { ...createPosition(freePoem, 10), isFinished: false };

beforeEach(() => {
  jest.useFakeTimers();
});

test('the summary counts added, existing and invalid records', async () => {
  const text = createBackupText({
    favorites: [
      fileRecord,
      { ...fileRecord, range: createRange(1, 2) },
      { ...fileRecord, poemId: 'p999' },
      { ...fileRecord, range: { fromIndex: 7, toIndex: 3 } },
      { ...fileRecord, createdAt: 'yesterday' },
      null,
    ],
    progress: [progressRecord, { ...progressRecord, coupletIndex: -1 }],
    position: { ...progressRecord, poemId: 'p'.repeat(3_000_000) },
  });

  expect(await createPhoneWithFavorites(favorite).importContent(text)).toEqual({
    operation: 'import',
    summary: {
      addedCount: 2,
      existingCount: 1,
      invalidCount: 5,
      unlistedCount: 1,
      progressCount: 1,
    },
  });
});

test.each([
  [EARLIER_DATE, EARLIER_DATE],
  [LATER_DATE, TEST_DATE],
  ['2026-01-01T00:00:00Z', EARLIER_DATE],
])('an equal target dated %s leaves one record dated %s', async (createdAt, expectedDate) => {
  const phone = createPhoneWithFavorites(favorite);

  await phone.importContent(createBackupText({ favorites: [{ ...fileRecord, createdAt }] }));

  expect(phone.getFavorites()).toEqual([{ ...favorite, createdAt: expectedDate }]);
});

test('ranges that share only one end are different targets', async () => {
  const phone = createPhoneWithFavorites(createRangeFavorite(freePoem, 2, 4));
  const favorites = [createRange(2, 5), createRange(1, 4)].map((range) => ({
    ...fileRecord,
    range,
  }));

  await phone.importContent(createBackupText({ favorites }));

  expect(phone.getFavorites()).toHaveLength(3);
});

test('equal targets within a file become one with both notes', async () => {
  const phone = createPhone();
  const favorites = ['الف', 'ب'].map((note) => ({ ...fileRecord, note }));

  await phone.importContent(createBackupText({ favorites }));

  expect(phone.getFavorites()).toMatchObject([{ note: 'الف\n———\nب' }]);
});

test('two notes of 500 characters are each kept once after a round trip', async () => {
  const notes = ['ا'.repeat(500), 'ب'.repeat(500)];
  const [phoneA, phoneB] = notes.map((note) => createPhoneWithFavorites({ ...favorite, note }));

  await phoneB.importContent(await phoneA.exportText());
  await phoneA.importContent(await phoneB.exportText());

  expect(phoneA.getFavorites()).toEqual([{ ...favorite, note: notes.join('\n———\n') }]);
});

test('notes that join to exactly 5,000 characters are imported', async () => {
  const phone = createPhoneWithFavorites(favorite);
  const note = '🌹'.repeat(4992);

  await phone.importContent(createBackupText({ favorites: [{ ...fileRecord, note }] }));

  expect([...phone.getFavorites()[0].note]).toHaveLength(5000);
});

test.each([
  ['notes that join to 5,001 characters', freePoem.id, 4993],
  ['a new note of 1,800,000 characters', shortPoem.id, 1_800_000],
])('an import with %s is refused and changes nothing', async (_description, poemId, length) => {
  const phone = createPhoneWithFavorites(favorite);
  const expectedData = phone.getStoredData();
  const favorites = [{ ...fileRecord, poemId, note: 'a'.repeat(length) }];

  const outcome = await phone.importContent(
    createBackupText({ favorites, progress: [progressRecord] }),
  );

  expect(outcome).toMatchObject({ failure: 'noteTooLong' });
  expect(phone.getStoredData()).toEqual(expectedData);
});

test('a range that exceeds its poem is transferred unclamped', async () => {
  const text = await createPhoneWithFavorites(createRangeFavorite(shortPoem, 3, 9)).exportText();
  const phone = createPhone();

  await phone.importContent(text);

  expect(phone.getFavorites()).toMatchObject([{ fromIndex: 3, toIndex: 9 }]);
});

test('an import leaves the pending removal of another target unchanged', async () => {
  const phone = createPhoneWithFavorites(favorite);
  phone.removeFavorite(favorite.id);

  await phone.importContent(
    createBackupText({ favorites: [{ ...fileRecord, poemId: shortPoem.id }] }),
  );

  expect(phone.getRemovals()).toEqual([favorite]);
});

test('importing a target whose removal is pending cancels the removal', async () => {
  const phone = createPhoneWithFavorites(favorite);
  phone.removeFavorite(favorite.id);

  await phone.importContent(createBackupText({ favorites: [fileRecord] }));

  expect([phone.getFavorites(), phone.getRemovals()]).toEqual([[favorite], []]);
});

test.each([
  [
    'the further couplet of the file',
    {},
    { coupletIndex: 20, updatedAt: EARLIER_DATE },
    { coupletIndex: 20 },
  ],
  ['the further couplet of the phone', {}, { coupletIndex: 3, updatedAt: LATER_DATE }, {}],
  [
    'a poem finished in the file',
    {},
    { isFinished: true, updatedAt: LATER_DATE },
    { isFinished: true, updatedAt: LATER_DATE },
  ],
  [
    'a poem finished on the phone',
    { isFinished: true },
    { coupletIndex: 20 },
    { isFinished: true, coupletIndex: 20 },
  ],
])('merged progress keeps %s', async (_description, storedFields, fileFields, expectedFields) => {
  const phone = createPhone(createStores({ progress: [{ ...progressRecord, ...storedFields }] }));

  await phone.importContent(createBackupText({ progress: [{ ...progressRecord, ...fileFields }] }));

  expect(phone.getStoredData().progress).toEqual([{ ...progressRecord, ...expectedFields }]);
});

test('merged progress is ordered least recent first', async () => {
  const phone = createPhone(createStores({ progress: [progressRecord] }));
  const earlierRecord = { ...progressRecord, poemId: shortPoem.id, updatedAt: EARLIER_DATE };

  await phone.importContent(createBackupText({ progress: [earlierRecord] }));

  expect(phone.getStoredData().progress).toEqual([earlierRecord, progressRecord]);
});

test("the phone's own position is kept", async () => {
  const position = createPosition(freePoem, 3);
  const phone = createPhone(createStores({ position }));
  const laterPosition = { ...createPosition(shortPoem, 1), updatedAt: LATER_DATE };

  await phone.importContent(createBackupText({ position: laterPosition }));

  expect(phone.getStoredData().position).toEqual(position);
});

test.each([
  ['favorites', fillStorage([], 10), [progressRecord]],
  [
    'progress',
    [],
    Array.from({ length: 25_000 }, (_, index) => ({ ...progressRecord, poemId: `p${index}` })),
  ],
])('an import that takes %s over 2 MB changes nothing', async (_name, favorites, progress) => {
  const stores = createStores({ favorites });
  const onChange = jest.fn();
  for (const store of Object.values(stores)) store.subscribe(() => onChange());
  const text = createBackupText({ favorites: [fileRecord], progress, position: progressRecord });

  expect(await createPhone(stores).importContent(text)).toMatchObject({ failure: 'storageFull' });
  expect(onChange).not.toHaveBeenCalled();
});
