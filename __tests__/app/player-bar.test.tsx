import { screen, within } from '@testing-library/react-native';
import { createTestRecitation, sampleBook } from '@/__tests__/support/books';
import { advanceTimers, emitEvent, renderApp } from '@/__tests__/support/render-app';
import { freePoem, getTrack, shortPoem } from '@/__tests__/support/sample-content';
import {
  getButton,
  openPoem,
  pressButton,
  queryButton,
  selectRange,
} from '@/__tests__/support/screen';
import { createSettings } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';
import { addAudioTracks } from '@/scripts/content/recitations';
import { THEMES } from '@/theme/tokens';

const track = getTrack(freePoem);

async function playPoem(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openPoem(freePoem);
  await pressButton(t('playback.play'));
  return services;
}

test('a package without tracks shows no audio bar', async () => {
  await renderApp({ book: sampleBook });

  await openPoem(freePoem);

  expect(screen.queryByText(t('playback.noTrack'))).toBeNull();
  expect(queryButton(t('playback.play'))).toBeNull();
});

test('a poem without a track says so when other poems have one', async () => {
  await renderApp({ book: addAudioTracks(sampleBook, [createTestRecitation(shortPoem)]) });

  await openPoem(freePoem);

  expect(screen.getByText(t('playback.noTrack'))).toBeOnTheScreen();
});

describe('until its track is loaded, the bar', () => {
  beforeEach(async () => {
    await renderApp();
    await openPoem(freePoem);
  });

  test('shows the duration and the reciter', () => {
    expect(getButton(t('playback.play'))).toHaveTextContent(/۳:۰۱، گویندهٔ آزمون/);
  });

  test.each(['playback.rewind', 'playback.position', 'playback.rateLabel'] as const)(
    'has no %s control',
    (key) => {
      expect(screen.queryByLabelText(t(key))).toBeNull();
    },
  );
});

test.each([
  ['playback.rewind', /−۱۰/],
  ['playback.forward', /\+۱۰/],
] as const)('the %s button has Persian digits', async (key, expectedText) => {
  await playPoem();

  expect(getButton(t(key))).toHaveTextContent(expectedText);
});

test('offline, Play marks its message as an error', async () => {
  const { connection } = await renderApp();
  await openPoem(freePoem);
  await emitEvent(() => connection.replaceState('offline'));

  await pressButton(t('playback.play'));

  const message = within(getButton(t('playback.play'))).getByText(t('playback.offline'));
  expect(message).toHaveStyle({ color: THEMES.day.colors.danger });
});

test('a double tap on the selection bar does not change the speed', async () => {
  const { audioPlayer } = await playPoem();
  const point = { pageX: 350, pageY: 790 };
  await selectRange(2);

  await pressButton(t('favorites.add'), point);
  await pressButton(t('playback.rateLabel'), point);

  expect(audioPlayer.getSource()?.rate).toBe(1);
});

test('a double tap on the speed button takes two steps', async () => {
  const { audioPlayer } = await playPoem();
  const point = { pageX: 350, pageY: 790 };

  await pressButton(t('playback.rateLabel'), point);
  await pressButton(t('playback.rateLabel'), point);

  expect(audioPlayer.getSource()?.rate).toBe(1.5);
});

describe('an ended track', () => {
  beforeEach(async () => {
    const settings = createSettings({ autoAdvance: false });
    const { audioPlayer } = await playPoem({ storedData: { settings } });
    await emitEvent(() => audioPlayer.emitUpdate('ended', 180_400));
  });

  test('offers a replay', () => {
    expect(getButton(t('playback.replay'))).toBeOnTheScreen();
  });

  test('shows its duration as the elapsed time', () => {
    expect(screen.getAllByText('۳:۰۱')).toHaveLength(2);
  });
});

describe('stream errors', () => {
  async function failStream(error: 'unplayable' | 'unreachable') {
    const services = await playPoem();
    await emitEvent(() => services.audioPlayer.emitError(error));
    await emitEvent(() => services.audioPlayer.emitError(error));
    return services;
  }

  test('the first shows no notice', async () => {
    const { audioPlayer } = await playPoem();

    await emitEvent(() => audioPlayer.emitError());

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the second shows a notice', async () => {
    await failStream('unplayable');

    expect(screen.getByRole('alert')).toHaveTextContent(t('playback.failedNotice'));
  });

  test('Retry hides the notice', async () => {
    await failStream('unplayable');

    await pressButton(t('common.retry'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Retry leaves a later notice of another feature', async () => {
    await failStream('unplayable');
    await selectRange(2);
    await pressButton(t('selection.copy'));
    await advanceTimers();

    await pressButton(t('common.retry'));

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('a download removes the message of a server outage', async () => {
    const { audioFiles } = await failStream('unreachable');
    await pressButton(t('downloads.action.download'));
    expect(screen.getByText(t('playback.offline'))).toBeOnTheScreen();

    await emitEvent(() => audioFiles.completeTransfer(track));

    expect(screen.queryByText(t('playback.offline'))).toBeNull();
  });
});
