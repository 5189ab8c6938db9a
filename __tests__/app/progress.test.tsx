import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  freeSection,
  getCouplet,
  lockedPoem,
  shortPoem,
} from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  openPoem,
  pressButton,
  queryButton,
  scrollList,
  typeQuery,
} from '@/__tests__/support/screen';
import {
  createFinishedProgress,
  createPosition,
  createProgress,
} from '@/__tests__/support/stored-data';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';

async function readProgress(poem: Poem) {
  return (await readStoredValue('progress')).find(({ poemId }) => poemId === poem.id);
}

function formatUnfinishedLabel(poem: Poem) {
  return t('home.unfinished', { poem: poem.name });
}

describe('a poem opened from Section', () => {
  beforeEach(async () => {
    await renderApp();
    await openPoem(freePoem);
  });

  test('stores its couplet', async () => {
    await scrollList(getCoupletRow(0), 7);
    await advanceTimers(5000);

    expect(await readProgress(freePoem)).toMatchObject({ coupletIndex: 7, isFinished: false });
  });

  test('is finished when its end stays in view for 3 s', async () => {
    await scrollList(getCoupletRow(0), 30);
    await advanceTimers(3000);

    expect(await readProgress(freePoem)).toMatchObject({ isFinished: true });
  });

  test('is not finished when its end is in view for 2 s', async () => {
    await scrollList(getCoupletRow(0), 30);
    await advanceTimers(2000);
    await scrollList(getCoupletRow(30), 10);
    await advanceTimers(5000);

    expect(await readProgress(freePoem)).toMatchObject({ isFinished: false });
  });

  test.each([
    ['the app is in the background', () => setAppState('background')],
    ['its recitation plays', () => pressButton(t('playback.play'))],
  ])('is not finished by its end being in view while %s', async (_condition, performAction) => {
    await scrollList(getCoupletRow(0), 30);

    await performAction();
    await advanceTimers(5000);

    expect(await readProgress(freePoem)).toMatchObject({ isFinished: false });
  });

  test('is finished by Next', async () => {
    await pressButton(t('reader.nextPoem'));

    expect(await readProgress(freePoem)).toMatchObject({ isFinished: true });
  });
});

test.each([
  ['an unfinished poem at its couplet', createProgress(freePoem, 20), 20],
  ['a finished poem at its top', createFinishedProgress(freePoem), 0],
])('Section opens %s', async (_title, record, expectedIndex) => {
  await renderApp({ storedData: { progress: [record], position: createPosition(shortPoem, 1) } });

  await openPoem(freePoem);

  expect(await readStoredValue('position')).toMatchObject({ coupletIndex: expectedIndex });
});

test('a visit from Search leaves the progress unchanged, even at the end of the poem', async () => {
  const progress = [createProgress(freePoem, 20)];
  const { first } = getCouplet(freePoem, 3);
  await renderApp({ storedData: { progress } });
  await pressButton(t('search.title'));
  await typeQuery(first);

  await pressButton(first);
  await scrollList(getCoupletRow(3), 30);
  await advanceTimers(5000);

  expect(await readStoredValue('progress')).toEqual(progress);
});

describe('the second row under Continue', () => {
  function renderHome(positionPoem: Poem, unfinishedPoem: Poem) {
    const position = createPosition(positionPoem, 3);
    return renderApp({ storedData: { position, progress: [createProgress(unfinishedPoem, 3)] } });
  }

  test('resumes the latest unfinished poem', async () => {
    await renderHome(shortPoem, freePoem);

    await pressButton(formatUnfinishedLabel(freePoem));

    expect(await readStoredValue('position')).toMatchObject({
      poemId: freePoem.id,
      coupletIndex: 3,
    });
  });

  test.each([
    ['the poem of Continue', shortPoem],
    ['locked', lockedPoem],
  ])('is absent when that poem is %s', async (_condition, poem) => {
    await renderHome(shortPoem, poem);

    expect(queryButton(formatUnfinishedLabel(poem))).toBeNull();
  });
});

describe('after a lookup in the unfinished poem itself', () => {
  beforeEach(() =>
    renderApp({
      storedData: {
        position: createPosition(freePoem, 3),
        progress: [createProgress(freePoem, 20)],
      },
    }),
  );

  test('the second row offers the couplet where reading stopped', () => {
    expect(getButton(formatUnfinishedLabel(freePoem))).toHaveTextContent(/بیت ۲۱/);
  });

  test('opening Continue leaves that couplet stored', async () => {
    await pressButton(t('home.continueReading'));

    expect(await readProgress(freePoem)).toMatchObject({ coupletIndex: 20 });
  });
});

describe('with one finished poem', () => {
  beforeEach(() =>
    renderApp({
      storedData: { progress: [createFinishedProgress(shortPoem), createProgress(freePoem, 3)] },
    }),
  );

  test("Home shows the book's progress", () => {
    expect(
      screen.getByText(t('home.progress', { finished: 1, total: book.poems.length })),
    ).toBeOnTheScreen();
  });

  test("Home shows the section's progress", () => {
    expect(getButton(freeSection.title)).toHaveTextContent(/۱ خوانده شده/);
  });

  test('Section marks the finished poem', async () => {
    await pressButton(freeSection.title);

    expect(getButton(formatPoemName(shortPoem))).toHaveAccessibleName(/خوانده شده$/);
  });

  test('Section shows the couplet of an unfinished poem', async () => {
    await pressButton(freeSection.title);

    expect(getButton(formatPoemName(freePoem))).toHaveTextContent(/بیت ۴ از ۳۶/);
  });
});
