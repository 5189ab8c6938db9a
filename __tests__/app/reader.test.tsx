import { screen, within } from '@testing-library/react-native';
import { createTestBook } from '@/__tests__/support/books';
import { pressAndroidBack, renderApp, restartApp } from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  freeSection,
  getCouplet,
  shortPoem,
} from '@/__tests__/support/sample-content';
import {
  completePurchase,
  getCoupletRow,
  getGlossedWord,
  openPoem,
  pressButton,
  pressElement,
  queryButton,
  queryUnlockTitle,
} from '@/__tests__/support/screen';
import { createPosition } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

describe('word sheet', () => {
  test.each([
    [0, 'malek-king'],
    [1, 'molk-kingdom'],
  ])('shows the sense of occurrence %i of a repeated word', async (wordIndex, expectedGlossId) => {
    await renderApp({ storedData: { position: createPosition(freePoem, 34) } });
    await pressButton(t('home.continueReading'));

    await pressElement(within(getCoupletRow(34)).getAllByText(/^م\p{M}?ل\p{M}?ک$/u)[wordIndex]);

    expect(screen.getByText(book.getGlossEntry(expectedGlossId).meaning)).toBeOnTheScreen();
  });

  test('Android Back closes the sheet and stays in the Reader', async () => {
    await renderApp();
    await openPoem(freePoem);
    await pressElement(getGlossedWord(freePoem, 1));

    await pressAndroidBack();

    expect(queryButton(t('reader.openInGlossary'))).toBeNull();
    expect(getCoupletRow(1)).toBeOnTheScreen();
  });
});

describe('Next and Previous', () => {
  const lastPrefacePoem = book.getPoem('p102');
  const lastFreePoem = book.getPoem('p106');

  beforeEach(() => renderApp());

  test('Next crosses a section boundary', async () => {
    await openPoem(lastPrefacePoem);

    await pressButton(t('reader.nextPoem'));

    expect(screen.getByText(getCouplet(freePoem, 0).second)).toBeOnTheScreen();
  });

  test('Previous crosses a section boundary', async () => {
    await openPoem(freePoem);

    await pressButton(t('reader.previousPoem'));

    expect(screen.getByText(getCouplet(lastPrefacePoem, 0).second)).toBeOnTheScreen();
  });

  test('Next replaces the current screen', async () => {
    await openPoem(shortPoem);
    await pressButton(t('reader.nextPoem'));

    await pressButton(t('common.back'));

    expect(screen.getByRole('heading', { name: freeSection.title })).toBeOnTheScreen();
  });

  test('Next leads to Unlock at a locked section', async () => {
    await openPoem(lastFreePoem);

    await pressButton(t('reader.nextPoem'));

    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('a purchase from that Unlock continues to the next poem', async () => {
    await openPoem(lastFreePoem);
    await pressButton(t('reader.nextPoem'));

    await completePurchase();

    expect(screen.getByText(book.getCouplet('p107-0').second)).toBeOnTheScreen();
  });

  test('closing that Unlock returns to the poem', async () => {
    await openPoem(lastFreePoem);
    await pressButton(t('reader.nextPoem'));

    await pressButton(t('common.close'));

    expect(screen.getByText(getCouplet(lastFreePoem, 0).second)).toBeOnTheScreen();
  });
});

test('the hint is shown only for the first poem opened', async () => {
  await renderApp();
  await openPoem(freePoem);
  expect(screen.getByText(t('reader.hint'))).toBeOnTheScreen();

  await restartApp();
  await openPoem(freePoem);

  expect(screen.queryByText(t('reader.hint'))).toBeNull();
});

test('a 137-couplet poem mounts only the rows near the viewport', async () => {
  const longBook = createTestBook({ poemCount: 1, coupletCount: 137 });
  await renderApp({
    book: longBook,
    storedData: { position: createPosition(longBook.poems[0], 0) },
  });

  await pressButton(t('home.continueReading'));

  expect(screen.getAllByRole('listitem').length).toBeLessThan(20);
});
