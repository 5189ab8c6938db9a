import { screen } from '@testing-library/react-native';
import { createTestBook } from '@/__tests__/support/books';
import { readStoredValue, renderApp } from '@/__tests__/support/render-app';
import { book } from '@/__tests__/support/sample-content';
import {
  completePurchase,
  dispatchEvent,
  getButton,
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  typeQuery,
} from '@/__tests__/support/screen';
import { TEST_DATE } from '@/__tests__/support/stored-data';
import { formatSectionName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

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

test('results are grouped by section in book order', async () => {
  await enterSearchQuery('آسمان');
  await pressButton(t('search.scope.verses'));

  const headings = screen
    .getAllByRole('heading', { name: /\(/ })
    .map(({ props }) => props.children);

  expect(headings).toEqual(
    ['s0', 's2', 's3'].map((id) => `${formatSectionName(book.getSection(id))} (۱)`),
  );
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

test('a near match is listed under the nothing-found message', async () => {
  await enterSearchQuery('برافراشت بی طناب آسمان');

  expect(screen.getByText(t('search.nothingFound'))).toBeOnTheScreen();
  expect(getButton(freeCouplet.first)).toBeOnTheScreen();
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
