import { screen } from '@testing-library/react-native';
import { createTestBook } from '@/__tests__/support/books';
import { readStoredValue, renderApp, restartApp } from '@/__tests__/support/render-app';
import { book, freePoem, getCouplet } from '@/__tests__/support/sample-content';
import {
  getBackgroundColor,
  getCoupletRow,
  getGlossedWord,
  openPoem,
  pressButton,
  scrollList,
  selectRange,
} from '@/__tests__/support/screen';
import {
  createPosition,
  createRangeFavorite,
  createSettings,
  type StoredData,
} from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';
import { THEMES } from '@/theme/tokens';

const couplet = getCouplet(freePoem, 1);

async function openFreePoem(storedData?: StoredData) {
  await renderApp({ storedData });
  await openPoem(freePoem);
}

test.each(['name', 'title', 'summary'])(
  "the poem's %s is above its first couplet",
  async (field) => {
    await openFreePoem();

    expect(screen.getByText(freePoem[field])).toBeOnTheScreen();
  },
);

test("the header repeats the poem's name once its heading has scrolled away", async () => {
  await openFreePoem();

  await scrollList(getCoupletRow(0), 2);

  expect(screen.getAllByRole('heading', { name: freePoem.name })).toHaveLength(2);
});

describe('the meanings setting', () => {
  beforeEach(() => openFreePoem());

  test('is off by default', () => {
    expect(screen.queryByText(couplet.paraphrase)).toBeNull();
  });

  test('shows the paraphrase under a couplet', async () => {
    await pressButton(t('reader.meanings'));

    expect(screen.getByText(couplet.paraphrase)).toBeOnTheScreen();
  });

  test('shows the word meanings under a couplet', async () => {
    const [{ formMeaning, glossId }] = couplet.wordRefs;
    const meaning = formMeaning ?? book.getGlossEntry(glossId).meaning;

    await pressButton(t('reader.meanings'));

    expect(screen.getByText(`: ${meaning}`, { exact: false })).toBeOnTheScreen();
  });

  test('is stored', async () => {
    await pressButton(t('reader.meanings'));

    expect(await readStoredValue('settings')).toMatchObject({ showMeanings: true });
  });
});

test('a glossed word has no text decoration, which Android draws through the letters', async () => {
  await openFreePoem();

  expect(getGlossedWord(freePoem, 1)).not.toHaveStyle({ textDecorationLine: 'underline' });
});

describe('a word in Nastaliq', () => {
  beforeEach(() => openFreePoem({ settings: createSettings({ verseFont: 3, fontSize: 20 }) }));

  test('has three no-break spaces at each end, inside the drawing area and the hit test', () => {
    expect(getGlossedWord(freePoem, 1).children.join('')).toMatch(/^\u00a0{3}\S.*\S\u00a0{3}$/);
  });

  test('has room for a letter that rises 0.72 em above the line', () => {
    expect(getGlossedWord(freePoem, 1)).toHaveStyle({ fontSize: 18.2, paddingTop: 14 });
  });
});

test('a favorite couplet keeps its number', async () => {
  await openFreePoem({ favorites: [createRangeFavorite(freePoem, 2)] });

  expect(getCoupletRow(2)).toHaveTextContent(/۳/);
});

test('a selected couplet has its own color', async () => {
  await openFreePoem();

  await selectRange(2);

  expect(getBackgroundColor(getCoupletRow(2))).toBe(THEMES.day.colors.selection);
});

test('the first poem that is opened shows the hint', async () => {
  await openFreePoem();

  expect(screen.getByText(t('reader.hint'))).toBeOnTheScreen();
});

test('the hint is not shown again after a restart', async () => {
  await openFreePoem();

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
