import {
  advanceTimers,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import { freePoem, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  openPoem,
  pressButton,
  queryButton,
  scrollList,
} from '@/__tests__/support/screen';
import { createPosition } from '@/__tests__/support/stored-data';
import { POSITION_SAVE_DELAY_MS } from '@/lib/reading/position-tracker';
import { t } from '@/locales/i18n';

async function scrollFreePoem(coupletIndex: number) {
  await renderApp();
  await openPoem(freePoem);
  await scrollList(getCoupletRow(0), coupletIndex);
}

async function readStoredIndex() {
  return (await readStoredValue('position')).coupletIndex;
}

test('scrolling saves the position only after 1 s of idle time', async () => {
  await scrollFreePoem(7);

  await advanceTimers(900);
  expect(await readStoredIndex()).toBe(0);
  await advanceTimers(100);

  expect(await readStoredIndex()).toBe(7);
});

test('the position skips a row that is less than half visible', async () => {
  await scrollFreePoem(7.6);

  await advanceTimers(POSITION_SAVE_DELAY_MS);

  expect(await readStoredIndex()).toBe(8);
});

test('leaving the Reader saves the position at once', async () => {
  await scrollFreePoem(7);

  await pressButton(t('common.back'));

  expect(await readStoredIndex()).toBe(7);
});

test('going to the background saves the position at once', async () => {
  await scrollFreePoem(7);

  await setAppState('background');

  expect(await readStoredIndex()).toBe(7);
});

test('a poem change overwrites a pending position of the previous poem', async () => {
  await scrollFreePoem(7);

  await pressButton(t('reader.nextPoem'));
  await advanceTimers(POSITION_SAVE_DELAY_MS);

  expect(await readStoredValue('position')).toMatchObject({
    poemId: shortPoem.id,
    coupletIndex: 0,
  });
});

test('a scroll event during the restore does not overwrite the position with 0', async () => {
  await renderApp({ storedData: { position: createPosition(freePoem, 35) } });
  await pressButton(t('home.continueReading'));

  await scrollList(getCoupletRow(35), 0);
  await advanceTimers(POSITION_SAVE_DELAY_MS);

  expect(await readStoredIndex()).toBe(35);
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

test('opening the poem last read from its section keeps the position', async () => {
  await renderApp({ storedData: { position: createPosition(freePoem, 20) } });

  await openPoem(freePoem);

  expect(await readStoredIndex()).toBe(20);
});
