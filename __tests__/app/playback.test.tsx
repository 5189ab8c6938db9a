import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  emitEvent,
  type FakeServices,
  MEDIA_URL,
  renderApp,
} from '@/__tests__/support/render-app';
import { freePoem, getTrack } from '@/__tests__/support/sample-content';
import {
  getButton,
  listHighlightedCouplets,
  openPoem,
  pressButton,
  selectRange,
} from '@/__tests__/support/screen';
import * as verseRuns from '@/lib/reading/verse-runs';
import { t } from '@/locales/i18n';

const mockKeepAwake = { lockCount: 0 };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockKeepAwake.lockCount += 1;
      return () => {
        mockKeepAwake.lockCount -= 1;
      };
    }, []),
}));

const track = getTrack(freePoem);

let player: FakeServices['audioPlayer'];

function emitPosition(positionMs: number) {
  return emitEvent(() => player.emitUpdate('playing', positionMs));
}

describe('after Play', () => {
  beforeEach(async () => {
    player = (await renderApp()).audioPlayer;
    await openPoem(freePoem);
    await pressButton(t('playback.play'));
  });

  test('the track streams from the media store', () => {
    expect(player.getSource()?.uri).toBe(`${MEDIA_URL}/audio/${track.objectKey}`);
  });

  test('the button is busy while buffering', () => {
    expect(getButton(t('playback.pause'))).toBeBusy();
  });

  test('no couplet is highlighted before the first cue', async () => {
    await emitPosition(track.cues[0].startMs - 1);

    expect(listHighlightedCouplets()).toEqual([]);
  });

  test('the recited couplet is highlighted', async () => {
    await emitPosition(track.cues[2].startMs);

    expect(listHighlightedCouplets()).toEqual(['بیت ۳']);
  });

  test('another poem has no highlight', async () => {
    await emitPosition(track.cues[2].startMs);

    await pressButton(t('reader.nextPoem'));

    expect(listHighlightedCouplets()).toEqual([]);
  });

  test('a progress event within one couplet renders no row', async () => {
    await emitPosition(track.cues[0].startMs);
    await advanceTimers(1000);
    // A row splits its hemistichs each time it renders.
    const splitVerseRuns = jest.spyOn(verseRuns, 'splitVerseRuns');

    await emitPosition(track.cues[0].startMs + 2000);

    expect(screen.getByText('۰:۰۳')).toBeOnTheScreen();
    expect(splitVerseRuns).not.toHaveBeenCalled();
  });

  test.each([
    [t('playback.forward'), 40_000],
    [t('playback.rewind'), 20_000],
  ])('«%s» seeks from 30,000 ms to %i ms', async (label, expectedPositionMs) => {
    await emitPosition(30_000);

    await pressButton(label);

    expect(player.getSource()?.positionMs).toBe(expectedPositionMs);
  });

  test('the speed button applies the next rate', async () => {
    await pressButton(t('playback.rateLabel'));

    expect(player.getSource()?.rate).toBe(1.25);
  });

  test('a selection plays from its first couplet', async () => {
    await selectRange(3, 4);

    await pressButton(t('selection.play'));

    expect(player.getSource()?.positionMs).toBe(track.cues[3].startMs);
  });

  test('the screen is kept awake until playback pauses', async () => {
    expect(mockKeepAwake.lockCount).toBe(1);

    await pressButton(t('playback.pause'));

    expect(mockKeepAwake.lockCount).toBe(0);
  });
});
