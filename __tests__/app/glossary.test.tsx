import { screen, within } from '@testing-library/react-native';
import { renderApp } from '@/__tests__/support/render-app';
import { book } from '@/__tests__/support/sample-content';
import {
  dispatchEvent,
  getButton,
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  queryUnlockTitle,
  typeQuery,
} from '@/__tests__/support/screen';
import type { GlossEntry } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const soulEntry = book.getGlossEntry('ravan-soul');

function formatEntryLabel({ headword, meaning }: GlossEntry) {
  return joinLabels(headword, meaning);
}

beforeEach(async () => {
  await renderApp();
  await pressButton(t('glossary.title'));
});

test('the list starts with the heading and the first entry of the first letter', () => {
  expect(screen.getByRole('heading', { name: 'ا' })).toBeOnTheScreen();
  expect(getButton(formatEntryLabel(book.glossEntries[0]))).toBeOnTheScreen();
});

test('a screen reader steps through the letter strip', async () => {
  const strip = screen.getByLabelText(t('glossary.letterIndex'));

  await dispatchEvent(strip, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(strip).toHaveAccessibilityValue({ text: 'ب' });
});

test('the filter normalizes an Arabic keyboard spelling', async () => {
  await typeQuery('ملك');

  expect(getButton(formatEntryLabel(book.getGlossEntry('malek-king')))).toBeOnTheScreen();
});

test('the no-match state leads back to the whole list', async () => {
  await typeQuery('هواپیما');

  await pressButton(t('glossary.showAll'));

  expect(getButton(formatEntryLabel(book.glossEntries[0]))).toBeOnTheScreen();
});

describe('Glossary Entry', () => {
  const [freeCouplet, lockedCouplet] = soulEntry.coupletIds.map(book.getCouplet);

  beforeEach(async () => {
    await typeQuery('روان');
    await pressButton(formatEntryLabel(soulEntry));
  });

  test('highlights only the occurrence that has this sense', () => {
    const card = within(getButton(freeCouplet.first));
    const highlightCounts = [freeCouplet.first, freeCouplet.second].map(
      (hemistich) => within(card.getByText(hemistich)).queryAllByText('روان').length,
    );

    expect(highlightCounts).toEqual([0, 1]);
  });

  test('a couplet opens the Reader there', async () => {
    await pressButton(freeCouplet.first);

    expect(listHighlightedCouplets()).toEqual(['بیت ۸']);
  });

  test('a locked couplet does not expose its second hemistich', () => {
    expect(isTextExposed(lockedCouplet.second)).toBe(false);
  });

  test('a locked couplet opens Unlock', async () => {
    await pressButton(lockedCouplet.first);

    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('links to the other sense of the same spelling', async () => {
    const { headword, meaning } = book.getGlossEntry('ravan-flowing');

    await pressButton(t('glossary.definition', { headword, meaning }));

    expect(screen.getByText(meaning)).toBeOnTheScreen();
  });
});
