import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { freePoem } from '@/__tests__/support/sample-content';
import { getGlossedWord, openPoem, pressButton } from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { BOOK_FONTS } from '@/theme/fonts';
import { THEMES } from '@/theme/tokens';

test('11. the night theme and verse font 5 persist across a restart', async () => {
  const fontLabel = joinLabels(t('settings.verseFont'), t(`settings.fonts.${BOOK_FONTS[5].id}`));
  await renderApp();
  await pressButton(t('settings.title'));
  await pressButton(t('settings.themes.night'));
  await pressButton(fontLabel);

  await restartApp();
  await openPoem(freePoem);

  expect(getGlossedWord(freePoem, 0)).toHaveStyle({
    color: THEMES.night.colors.text,
    fontFamily: BOOK_FONTS[5].family,
  });
});
