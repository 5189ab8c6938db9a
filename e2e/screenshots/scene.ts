import { type Page, test } from '@playwright/test';
import { type LaunchOptions, launchApp } from '@/e2e/support/app';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];
const COLOR_SCHEMES = { day: 'light', night: 'dark' } as const;
const ANIMATION_TIMEOUT_MS = 500;

/** Writes screenshots/WIDTH/NAME-THEME.png for each device and theme, after `prepareState`. */
export function captureScene(
  name: string,
  options: LaunchOptions,
  prepareState?: (page: Page) => Promise<unknown>,
) {
  for (const { width, height, insets } of DEVICES) {
    test(`${name} at ${width}`, async ({ page, context }) => {
      await page.setViewportSize({ width, height });
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await launchApp(page, options);
      await prepareState?.(page);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      // Pausing the timers holds short-lived states, such as a snackbar, for both screenshots.
      await page.evaluate(() => {
        const lastTimerId = window.setTimeout(() => {});
        for (let timerId = 1; timerId <= lastTimerId; timerId += 1) clearTimeout(timerId);
      });
      for (const [theme, colorScheme] of Object.entries(COLOR_SCHEMES)) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.screenshot({ path: `screenshots/${width}/${name}-${theme}.png` });
      }
    });
  }
}
