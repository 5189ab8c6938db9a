import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fillStorage } from '@/__tests__/support/favorites-harness';
import { openFavoriteMenu, openFavorites } from '@/__tests__/support/favorites-screen';
import {
  advanceTimers,
  readStoredValue,
  renderApp,
  restartApp,
} from '@/__tests__/support/render-app';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  dispatchEvent,
  openPoem,
  pressButton,
  queryButton,
  selectRange,
  swipeFavorite,
} from '@/__tests__/support/screen';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import type { Favorite } from '@/lib/favorites/favorite';
import { t } from '@/locales/i18n';

const NOTE = 'برای <b>انشا</b> {{total}} $t(common.back)';

const favorite = createRangeFavorite(freePoem, 1, 2);
const notedFavorite = { ...favorite, note: NOTE };

function getNoteField() {
  return screen.getByLabelText(t('favorites.note.field'));
}

function typeNote(note: string) {
  return dispatchEvent(getNoteField(), 'changeText', note);
}

async function openNote(note?: string) {
  await openFavorites([{ ...favorite, note }]);
  await openFavoriteMenu(freePoem);
  await pressButton(t(note ? 'favorites.note.edit' : 'favorites.note.add'));
}

async function openNoteFromReader(favorites: Favorite[]) {
  await renderApp({ storedData: { favorites } });
  await openPoem(freePoem);
  await selectRange(1, 2);
  await pressButton(t('favorites.note.title'));
}

test('a typed note appears on its card as plain text', async () => {
  await openNote();
  await typeNote(NOTE);

  await pressButton(t('favorites.note.done'));

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('a note survives the end of the process while its screen is open', async () => {
  await openNote();
  await typeNote(NOTE);

  await restartApp();
  await pressButton(t('favorites.title'));

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('a note added to a version 1 favorite is stored as version 2', async () => {
  await AsyncStorage.setItem('toranj.favorites', JSON.stringify({ version: 1, data: [favorite] }));
  await renderApp();
  await pressButton(t('favorites.title'));
  await openFavoriteMenu(freePoem);
  await pressButton(t('favorites.note.add'));

  await typeNote(NOTE);

  const storedText = await AsyncStorage.getItem('toranj.favorites');
  expect(JSON.parse(storedText)).toEqual({ version: 2, data: [notedFavorite] });
});

test('the counter shows the length and the limit', async () => {
  await openNote();

  await typeNote('گل 🌹');

  expect(screen.getByText('۴ از ۵۰۰')).toBeOnTheScreen();
});

test('an edit beyond 500 characters is refused with the limit', async () => {
  await openNote(NOTE);

  await typeNote('ب'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(t('favorites.note.tooLong', { limit: 500 }));
  expect(getNoteField()).toHaveDisplayValue(NOTE);
});

test('the next accepted edit clears the error', async () => {
  await openNote();
  await typeNote('ب'.repeat(501));

  await typeNote('ب');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a joined note of more than 500 characters is edited without loss', async () => {
  const joinedNote = `${'ا'.repeat(500)}\n———\n${'ب'.repeat(500)}`;
  await openNote(joinedNote);

  await typeNote(`${getNoteField().props.value}.`);

  expect(await readStoredValue('favorites')).toMatchObject([{ note: `${joinedNote}.` }]);
});

test('an edit that the storage limit refuses shows the limit', async () => {
  await openNoteFromReader(fillStorage([favorite], 0));

  await typeNote('ب');

  expect(screen.getByRole('alert')).toHaveTextContent(/سقف ۲\sمگابایت/);
});

describe.each([
  ['newerStorage', () => Promise.resolve(JSON.stringify({ version: 99, data: [] }))],
  ['unreadableStorage', () => Promise.reject(new Error('Database is locked'))],
] as const)('after the load failure %s', (failure, readFavorites) => {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();

  beforeEach(async () => {
    getItem.mockImplementation((key) =>
      key === 'toranj.favorites' ? readFavorites() : readItem(key),
    );
    await renderApp();
    await advanceTimers(1000);
    await openPoem(freePoem);
    await selectRange(1, 2);
    await pressButton(t('favorites.add'));
    await selectRange(1, 2);
    await pressButton(t('favorites.note.title'));
  });

  afterEach(() => {
    getItem.mockImplementation(readItem);
  });

  test('the placeholder does not say that the note is saved', () => {
    expect(getNoteField()).toHaveProp('placeholder', 'چرا این را برگزیدید؟');
  });

  test('a typed note is reported as unsaved', async () => {
    await typeNote(NOTE);

    expect(screen.getByText(t(`favorites.note.${failure}`))).toBeOnTheScreen();
  });
});

test('the selection bar of a saved range opens its note', async () => {
  await openNoteFromReader([notedFavorite]);

  expect(getNoteField()).toHaveDisplayValue(NOTE);
});

test('the selection bar of an unsaved range offers no note', async () => {
  await renderApp({ storedData: { favorites: [favorite] } });
  await openPoem(freePoem);

  await selectRange(1);

  expect(queryButton(t('favorites.note.title'))).toBeNull();
});

test.each([
  [NOTE, 'برگزیده و یادداشتش حذف شد'],
  [' \n', 'از برگزیده‌ها حذف شد'],
])('removing a favorite with the note %j says «%s»', async (note, expectedMessage) => {
  await openFavorites([{ ...favorite, note }]);

  await swipeFavorite(freePoem);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('the Undo bar counts the notes among several removals', async () => {
  await openFavorites([notedFavorite, createPoemFavorite(shortPoem)]);

  await swipeFavorite(freePoem);
  await swipeFavorite(shortPoem);

  expect(screen.getByRole('alert')).toHaveTextContent('۲ برگزیده و ۱ یادداشت حذف شد');
});

test('Undo restores the note', async () => {
  await openFavorites([notedFavorite]);
  await swipeFavorite(freePoem);

  await pressButton(t('favorites.undo'));

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});
