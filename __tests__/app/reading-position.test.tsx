import {
  advanceTimers,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import { freePoem, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  emitScroll,
  getButton,
  getCoupletRow,
  openPoem,
  pressButton,
  pressElement,
  queryButton,
  scrollList,
} from '@/__tests__/support/screen';
import { createPosition } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

async function readStoredIndex() {
  return (await readStoredValue('position')).coupletIndex;
}

async function waitForStoredIndex() {
  await advanceTimers(1000);
  return readStoredIndex();
}

describe('in an open poem', () => {
  beforeEach(async () => {
    await renderApp();
    await openPoem(freePoem);
  });

  test('a scroll is saved after 1 s of idle time', async () => {
    await scrollList(getCoupletRow(0), 7);

    expect(await waitForStoredIndex()).toBe(7);
  });

  test('nothing is saved while scrolls follow each other within 1 s', async () => {
    await scrollList(getCoupletRow(0), 3);
    await advanceTimers(800);
    await scrollList(getCoupletRow(3), 7);
    await advanceTimers(800);

    expect(await readStoredIndex()).toBe(0);
  });

  test('a scroll without a drag, as by a screen reader, is saved', async () => {
    await emitScroll(getCoupletRow(0), 7);

    expect(await waitForStoredIndex()).toBe(7);
  });

  test('a scroll to the end saves the last couplet', async () => {
    await emitScroll(getCoupletRow(0), 30, 0);

    expect(await waitForStoredIndex()).toBe(35);
  });

  test("opening a couplet's sheet saves that couplet, not the top row", async () => {
    await pressElement(getCoupletRow(8));
    await emitScroll(getCoupletRow(8), 3);

    expect(await waitForStoredIndex()).toBe(8);
  });

  test.each([
    ['leaving the Reader', () => pressButton(t('common.back'))],
    ['going to the background', () => setAppState('background')],
  ])('%s saves the position at once', async (_title, performAction) => {
    await scrollList(getCoupletRow(0), 7);

    await performAction();

    expect(await readStoredIndex()).toBe(7);
  });

  test('a poem change overwrites a pending position of the previous poem', async () => {
    await scrollList(getCoupletRow(0), 7);

    await pressButton(t('reader.nextPoem'));
    await advanceTimers(1000);

    expect(await readStoredValue('position')).toMatchObject({
      poemId: shortPoem.id,
      coupletIndex: 0,
    });
  });
});

test('a late scroll event of the restore does not overwrite the position', async () => {
  await renderApp({ storedData: { position: createPosition(freePoem, 20) } });
  await pressButton(t('home.continueReading'));
  await advanceTimers(2000);

  await emitScroll(getCoupletRow(20), 18);

  expect(await waitForStoredIndex()).toBe(20);
});

test.each([
  ['locked', lockedPoem],
  ['missing', { ...freePoem, id: 'p999' }],
])('the Continue card is hidden when its poem is %s', async (_condition, poem) => {
  await renderApp({ storedData: { position: createPosition(poem, 1) } });

  expect(queryButton(t('home.continueReading'))).toBeNull();
});

test('a position past the end of a shortened poem is clamped to its last couplet', async () => {
  await renderApp({ storedData: { position: createPosition(shortPoem, 40) } });

  expect(getButton(t('home.continueReading'))).toHaveTextContent(/بیت ۵/);
});
