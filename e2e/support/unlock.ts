import type { Page } from '@playwright/test';
import { t } from '@/locales/i18n';
import { getButton, goBack, openPoem, setOverride, waitForDoubleTapInterval } from './app';
import { freePoem, lockedSection } from './book';

export async function openUnlock(page: Page) {
  await getButton(page, lockedSection.title).tap();
  await waitForDoubleTapInterval(page);
}

export async function openUnlockWhilePlaying(page: Page) {
  await openPoem(page, freePoem);
  await getButton(page, t('playback.play')).tap();
  await goBack(page);
  await goBack(page);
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
