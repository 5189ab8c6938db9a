import { screen } from '@testing-library/react-native';
import { renderApp, uninstallApp } from '@/__tests__/support/render-app';
import { lockedSection } from '@/__tests__/support/sample-content';
import { completePurchase, pressButton } from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

test('12. Restore unlocks every section after a reinstall', async () => {
  const lockedName = new RegExp(t('common.locked'));
  const services = await renderApp();
  await pressButton(lockedSection.title);
  await completePurchase();
  await uninstallApp();
  // The launch check would restore the purchase by itself.
  services.billing.outcome.replaceState('unavailable');
  await renderApp({ services });
  services.billing.outcome.replaceState('success');
  expect(screen.getAllByRole('button', { name: lockedName })).toHaveLength(9);

  await pressButton(t('settings.title'));
  await pressButton(t('unlock.restore'));
  await pressButton(t('common.back'));

  expect(screen.queryAllByRole('button', { name: lockedName })).toHaveLength(0);
});
