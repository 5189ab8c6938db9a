import { expect, type Page } from '@playwright/test';
import { createPosition } from '@/__tests__/support/stored-data';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import {
  getButton,
  getCoupletRow,
  type LaunchOptions,
  launchApp,
  waitForDoubleTapInterval,
} from './app';

/** Launches the app, and opens `poem` at `coupletIndex` through the Continue card. */
export async function resumePoem(
  page: Page,
  poem: Poem,
  coupletIndex: number,
  options: LaunchOptions = {},
) {
  const storedData = { position: createPosition(poem, coupletIndex), ...options.storedData };
  await launchApp(page, { ...options, storedData });
  await continueReading(page);
}

export async function continueReading(page: Page) {
  await getButton(page, t('home.continueReading')).tap();
  await waitForDoubleTapInterval(page);
}

/** Taps the row's corner, where there is no word. */
export async function openCoupletSheet(page: Page, coupletIndex: number) {
  await getCoupletRow(page, coupletIndex).tap({ position: { x: 3, y: 3 } });
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

export async function scrollToPoemEnd(page: Page) {
  const list = page.getByRole('list');
  await list.hover({ position: { x: 100, y: 40 } });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(200);
    const distance = await list.evaluate(
      (node) => node.scrollHeight - node.clientHeight - node.scrollTop,
    );
    expect(distance).toBeLessThan(2);
  }).toPass();
}

export function readStoredIndex(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage['toranj.position']).data.coupletIndex);
}
