import { screen } from '@testing-library/react-native';
import { createFakeServices, renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/screen';
import { reportError } from '@/lib/errors/report-error';
import { t } from '@/locales/i18n';

const renderError = new Error('Connection state is unavailable');

beforeEach(async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const getState = jest.spyOn(services.connection, 'getState').mockImplementation(() => {
    throw renderError;
  });
  await renderApp({ services });
  getState.mockRestore();
  consoleError.mockRestore();
});

test('a render error shows the error screen', () => {
  expect(screen.getByRole('heading', { name: t('crash.title') })).toBeOnTheScreen();
});

test('a render error is logged', () => {
  expect(reportError).toHaveBeenCalledWith('render the app', renderError);
});

test('Retry on the error screen mounts the app again', async () => {
  await pressButton(t('common.retry'));

  expect(screen.getByRole('heading', { name: t('home.contents') })).toBeOnTheScreen();
});
