import type { Page } from '@playwright/test';
import { t } from '@/locales/i18n';
import { getButton, openPoem, setOverride } from './app';
import { freePoem, lockedSection } from './book';

/** Longer than the double tap interval. */
const TAP_INTERVAL_MS = 400;

export function openUnlock(page: Page) {
  return getButton(page, lockedSection.title).tap();
}

export async function openUnlockWhilePlaying(page: Page) {
  await openPoem(page, freePoem);
  await page.getByRole('button', { name: t('playback.play'), exact: true }).tap();
  await getButton(page, t('common.back')).tap();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await getButton(page, t('common.back')).tap();
  await openUnlock(page);
}

export function getBuyButton(page: Page) {
  return page.getByRole('button', { name: t('unlock.buy', { price: '' }) });
}

export async function buyWithOutcome(page: Page, outcome: string) {
  await openUnlock(page);
  await getBuyButton(page).waitFor();
  await setOverride(page, `billing=${outcome}`);
  await getBuyButton(page).tap();
}
