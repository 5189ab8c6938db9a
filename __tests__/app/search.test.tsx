import { screen, within } from '@testing-library/react-native';
import { createBookFromCouplets, createTestBook } from '@/__tests__/support/books';
import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { readStoredValue, renderApp } from '@/__tests__/support/render-app';
import { book, freePoem, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  completePurchase,
  dispatchEvent,
  getButton,
  getCoupletRow,
  HIGHLIGHT_STYLE,
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  queryUnlockTitle,
  typeQuery,
} from '@/__tests__/support/screen';
import { createSearchBook } from '@/__tests__/support/search';
import { createPosition, TEST_DATE } from '@/__tests__/support/stored-data';
import { formatSectionName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import type { SourceCouplet } from '@/scripts/content/ganjoor-source';

const freeCouplet = book.getCouplet('p101-1');
const lockedFirstMatch = book.getCouplet('p107-3');
const lockedSecondMatch = book.getCouplet('p109-2');

async function enterSearchQuery(query: string, options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await pressButton(t('search.title'));
  await typeQuery(query);
}

async function readRecentTexts() {
  return ((await readStoredValue('recentQueries')) ?? []).map(({ text }) => text);
}

function listGroupHeadings() {
  return screen.getAllByRole('heading', { name: /\(/ }).map(({ children }) => children.join(''));
}

test('exact matches are grouped by section in book order', async () => {
  await enterSearchQuery('سمان');

  expect(listGroupHeadings()).toEqual(
    ['s0', 's2', 's3'].map((id) => `${formatSectionName(book.getSection(id))} (۱)`),
  );
});

test('poems are listed before couplets', async () => {
  await enterSearchQuery('گربه');

  expect(listGroupHeadings()).toEqual(['شعرها (۱)', 'باب ششم، در خرسندی (۱)']);
});

test('words in any order have their own heading after the exact matches', async () => {
  const couplets: SourceCouplet[] = [
    ['سرخ است گل', 'در باغ'],
    ['گل سرخ', 'در دشت'],
  ];

  await enterSearchQuery('گل سرخ', { book: createBookFromCouplets([couplets]) });

  expect(listGroupHeadings()).toEqual(['دیباچه، در آزمون (۱)', 'بیت‌هایی با همین واژه‌ها (۱)']);
});

test('fuzzy couplets are listed before the glossary', async () => {
  const entries = createTestEntries([['میوه', 'باق سیب']]);

  await enterSearchQuery('باق سیب', { book: createSearchBook([['باغ سیب', 'گل سرخ']], entries) });

  expect(listGroupHeadings()).toEqual([`${t('search.fuzzyMatches')} (۱)`, 'واژه‌نامه (۱)']);
});

describe('a poem result', () => {
  test('shows its name, summary and location', async () => {
    await enterSearchQuery('خیاط داروغه');

    expect(getButton(shortPoem.name)).toHaveTextContent(
      /داروغه و خیاط.*مالیات او را می‌بخشد.*باب اول.*شعر ۲/,
    );
  });

  test('highlights the query in its name', async () => {
    await enterSearchQuery('پرخور');

    expect(within(getButton('موش پرخور')).getByText('پرخور')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('opens the poem at its top, although it was read further', async () => {
    await enterSearchQuery(freePoem.name, {
      storedData: { position: createPosition(freePoem, 30) },
    });

    await pressButton(freePoem.name);

    expect(getCoupletRow(0)).toBeOnTheScreen();
  });

  test('says that its poem is locked', async () => {
    await enterSearchQuery(lockedPoem.name);

    expect(getButton(lockedPoem.name)).toHaveAccessibleName(new RegExp(`${t('common.locked')}$`));
  });

  test('opens Unlock for a locked poem', async () => {
    await enterSearchQuery(lockedPoem.name);

    await pressButton(lockedPoem.name);

    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('is not listed under the nothing-found message', async () => {
    await enterSearchQuery('فروتنی');

    expect(screen.queryByText(t('search.nothingFound'))).toBeNull();
  });
});

test('a verse result opens the Reader at its couplet', async () => {
  await enterSearchQuery('آسمان');

  await pressButton(freeCouplet.first);

  expect(listHighlightedCouplets()).toEqual(['بیت ۲']);
});

test('going back from a result keeps the query', async () => {
  await enterSearchQuery('آسمان');
  await pressButton(freeCouplet.first);

  await pressButton(t('common.back'));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('آسمان');
});

test('the glossary scope lists no couplet', async () => {
  await enterSearchQuery('روان');

  await pressButton(t('search.scope.glossary'));

  expect(screen.getByRole('heading', { name: /\(/ })).toHaveTextContent(/^واژه‌نامه/);
});

test('a locked result does not expose its second hemistich', async () => {
  await enterSearchQuery('آسمان');

  expect(getButton(lockedSecondMatch.first)).toBeOnTheScreen();
  expect(isTextExposed(lockedSecondMatch.second)).toBe(false);
});

test('only a locked result that matches in its second hemistich has the note', async () => {
  await enterSearchQuery('آسمان');

  const note = new RegExp(t('book.inSecondHemistich'));
  expect(getButton(lockedSecondMatch.first)).toHaveTextContent(note);
  expect(getButton(lockedFirstMatch.first)).not.toHaveTextContent(note);
});

test('a locked result continues to its couplet after the purchase', async () => {
  await enterSearchQuery('آسمان');
  await pressButton(lockedSecondMatch.first);

  await completePurchase();

  expect(listHighlightedCouplets()).toEqual(['بیت ۳']);
});

test('more than 200 matches show the cap with the total', async () => {
  await enterSearchQuery('مصراع', { book: createTestBook({ poemCount: 5, coupletCount: 50 }) });

  expect(screen.getByText('نمایش ۲۰۰ نتیجهٔ نخست از ۲۵۰ نتیجه')).toBeOnTheScreen();
});

test('no match shows the tip', async () => {
  await enterSearchQuery('هواپیما (*\\');

  expect(screen.getByText(t('search.nothingFoundTip'))).toBeOnTheScreen();
});

describe('a misquoted line', () => {
  beforeEach(() => enterSearchQuery('برافراشت بی طناب آسمان'));

  test('lists the closest couplet with the shared words highlighted', () => {
    expect(within(getButton(freeCouplet.first)).getByText('برافراشت بی')).toHaveStyle(
      HIGHLIGHT_STYLE,
    );
  });

  test('has no nothing-found message', () => {
    expect(screen.queryByText(t('search.nothingFound'))).toBeNull();
  });
});

test('the location of a result joins «بیت» to its number with a no-break space', async () => {
  await enterSearchQuery('آسمان');

  expect(getButton(freeCouplet.first).props.accessibilityLabel).toContain('بیت\u00a0۲');
});

describe('recent queries', () => {
  beforeEach(() => enterSearchQuery('آسمان'));

  test('typing stores nothing', async () => {
    expect(await readRecentTexts()).toEqual([]);
  });

  test('submitting stores the query', async () => {
    await dispatchEvent(screen.getByRole('searchbox'), 'submitEditing');

    expect(await readRecentTexts()).toEqual(['آسمان']);
  });

  test('opening a result stores the query', async () => {
    await pressButton(freeCouplet.first);

    expect(await readRecentTexts()).toEqual(['آسمان']);
  });
});

describe('a stored recent query', () => {
  const recentQueries = [{ text: 'آسمان', at: TEST_DATE }];

  beforeEach(() => enterSearchQuery('', { storedData: { recentQueries } }));

  test('runs when pressed', async () => {
    await pressButton('آسمان');

    expect(getButton(freeCouplet.first)).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await pressButton(t('search.clearRecent'));

    expect(await readRecentTexts()).toEqual([]);
  });
});
