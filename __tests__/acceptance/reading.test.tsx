import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, restartApp } from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  getCouplet,
  lockedPoem,
  lockedSection,
} from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  getGlossedWord,
  isTextExposed,
  openPoem,
  pressButton,
  pressElement,
  queryButton,
  queryUnlockTitle,
  scrollList,
} from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

test('1. a fresh install lists 11 sections, locks Chapters 2 to 10 and has no Continue card', async () => {
  await renderApp();

  const lockStates = book.sections.map((section) =>
    getButton(section.title).props.accessibilityLabel.endsWith(t('common.locked')),
  );
  expect(lockStates).toEqual([false, false, ...Array(9).fill(true)]);
  expect(queryButton(t('home.continueReading'))).toBeNull();
});

test('2. Chapter 3 opens Unlock and shows no verse in the free version', async () => {
  await renderApp();

  await pressButton(lockedSection.title);

  expect(queryUnlockTitle()).toBeOnTheScreen();
  expect(isTextExposed(getCouplet(lockedPoem, 0).first)).toBe(false);
});

describe('3. an underlined word', () => {
  const entry = book.getGlossEntry(getCouplet(freePoem, 1).wordRefs[0].glossId);

  beforeEach(async () => {
    await renderApp();
    await openPoem(freePoem);
    await pressElement(getGlossedWord(freePoem, 1));
  });

  test('opens a sheet with its meaning', () => {
    expect(screen.getByRole('button', { name: new RegExp(entry.meaning) })).toHaveTextContent(
      entry.meaning,
      { exact: false },
    );
  });

  test('links to its glossary entry', async () => {
    await pressButton(t('reader.openInGlossary'));

    expect(screen.getByRole('heading', { name: t('glossary.title') })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: entry.headword })).toBeOnTheScreen();
  });
});

test('6. Continue opens the same poem at couplet 12 after the app is killed', async () => {
  await renderApp();
  await openPoem(freePoem);
  await scrollList(getCoupletRow(0), 11);
  await advanceTimers(1000);

  await restartApp();
  expect(getButton(t('home.continueReading'))).toHaveTextContent(/بیت ۱۲/);
  await pressButton(t('home.continueReading'));

  expect(getCoupletRow(11)).toHaveTextContent(getCouplet(freePoem, 11).first, { exact: false });
  expect(isTextExposed(getCouplet(freePoem, 0).first)).toBe(false);
});
