import type { Page } from '@playwright/test';
import { createProgress } from '@/__tests__/support/stored-data';
import { getButton } from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { openAppearanceSheet, openSettings } from '@/e2e/support/settings';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const storedData = { progress: [createProgress(freePoem, 3)] };

async function openLastRows(page: Page) {
  await openSettings(page);
  await getButton(page, t('about.title')).evaluate((row) => row.scrollIntoView());
}

captureScene('settings', {}, openSettings);
captureScene('settings-large-text', { overrides: 'fontScale=2' }, openLastRows);
captureScene('appearance-large-text', { overrides: 'fontScale=2' }, openAppearanceSheet);

captureScene('settings-meaning-font', {}, async (page) => {
  await openSettings(page);
  await getButton(page, t('settings.meaningFont')).tap();
});

captureScene('settings-last-rows', { storedData, overrides: 'purchase=owned' }, async (page) => {
  await openLastRows(page);
  await page.getByRole('switch', { name: t('settings.wifiOnly') }).tap();
});

captureScene('settings-restore', { overrides: 'billing=unavailable' }, async (page) => {
  await openLastRows(page);
  await getButton(page, t('unlock.restore')).tap();
});

captureScene('settings-clear-progress', { storedData }, async (page) => {
  await openLastRows(page);
  await getButton(page, t('settings.clearProgress.title')).tap();
});

captureScene('appearance-meaning-font', {}, async (page) => {
  await openAppearanceSheet(page);
  await getButton(page, t('settings.meaningFont')).tap();
});

captureScene('about', {}, async (page) => {
  await openSettings(page);
  await getButton(page, t('about.title')).tap();
});
