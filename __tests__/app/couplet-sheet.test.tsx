import BottomSheet from '@gorhom/bottom-sheet';
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTimers, pressAndroidBack, renderApp } from '@/__tests__/support/render-app';
import { book, freePoem, getCouplet } from '@/__tests__/support/sample-content';
import {
  dispatchEvent,
  getButton,
  getCoupletRow,
  getGlossedWord,
  listHighlightedCouplets,
  pressButton,
  pressElement,
  queryButton,
  runAccessibilityAction,
} from '@/__tests__/support/screen';
import { createPosition } from '@/__tests__/support/stored-data';
import { getSpanText } from '@/lib/reading/text-segments';
import { t } from '@/locales/i18n';

const couplet = getCouplet(freePoem, 1);
const words = couplet.wordRefs.map((wordRef) => getSpanText(couplet, wordRef));

async function resumeFreePoem(coupletIndex: number) {
  await renderApp({ storedData: { position: createPosition(freePoem, coupletIndex) } });
  await pressButton(t('home.continueReading'));
}

async function openSheet(coupletIndex: number) {
  await resumeFreePoem(coupletIndex);
  await pressElement(getCoupletRow(coupletIndex));
}

function queryParaphrase(coupletIndex: number) {
  return screen.queryByText(getCouplet(freePoem, coupletIndex).paraphrase);
}

function listSheetWords() {
  return screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel.split('،')[0])
    .filter((label) => words.includes(label));
}

function getEmphasizedWord() {
  return screen.getByRole('button', { name: new RegExp(t('reader.openInGlossary')) });
}

describe('a tap on a couplet', () => {
  beforeEach(() => openSheet(1));

  test('shows its paraphrase', () => {
    expect(queryParaphrase(1)).toBeOnTheScreen();
  });

  test('lists its hard words in order', () => {
    expect(listSheetWords()).toEqual(words);
  });

  test('highlights it', () => {
    expect(listHighlightedCouplets()).toEqual(['بیت ۲']);
  });

  test('moves the screen reader focus into the sheet', async () => {
    await advanceTimers(300);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });
});

describe('a tapped word', () => {
  test('is listed first', async () => {
    await resumeFreePoem(1);

    await pressElement(within(getCoupletRow(1)).getByText(words[1]));

    expect(listSheetWords().slice(0, 2)).toEqual([words[1], words[0]]);
  });

  test('shows the meaning of a negated form before its headword and meaning', async () => {
    const [{ formMeaning, glossId }] = getCouplet(freePoem, 23).wordRefs;
    const definition = t('glossary.definition', { ...book.getGlossEntry(glossId) });
    await resumeFreePoem(23);

    await pressElement(getGlossedWord(freePoem, 23));

    expect(getEmphasizedWord()).toHaveTextContent(`${formMeaning}${definition}`, { exact: false });
  });

  test.each([
    [0, 'malek-king'],
    [1, 'molk-kingdom'],
  ])('has the sense of occurrence %i of its spelling', async (wordIndex, expectedGlossId) => {
    await resumeFreePoem(34);

    await pressElement(within(getCoupletRow(34)).getAllByText(/^م\p{M}?ل\p{M}?ک$/u)[wordIndex]);

    const { meaning } = book.getGlossEntry(expectedGlossId);
    expect(getEmphasizedWord()).toHaveTextContent(meaning, { exact: false });
  });
});

describe('in the open sheet', () => {
  beforeEach(() => openSheet(1));

  test('any word leads to its glossary entry', async () => {
    const { headword } = book.getGlossEntry(couplet.wordRefs[1].glossId);

    await pressButton(words[1]);

    expect(screen.getByRole('heading', { name: headword })).toBeOnTheScreen();
  });

  test.each([
    ['Previous', t('reader.previousCouplet'), 0],
    ['Next', t('reader.nextCouplet'), 2],
  ])('%s shows the adjacent couplet', async (_name, label, expectedIndex) => {
    await pressButton(label);

    expect(queryParaphrase(expectedIndex)).toBeOnTheScreen();
  });

  test('quick presses of Next all count', async () => {
    const point = { pageX: 90, pageY: 480 };

    await pressButton(t('reader.nextCouplet'), point);
    await pressButton(t('reader.nextCouplet'), point);

    expect(queryParaphrase(3)).toBeOnTheScreen();
  });

  test('Next announces the new paraphrase', async () => {
    await pressButton(t('reader.nextCouplet'));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringContaining(getCouplet(freePoem, 2).paraphrase),
      { queue: true },
    );
  });

  test('a tap on another couplet shows that couplet', async () => {
    await pressElement(getCoupletRow(4));

    expect(queryParaphrase(4)).toBeOnTheScreen();
  });

  test('a long press replaces the sheet with a selection', async () => {
    await dispatchEvent(getCoupletRow(4), 'longPress');

    expect(getButton(t('selection.copy'))).toBeOnTheScreen();
  });

  test('Android Back closes only the sheet', async () => {
    await pressAndroidBack();

    expect(queryParaphrase(1)).toBeNull();
    expect(getCoupletRow(1)).toBeOnTheScreen();
  });
});

test.each([
  ['Previous', 0, t('reader.previousCouplet')],
  ['Next', 35, t('reader.nextCouplet')],
])('%s is disabled at index %i', async (_name, coupletIndex, label) => {
  await openSheet(coupletIndex);

  expect(getButton(label)).toBeDisabled();
});

test('a screen reader opens the sheet with the action of the couplet', async () => {
  await resumeFreePoem(1);

  await runAccessibilityAction(getCoupletRow(1), t('reader.paraphrase'));

  expect(queryParaphrase(1)).toBeOnTheScreen();
});

test('Android Back closes a modal sheet that failed to open', async () => {
  jest.spyOn(BottomSheet.prototype, 'close').mockImplementationOnce(() => {});
  await resumeFreePoem(1);
  await pressButton(t('reader.appearance'));

  await pressAndroidBack();
  await advanceTimers(300);

  expect(queryButton(t('common.close'))).toBeNull();
});
