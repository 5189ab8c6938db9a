import { screen } from '@testing-library/react-native';
import { emitEvent, renderApp } from '@/__tests__/support/render-app';
import { freePoem, getTrack } from '@/__tests__/support/sample-content';
import { openPoem, pressButton } from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

const track = getTrack(freePoem);

test('8. a downloaded track plays from the local file while offline', async () => {
  const { audioFiles, audioPlayer, connection } = await renderApp();
  await openPoem(freePoem);
  await pressButton(t('downloads.action.download'));
  await emitEvent(() => audioFiles.completeTransfer(track));
  await emitEvent(() => connection.replaceState('offline'));

  await pressButton(t('playback.play'));

  const [file] = audioFiles.listFiles();
  expect(audioPlayer.getSource()).toMatchObject({
    uri: audioFiles.findUri(file.path),
    isPlaying: true,
  });
});

test('9. playing offline without a download shows the connection message', async () => {
  const { audioPlayer, connection } = await renderApp();
  await emitEvent(() => connection.replaceState('offline'));
  await openPoem(freePoem);

  await pressButton(t('playback.play'));

  expect(screen.getByText(t('playback.offline'))).toBeOnTheScreen();
  expect(audioPlayer.loadRequests).toEqual([]);
});
