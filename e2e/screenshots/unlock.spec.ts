import { createPoemFavorite } from '@/__tests__/support/stored-data';
import { getButton, getText, setOverride } from '@/e2e/support/app';
import { lockedPoem } from '@/e2e/support/book';
import { buyWithOutcome, openUnlock, openUnlockWhilePlaying } from '@/e2e/support/unlock';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const storedData = { favorites: [createPoemFavorite(lockedPoem)] };

captureScene('unlock', {}, openUnlock);
captureScene('unlock-large-text', { overrides: 'fontScale=2' }, openUnlock);
captureScene('unlock-playing', {}, openUnlockWhilePlaying);
captureScene('unlock-offline', { overrides: 'connection=offline' }, openUnlock);
captureScene('unlock-price-loading', { overrides: 'billing=timeout' }, openUnlock);
captureScene('unlock-no-price', { overrides: 'billing=unavailable&book=no-tracks' }, openUnlock);

captureScene('unlock-poem', { storedData }, async (page) => {
  await getButton(page, t('favorites.title')).tap();
  await getButton(page, lockedPoem.name).tap();
});

captureScene('unlock-nothing-to-restore', {}, async (page) => {
  await openUnlock(page);
  await getButton(page, t('unlock.restore')).tap();
});

captureScene('unlock-restore-unavailable', { overrides: 'billing=unavailable' }, async (page) => {
  await openUnlock(page);
  await getButton(page, t('unlock.restore')).tap();
});

for (const outcome of ['timeout', 'pending', 'unavailable', 'success']) {
  captureScene(`unlock-buy-${outcome}`, {}, (page) => buyWithOutcome(page, outcome));
}

captureScene('unlock-declined', {}, async (page) => {
  await buyWithOutcome(page, 'pending');
  await getText(page, t('unlock.messages.pending')).waitFor();
  await setOverride(page, 'purchase=notOwned');
  await getText(page, t('unlock.messages.declined')).waitFor();
});
