import type { Page } from '@playwright/test';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
  TEST_DATE,
} from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, openPoem } from '@/e2e/support/app';
import { book, freePoem, getCouplet, lockedPoem } from '@/e2e/support/book';
import {
  getNoteField,
  importBackup,
  openBackupMenu,
  openFavoriteMenu,
  openFavorites,
} from '@/e2e/support/favorites';
import { longPressElement, startTouch, swipeElement } from '@/e2e/support/gestures';
import { encodeBackup } from '@/lib/backup/backup-format';
import type { Favorite } from '@/lib/favorites/favorite';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const KEYBOARD_HEIGHT = 260;

/** Newest first. */
const defaultFavorites = [
  { ...createRangeFavorite(freePoem, 4, 6), note: 'برای انشای «کار و کوشش»' },
  { ...createPoemFavorite(book.poems[1]), note: 'امتحان ادبیات؛ تا بیت ۱۰ حفظ شود' },
  createRangeFavorite(lockedPoem, 1),
  { ...createRangeFavorite(book.poems[0], 0), note: 'Read this at the wedding!' },
  {
    ...createRangeFavorite(book.poems[1], 1),
    note: `${'پدربزرگ این بیت را سر سفره می‌خواند.\n'.repeat(8)}در امتحان پارسال هم آمده بود.`,
  },
].map((favorite, index) => ({ ...favorite, createdAt: `2027-01-0${9 - index}T00:00:00.000Z` }));

function captureFavorites(
  name: string,
  prepareState?: (page: Page) => Promise<unknown>,
  favorites: Favorite[] = defaultFavorites,
) {
  captureScene(name, { storedData: { favorites } }, async (page) => {
    await openFavorites(page);
    await prepareState?.(page);
  });
}

async function openNote(page: Page) {
  await openFavoriteMenu(page, freePoem);
  await getButton(page, t('favorites.note.edit')).tap();
}

captureFavorites('favorites');
captureFavorites('favorites-empty', undefined, []);
captureFavorites('favorites-menu', (page) => openFavoriteMenu(page, freePoem));
captureFavorites('favorites-menu-locked', (page) => openFavoriteMenu(page, lockedPoem));
captureFavorites('favorites-backup-menu', openBackupMenu);

captureFavorites('favorites-swipe', async (page) => {
  const touch = await startTouch(getButton(page, freePoem.name));
  await touch.moveBy(110, 0);
});

captureFavorites('favorites-undo', async (page) => {
  await swipeElement(getButton(page, freePoem.name), 150);
  await getButton(page, t('favorites.undo')).waitFor();
});

for (const [kind, otherFavorite] of [
  ['poem', createRangeFavorite(freePoem, 0)],
  ['couplets', createPoemFavorite(freePoem)],
] as const) {
  captureFavorites(
    `favorites-empty-${kind}`,
    (page) => getButton(page, t(`favorites.kind.${kind}`)).tap(),
    [otherFavorite],
  );
}

for (const [name, query] of [
  ['verse', getCouplet(freePoem, 5).second.split(' ').slice(0, 2).join(' ')],
  ['name', book.poems[1].name],
  ['note', 'امتحان'],
  ['locked', getCouplet(lockedPoem, 1).second],
  ['no-match', 'رایانه'],
]) {
  captureFavorites(`favorites-filter-${name}`, (page) => page.getByRole('searchbox').fill(query));
}

const backupText = encodeBackup({
  favorites: book.poems
    .slice(0, 12)
    .map(({ id }) => ({ poemId: id, range: null, createdAt: TEST_DATE })),
  progress: [{ ...createPosition(freePoem, 3), isFinished: false }],
  position: null,
});

captureFavorites('favorites-imported', (page) => importBackup(page, backupText));
captureFavorites('favorites-import-failed', (page) => importBackup(page, '{}'), []);

captureFavorites('note', openNote);

captureFavorites('note-empty', async (page) => {
  await openNote(page);
  await getNoteField(page).clear();
});

captureFavorites('note-limit-above-keyboard', async (page) => {
  await openNote(page);
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await getNoteField(page).fill('یادداشت من'.padEnd(500, ' دربارهٔ این بیت'));
  await page.keyboard.type('.');
});

captureScene('note-unsaved', {}, async (page) => {
  await page.evaluate(() => localStorage.setItem('toranj.favorites', '{"version":99,"data":[]}'));
  await page.reload();
  await openPoem(page, freePoem);
  for (const label of [t('favorites.add'), t('favorites.note.title')]) {
    await longPressElement(getCoupletRow(page, 0));
    await page.getByRole('button', { name: label, exact: true }).tap();
  }
  await page.getByText(t('storage.newer')).filter({ visible: true }).waitFor({ state: 'hidden' });
});

const largeTextOptions = { storedData: { favorites: defaultFavorites }, overrides: 'fontScale=2' };

captureScene('favorites-large-text', largeTextOptions, openFavorites);

captureScene('note-large-text', largeTextOptions, async (page) => {
  await openFavorites(page);
  await openNote(page);
});

const selectionOptions = { storedData: { favorites: [createRangeFavorite(freePoem, 0, 2)] } };

async function selectInsideFavorite(page: Page) {
  await openPoem(page, freePoem);
  await getCoupletRow(page, 0).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await longPressElement(getCoupletRow(page, 0));
}

captureScene('selection-inside-favorite', selectionOptions, selectInsideFavorite);

captureScene(
  'selection-inside-favorite-large-text',
  { ...selectionOptions, overrides: 'fontScale=1.3' },
  selectInsideFavorite,
);

captureScene('selection-favorite', selectionOptions, async (page) => {
  await selectInsideFavorite(page);
  await getButton(page, t('selection.selectFavorite')).tap();
});
