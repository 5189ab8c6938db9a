import { screen } from '@testing-library/react-native';
import { emitEvent, type FakeServices, renderApp } from '@/__tests__/support/render-app';
import { freePoem, getTrack, shortPoem } from '@/__tests__/support/sample-content';
import {
  getButton,
  listHighlightedCouplets,
  openPoem,
  pressButton,
  queryButton,
} from '@/__tests__/support/screen';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

const track = getTrack(freePoem);
const RETURN_LABEL = t('playback.returnToPoem', { poem: freePoem.name });

let services: FakeServices;

/** Plays the downloaded `freePoem` at its 21st couplet, in its Reader. */
beforeEach(async () => {
  services = await renderApp();
  await openPoem(freePoem);
  await pressButton(t('downloads.action.download'));
  await emitEvent(() => services.audioFiles.completeTransfer(track));
  await pressButton(t('playback.play'));
  await emitEvent(() => services.audioPlayer.emitUpdate('playing', track.cues[20].startMs));
});

describe('in Section, the compact player', () => {
  beforeEach(() => pressButton(t('common.back')));

  test("shows the poem's name", () => {
    expect(getButton(RETURN_LABEL)).toHaveTextContent(new RegExp(`^${freePoem.name}`));
  });

  test('pauses playback', async () => {
    await pressButton(t('playback.pause'));

    expect(services.audioPlayer.getSource()?.isPlaying).toBe(false);
  });

  test('dismisses playback', async () => {
    await pressButton(t('playback.dismiss'));

    expect(services.audioPlayer.getSource()).toBeNull();
    expect(queryButton(RETURN_LABEL)).toBeNull();
  });

  test('returns to the recited couplet', async () => {
    await pressButton(RETURN_LABEL);

    expect(listHighlightedCouplets()).toEqual(['بیت ۲۱']);
  });
});

describe('in Downloads, above the Reader', () => {
  beforeEach(() => pressButton(t('downloads.action.manage')));

  test('the compact player goes back to that Reader', async () => {
    await pressButton(RETURN_LABEL);
    await pressButton(t('common.back'));

    expect(screen.queryByRole('heading', { name: t('downloads.title') })).toBeNull();
    expect(getButton(formatPoemName(shortPoem))).toBeOnTheScreen();
  });

  test("a double tap on the compact player's close button deletes no download", async () => {
    const point = { pageX: 38, pageY: 770 };

    await pressButton(t('playback.dismiss'), point);
    await pressButton(t('downloads.action.delete'), point);

    expect(services.audioFiles.listFiles()).toHaveLength(1);
  });
});

describe("in another poem's Reader", () => {
  beforeEach(async () => {
    await pressButton(t('common.back'));
    await pressButton(formatPoemName(shortPoem));
  });

  test('no second player is shown', () => {
    expect(queryButton(t('playback.dismiss'))).toBeNull();
  });

  test('the audio bar pauses the current track', async () => {
    await pressButton(`${t('playback.pause')} ${freePoem.name}`);

    expect(services.audioPlayer.getSource()?.isPlaying).toBe(false);
  });

  test('returning to the recited poem keeps the poem being read in the stack', async () => {
    await pressButton(RETURN_LABEL);
    await pressButton(t('common.back'));

    expect(screen.getAllByRole('listitem')).toHaveLength(shortPoem.coupletIds.length);
  });

  test('Play replaces the current track', async () => {
    await pressButton(t('playback.play'));

    expect(services.audioPlayer.getSource()?.metadata.title).toBe(shortPoem.name);
  });

  describe('offline, Play', () => {
    beforeEach(async () => {
      await emitEvent(() => services.connection.replaceState('offline'));
      await pressButton(t('playback.play'));
    });

    test('leaves the current track playing', () => {
      expect(services.audioPlayer.getSource()).toMatchObject({
        metadata: { title: freePoem.name },
        isPlaying: true,
      });
    });

    test('shows the connection message', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(t('playback.offline'));
    });

    test('hides that message when it is pressed again online', async () => {
      await emitEvent(() => services.connection.replaceState('wifi'));

      await pressButton(t('playback.play'));

      expect(screen.queryByRole('alert')).toBeNull();
    });
  });
});
