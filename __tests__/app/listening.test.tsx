import { screen } from '@testing-library/react-native';
import { sampleBook } from '@/__tests__/support/books';
import {
  advanceTimers,
  emitEvent,
  type FakeServices,
  readStoredValue,
  renderApp,
} from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  freeSection,
  getTrack,
  shortPoem,
} from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  getGlossedWord,
  openPoem,
  pressButton,
  pressElement,
  queryButton,
  scrollList,
  selectRange,
} from '@/__tests__/support/screen';
import { createFinishedProgress, createProgress } from '@/__tests__/support/stored-data';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';

const { cues } = getTrack(freePoem);
const thirdPoem = book.getPoem(freeSection.poemIds[2]);

let player: FakeServices['audioPlayer'];

function reciteCouplet(coupletIndex: number) {
  return emitEvent(() => player.emitUpdate('playing', cues[coupletIndex].startMs));
}

function endTrack() {
  return emitEvent(() => player.emitUpdate('ended'));
}

function expectOpenPoem(poem: Poem) {
  expect(screen.getByText(poem.summary)).toBeOnTheScreen();
}

describe('a Reader whose poem is playing', () => {
  let audioFiles: FakeServices['audioFiles'];

  beforeEach(async () => {
    ({ audioPlayer: player, audioFiles } = await renderApp());
    await openPoem(freePoem);
    await pressButton(t('playback.play'));
    await reciteCouplet(0);
  });

  test('moves to the next poem when the track ends', async () => {
    await endTrack();

    expectOpenPoem(shortPoem);
  });

  test('moves on when two tracks end before it renders', async () => {
    await emitEvent(() => {
      player.emitUpdate('ended');
      player.emitUpdate('ended');
    });

    expectOpenPoem(thirdPoem);
  });

  test('returns to Section with one Back after it has moved twice', async () => {
    await endTrack();
    await endTrack();

    await pressButton(t('common.back'));

    expect(getButton(t('playback.playChapter'))).toBeOnTheScreen();
  });

  test.each([
    ['it was scrolled', () => scrollList(getCoupletRow(0), 1)],
    ['its sheet is open', () => pressElement(getGlossedWord(freePoem, 1))],
    ['a range is selected', () => selectRange(1)],
  ])('stays when the track ends and %s', async (_case, prepareReader) => {
    await prepareReader();

    await endTrack();

    expectOpenPoem(freePoem);
  });

  test('does not offer Follow while it follows', () => {
    expect(queryButton(t('playback.follow'))).toBeNull();
  });

  test('offers Follow after a scroll', async () => {
    await scrollList(getCoupletRow(0), 5);

    expect(getButton(t('playback.follow'))).toBeOnTheScreen();
  });

  test('offers Follow after a selection', async () => {
    await selectRange(3);

    await pressButton(t('selection.cancel'));

    expect(getButton(t('playback.follow'))).toBeOnTheScreen();
  });

  test('offers Follow after a scroll and a seek while paused', async () => {
    await pressButton(t('playback.pause'));
    await scrollList(getCoupletRow(0), 5);

    await pressButton(t('playback.forward'));

    expect(getButton(t('playback.follow'))).toBeOnTheScreen();
  });

  test('moves to where playback was paused on another screen', async () => {
    await pressButton(t('downloads.action.download'));
    await emitEvent(() => audioFiles.completeTransfer(getTrack(freePoem)));
    await pressButton(t('downloads.action.manage'));
    await reciteCouplet(20);
    await emitEvent(() => player.emitUpdate('paused'));

    await pressButton(t('common.back'));
    await advanceTimers(1000);

    expect(await readStoredValue('progress')).toMatchObject([{ coupletIndex: 20 }]);
  });
});

describe('Play on a poem resumed at its 21st couplet', () => {
  beforeEach(async () => {
    const progress = [createProgress(freePoem, 20)];
    player = (await renderApp({ storedData: { progress } })).audioPlayer;
    await openPoem(freePoem);
    await pressButton(t('playback.play'));
  });

  test('starts at that couplet', () => {
    expect(player.getSource()?.positionMs).toBe(101_000);
  });

  test('keeps the stored position', async () => {
    await emitEvent(() => player.emitUpdate('playing'));
    await advanceTimers(1000);

    expect(await readStoredValue('position')).toMatchObject({ coupletIndex: 20 });
  });
});

describe('«پخش باب» after the first poem is finished', () => {
  beforeEach(async () => {
    const progress = [createFinishedProgress(freePoem)];
    player = (await renderApp({ storedData: { progress } })).audioPlayer;
    await pressButton(freeSection.title);
    await pressButton(t('playback.playChapter'));
  });

  test('plays the second poem', () => {
    expect(player.getSource()?.metadata.title).toBe(shortPoem.name);
  });

  test("stores the recited couplet as the poem's progress", async () => {
    await reciteCouplet(3);

    expect((await readStoredValue('progress')).at(-1)).toMatchObject({
      poemId: shortPoem.id,
      coupletIndex: 3,
    });
  });

  test("moves Home's Continue card with the recitation", async () => {
    await pressButton(t('common.back'));

    await endTrack();
    await reciteCouplet(1);

    expect(getButton(t('home.continueReading'))).toHaveTextContent(
      new RegExp(`${thirdPoem.name}.*بیت ۲`),
    );
  });
});

test('a section without tracks has no «پخش باب»', async () => {
  await renderApp({ book: sampleBook });

  await pressButton(freeSection.title);

  expect(queryButton(t('playback.playChapter'))).toBeNull();
});
