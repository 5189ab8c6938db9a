import { screen } from '@testing-library/react-native';
import { createFakeServices, renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

test('Retry on the error screen mounts the app again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const getState = jest.spyOn(services.connection, 'getState').mockImplementation(() => {
    throw new Error('Connection state is unavailable');
  });
  await renderApp({ services });
  expect(screen.getByRole('heading', { name: t('crash.title') })).toBeOnTheScreen();
  getState.mockRestore();
  consoleError.mockRestore();

  await pressButton(t('common.retry'));

  expect(screen.getByRole('heading', { name: t('home.contents') })).toBeOnTheScreen();
});
