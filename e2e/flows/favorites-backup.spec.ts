import { readFile } from 'node:fs/promises';
import { expect, type Page, test } from '@playwright/test';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
} from '@/__tests__/support/stored-data';
import { getButton, getText, launchApp } from '@/e2e/support/app';
import { book, freePoem, lockedPoem } from '@/e2e/support/book';
import { importBackup, openBackupMenu, openFavorites } from '@/e2e/support/favorites';
import { t } from '@/locales/i18n';

const NOTE = 'برای انشای «کار و کوشش» 🌹';

const position = createPosition(freePoem, 11);
const progress = [
  { ...createPosition(book.poems[0], 2), isFinished: true },
  { ...position, isFinished: false },
];
const favorites = [
  createPoemFavorite(lockedPoem),
  { ...createRangeFavorite(freePoem, 4, 6), note: NOTE },
];

function readStoredValue(page: Page, name: string) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)).data, `toranj.${name}`);
}

test('a file exported from one browser context restores everything in another', async ({
  page,
  browser,
}) => {
  await launchApp(page, { storedData: { favorites, progress, position } });
  await openFavorites(page);
  await openBackupMenu(page);
  const download = page.waitForEvent('download');
  await getButton(page, t('favorites.backup.export')).tap();
  const backupBytes = await readFile(await (await download).path());

  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await launchApp(otherPage);
  await openFavorites(otherPage);
  await importBackup(otherPage, backupBytes);
  await otherPage.reload();
  await openFavorites(otherPage);

  await expect(getText(otherPage, NOTE)).toBeVisible();
  expect(await readStoredValue(otherPage, 'favorites')).toEqual(
    favorites.map((favorite) => ({ ...favorite, id: expect.any(String) })),
  );
  expect(await readStoredValue(otherPage, 'progress')).toEqual(progress);
  expect(await readStoredValue(otherPage, 'position')).toEqual(position);
  await otherContext.close();
});
