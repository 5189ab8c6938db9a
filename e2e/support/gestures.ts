/** Real touch input, through the DevTools protocol: Playwright itself offers only a tap. */

import { expect, type Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 10;
const RELEASE_DELAY_MS = 150;
const LONG_PRESS_MS = 800;

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`No bounding box for ${locator}`);
  return box;
}

/** Dispatches touchStart at `origin`, given as fractions of the element's width and height. */
export async function startTouch(locator: Locator, origin = { x: 0.5, y: 0.5 }) {
  const box = await getBox(locator);
  const x = box.x + box.width * origin.x;
  const y = box.y + box.height * origin.y;
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  return {
    async moveBy(deltaX: number, deltaY: number, stepCount = MOVE_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step += 1) {
        const fraction = step / stepCount;
        const touchPoints = [{ x: x + deltaX * fraction, y: y + deltaY * fraction }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function swipeElement(locator: Locator, deltaX: number, deltaY = 0) {
  const touch = await startTouch(locator);
  await touch.moveBy(deltaX, deltaY);
  // A release in motion starts a fling, and Chromium discards the next tap to stop it.
  await locator.page().waitForTimeout(RELEASE_DELAY_MS);
  await touch.endTouch();
}

/** A slider ignores touches for 350 ms after it appears. */
export async function swipeSlider(slider: Locator, deltaX: number) {
  await expect(slider.locator('> div')).not.toHaveCSS('pointer-events', 'none');
  await swipeElement(slider, deltaX);
}

export async function longPressElement(locator: Locator) {
  const touch = await startTouch(locator);
  await locator.page().waitForTimeout(LONG_PRESS_MS);
  await touch.endTouch();
}
