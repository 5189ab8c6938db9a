import type { Page } from '@playwright/test';
import { getButton, setOverride } from '@/e2e/support/app';
import { lockedSection } from '@/e2e/support/book';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const openSettings = (page: Page) => getButton(page, t('settings.title')).tap();
const openUnlock = (page: Page) => getButton(page, lockedSection.title).tap();

captureScene('settings', {}, openSettings);

captureScene('settings-meaning-font', {}, async (page) => {
  await openSettings(page);
  await getButton(page, t('settings.meaningFont')).tap();
});

captureScene('settings-restore', {}, async (page) => {
  await openSettings(page);
  await getButton(page, t('unlock.restore')).tap();
});

captureScene('about', {}, async (page) => {
  await openSettings(page);
  await getButton(page, t('about.title')).tap();
});

captureScene('unlock', {}, openUnlock);
captureScene('unlock-price-loading', { overrides: 'billing=timeout' }, openUnlock);
captureScene('unlock-no-price', { overrides: 'billing=unavailable&book=no-tracks' }, openUnlock);

captureScene('unlock-nothing-to-restore', {}, async (page) => {
  await openUnlock(page);
  await getButton(page, t('unlock.restore')).tap();
});

for (const outcome of ['timeout', 'pending', 'unavailable', 'success']) {
  captureScene(`unlock-buy-${outcome}`, {}, async (page) => {
    await openUnlock(page);
    const buyButton = page.getByRole('button', { name: t('unlock.buy', { price: '' }) });
    await buyButton.waitFor();
    await setOverride(page, `billing=${outcome}`);
    await buyButton.tap();
  });
}
