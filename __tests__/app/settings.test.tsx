import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar, useColorScheme } from 'react-native';
import {
  advanceTimers,
  createFakeServices,
  readStoredValue,
  renderApp,
  setFontScale,
} from '@/__tests__/support/render-app';
import { book, freePoem, freeSection } from '@/__tests__/support/sample-content';
import {
  getButton,
  getGlossedWord,
  openPoem,
  pressButton,
  pressElement,
} from '@/__tests__/support/screen';
import { createSettings } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { BOOK_FONTS } from '@/theme/fonts';
import { THEMES } from '@/theme/tokens';

const nightData = { settings: createSettings({ theme: 'night' }) };

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await pressButton(t('settings.title'));
}

test('a night launch never applies the day background', async () => {
  await renderApp({ storedData: nightData });

  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([
    [THEMES.night.colors.background],
  ]);
});

test('the splash screen stays until the stored data has loaded', async () => {
  jest
    .mocked(AsyncStorage.getItem)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, null)));
  await renderApp();
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await advanceTimers(500);

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the night theme reaches the keyboard', async () => {
  await renderApp({ storedData: nightData });

  await pressButton(t('search.title'));

  expect(screen.getByRole('searchbox')).toHaveProp('keyboardAppearance', 'dark');
});

test('the size button enlarges the preview couplet', async () => {
  await openSettings();

  await pressButton(t('settings.increaseFontSize'));

  expect(screen.getByText(book.couplets[0].first)).toHaveStyle({ fontSize: 17 * 1.3 });
});

test.each([
  [14, t('settings.decreaseFontSize')],
  [28, t('settings.increaseFontSize')],
])('the size cannot step past %i', async (fontSize, label) => {
  await openSettings({ storedData: { settings: createSettings({ fontSize }) } });

  expect(getButton(label)).toBeDisabled();
});

test('a meaning follows the meaning font and the font size', async () => {
  const settings = createSettings({ meaningFont: 0, fontSize: 20 });
  await renderApp({ storedData: { settings } });

  await pressButton(t('glossary.title'));

  expect(screen.getByText(book.glossEntries[0].meaning)).toHaveStyle({
    fontFamily: BOOK_FONTS[0].family,
    fontSize: 26,
  });
});

test.each(['wifiOnly', 'autoAdvance'] as const)('the %s switch is stored', async (setting) => {
  await openSettings();

  await pressElement(screen.getByRole('switch', { name: t(`settings.${setting}`), checked: true }));

  expect(await readStoredValue('settings')).toEqual(createSettings({ [setting]: false }));
});

test('the sheet in the Reader changes the verse font', async () => {
  await renderApp();
  await openPoem(freePoem);
  await pressButton(t('reader.appearance'));

  await pressButton(joinLabels(t('settings.verseFont'), t('settings.fonts.amiri')));
  await pressButton(t('common.close'));

  expect(getGlossedWord(freePoem, 0)).toHaveStyle({
    fontFamily: 'Amiri_400Regular',
  });
});

test('the sheet in the Reader changes the meaning font', async () => {
  await renderApp();
  await openPoem(freePoem);
  await pressButton(t('reader.appearance'));

  await pressButton(t('settings.meaningFont'));
  await pressButton(joinLabels(t('settings.meaningFont'), t('settings.fonts.amiri')));

  expect(await readStoredValue('settings')).toMatchObject({ verseFont: 0, meaningFont: 1 });
});

test('Restore without a purchase shows the no-purchase message', async () => {
  await openSettings();

  await pressButton(t('unlock.restore'));

  expect(screen.getByText(t('unlock.messages.nothingToRestore'))).toBeOnTheScreen();
});

describe('with the full version', () => {
  async function openPaidSettings() {
    const services = createFakeServices();
    services.billing.purchase.replaceState('owned');
    await openSettings({ services });
    return services.billing;
  }

  test('the Restore row says that it is active', async () => {
    await openPaidSettings();

    expect(screen.getByText(t('settings.fullVersionActive'))).toBeOnTheScreen();
  });

  test('Restore after a refund no longer says that it is active', async () => {
    const billing = await openPaidSettings();
    billing.purchase.replaceState('notOwned');

    await pressButton(t('unlock.restore'));

    expect(screen.queryByText(t('settings.fullVersionActive'))).toBeNull();
  });
});

test('About credits each reciter in the package once', async () => {
  await openSettings();

  await pressButton(t('about.title'));

  expect(screen.getByText(book.audioTracks[0].reciter)).toBeOnTheScreen();
});

test('the night theme makes the status bar light', async () => {
  await renderApp({ storedData: nightData });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('the system theme follows a dark phone', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await renderApp();

  expect(screen.getByText(t('common.appName'))).toHaveStyle({ color: THEMES.night.colors.text });
});

test('system text at 200% doubles the font size and the line height', async () => {
  setFontScale(2);

  await renderApp();

  expect(screen.getByText(freeSection.title)).toHaveStyle({ fontSize: 32, lineHeight: 52 });
});
