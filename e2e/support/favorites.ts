import { expect, type Page } from '@playwright/test';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { getButton } from './app';

/** Longer than a sheet's animation and than the interval of a double tap. */
const SHEET_TIMEOUT_MS = 800;

export async function openFavorites(page: Page) {
  await getButton(page, t('favorites.title')).tap();
  await expect(getButton(page, t('favorites.backup.menu'))).toBeVisible();
}

async function openSheet(page: Page, label: string) {
  await getButton(page, label).tap();
  await page.waitForTimeout(SHEET_TIMEOUT_MS);
}

export function openFavoriteMenu(page: Page, poem: Poem) {
  return openSheet(page, t('favorites.menu', { name: poem.name }));
}

export function openBackupMenu(page: Page) {
  return openSheet(page, t('favorites.backup.menu'));
}

export function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: t('favorites.note.field') });
}

export async function importBackup(page: Page, content: string | Buffer) {
  await openBackupMenu(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('favorites.backup.import')).tap();
  const file = { name: 'BACKUP.JSON', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, t('favorites.backup.dismiss'))).toBeVisible();
}
