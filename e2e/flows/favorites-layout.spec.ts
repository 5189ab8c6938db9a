import { expect, type Page, test } from '@playwright/test';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, launchApp, openPoem } from '@/e2e/support/app';
import { book, freePoem, freeSection } from '@/e2e/support/book';
import { getBox, longPressElement } from '@/e2e/support/gestures';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';

test.describe('the Undo bar in Section', () => {
  const poems = freeSection.poemIds.map(book.getPoem);

  function getFilledStar(page: Page, poem: Poem) {
    return getButton(page, t('favorites.removePoem', { poem: formatPoemName(poem) }));
  }

  /** Shortens the screen until Undo will cover the third star, and removes the first favorite. */
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { storedData: { favorites: poems.map(createPoemFavorite) } });
    await getButton(page, freeSection.title).tap();
    const starBox = await getBox(getFilledStar(page, poems[2]));
    await page.setViewportSize({ width: 390, height: Math.round(starBox.y + starBox.height) + 16 });
    await getFilledStar(page, poems[0]).tap();
  });

  test('leaves room to scroll the last row clear of it', async ({ page }) => {
    const undoBox = await getBox(getButton(page, t('favorites.undo')));
    await page.mouse.move(200, undoBox.y - 40);

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      const starBox = await getBox(getFilledStar(page, poems.at(-1)));
      expect(starBox.y + starBox.height).toBeLessThan(undoBox.y);
    }).toPass({ timeout: 15_000 });
  });

  for (const [intervalMs, expectedStarCount] of [
    [150, 1],
    [500, 0],
  ]) {
    const expectedEffect = expectedStarCount === 1 ? 'is ignored' : 'presses the star under it';
    test(`a tap ${intervalMs} ms after Undo, at the same point, ${expectedEffect}`, async ({
      page,
    }) => {
      const { x, y, width, height } = await getBox(getFilledStar(page, poems[2]));
      const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
      const session = await page.context().newCDPSession(page);
      // The events carry their own times, so a slow machine does not separate the two taps.
      async function tapAt(timestamp: number) {
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchStart',
          touchPoints,
          timestamp,
        });
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchEnd',
          touchPoints: [],
          timestamp,
        });
      }
      const startSeconds = Date.now() / 1000;

      await tapAt(startSeconds);
      await expect(getFilledStar(page, poems[0])).toBeVisible();
      await tapAt(startSeconds + intervalMs / 1000);

      await page.reload();
      await getButton(page, freeSection.title).tap();
      await expect(getFilledStar(page, poems[0])).toBeVisible();
      await expect(getFilledStar(page, poems[2])).toHaveCount(expectedStarCount);
    });
  }
});

for (const fontScale of [1, 2]) {
  test.describe(`the selection bar at 320 dp and font scale ${fontScale}`, () => {
    test.use({ viewport: { width: 320, height: 1200 } });

    test.beforeEach(async ({ page }) => {
      await launchApp(page, {
        storedData: { favorites: [createRangeFavorite(freePoem, 0, 1)] },
        overrides: `fontScale=${fontScale}`,
      });
      await openPoem(page, freePoem);
      await longPressElement(getCoupletRow(page, 0));
    });

    function getActionRow(page: Page) {
      return getButton(page, t('selection.copy')).locator('..');
    }

    async function selectSavedRange(page: Page) {
      await getButton(page, t('selection.selectFavorite')).tap();
      await expect(getButton(page, t('favorites.note.title'))).toBeVisible();
    }

    test('shows the six actions of a saved range whole, with 44 dp targets', async ({ page }) => {
      await selectSavedRange(page);

      const actions = getActionRow(page).getByRole('button');
      await expect(actions).toHaveCount(6);
      for (const action of await actions.all()) {
        const { width, height } = await getBox(action);
        const overflowWidth = await action.evaluate(
          ({ lastElementChild: caption }) => caption.scrollWidth - caption.clientWidth,
        );
        await expect(action).toBeInViewport({ ratio: 0.99 });
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
        expect(overflowWidth).toBe(0);
      }
    });

    test('keeps its height when its actions change', async ({ page }) => {
      const { height: expectedHeight } = await getBox(getActionRow(page));

      await selectSavedRange(page);

      expect((await getBox(getActionRow(page))).height).toBe(expectedHeight);
    });
  });
}
