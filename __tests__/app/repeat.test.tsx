import NativeSlider from '@react-native-community/slider';
import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  emitEvent,
  type FakeServices,
  renderApp,
} from '@/__tests__/support/render-app';
import { bookPackage, freePoem } from '@/__tests__/support/sample-content';
import {
  getButton,
  openPoem,
  pressButton,
  queryButton,
  selectRange,
} from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

function getSliderWrapper() {
  return screen.UNSAFE_getByType(NativeSlider).parent;
}

test('a selection offers no Repeat when the track has no cues', async () => {
  const audioTracks = bookPackage.audioTracks.map((track) => ({ ...track, cues: [] }));
  await renderApp({ book: { ...bookPackage, audioTracks } });
  await openPoem(freePoem);

  await selectRange(1, 2);

  expect(queryButton(t('playback.repeat'))).toBeNull();
});

describe('after Repeat on the couplets from 6 s to 16 s', () => {
  let player: FakeServices['audioPlayer'];

  beforeEach(async () => {
    player = (await renderApp()).audioPlayer;
    await openPoem(freePoem);
    await selectRange(1, 2);
    await pressButton(t('playback.repeat'));
    await emitEvent(() => player.emitUpdate('playing'));
  });

  test('playback returns to the start of the range', async () => {
    await emitEvent(() => player.emitUpdate('playing', 16_100));

    expect(player.getSource()?.positionMs).toBe(6000);
  });

  test('the seek slider, which replaces the button, ignores the rest of a double tap', () => {
    expect(getSliderWrapper()).toHaveStyle({ pointerEvents: 'none' });
  });

  test('the seek slider accepts touches after 350 ms', async () => {
    await advanceTimers(350);

    expect(getSliderWrapper()).not.toHaveStyle({ pointerEvents: 'none' });
  });

  test('a chip names the range', () => {
    expect(getButton(t('playback.stopRepeating'))).toHaveTextContent(/تکرار بیت ۲ تا ۳/);
  });

  test('the compact player names the range', async () => {
    await pressButton(t('common.back'));

    expect(screen.getByText('تکرار بیت ۲ تا ۳')).toBeOnTheScreen();
  });

  test('dismissing the chip lets playback continue', async () => {
    await pressButton(t('playback.stopRepeating'));

    await emitEvent(() => player.emitUpdate('playing', 16_100));

    expect(player.getSource()?.positionMs).toBe(16_100);
  });
});
