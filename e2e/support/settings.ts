import type { Page } from '@playwright/test';
import { t } from '@/locales/i18n';
import { getButton, openPoem } from './app';
import { freePoem } from './book';

const SHEET_ANIMATION_TIMEOUT_MS = 1000;

export function openSettings(page: Page) {
  return getButton(page, t('settings.title')).tap();
}

export async function openAppearanceSheet(page: Page) {
  await openPoem(page, freePoem);
  await getButton(page, t('reader.appearance')).tap();
  // Playwright would scroll the page towards a control that is still sliding in.
  await page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
}
