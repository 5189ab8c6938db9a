import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import formatV1 from '@/__tests__/services/storage/format-v1.json';
import { readStoredValue, renderApp, setAppState } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

test('data in format 1 opens with no notice', async () => {
  await AsyncStorage.multiSet(
    Object.entries(formatV1).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
  );

  await renderApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('data from a newer release shows a notice to update the app', async () => {
  await AsyncStorage.setItem('toranj.favorites', JSON.stringify({ version: 99, data: {} }));

  await renderApp();

  expect(screen.getByRole('alert')).toHaveTextContent(t('storage.newer'));
});

test('a failed write is retried when the app goes to the background', async () => {
  await renderApp();
  await pressButton(t('settings.title'));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await pressButton(t('settings.themes.night'));

  await setAppState('background');

  expect(await readStoredValue('settings')).toMatchObject({ theme: 'night' });
});
