import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
  pressAndroidBack,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import { getCouplet, lockedPoem } from '@/__tests__/support/sample-content';
import {
  BUY_LABEL,
  getButton,
  getCoupletRow,
  isTextExposed,
  openPoem,
  pressButton,
} from '@/__tests__/support/screen';
import { createPoemFavorite, FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

const storedData = { entitlement: FULL_ENTITLEMENT };

test('a launch check that never answers does not delay or lock the app', async () => {
  const services = createFakeServices();
  services.billing.outcome.replaceState('timeout');
  await renderApp({ services, storedData });

  await openPoem(lockedPoem);

  expect(getCoupletRow(0)).toBeOnTheScreen();
});

test('an offline launch trusts the stored entitlement', async () => {
  const services = createFakeServices();
  services.connection.replaceState('offline');

  await renderApp({ services, storedData });

  expect(await readStoredValue('entitlement')).toEqual(FULL_ENTITLEMENT);
});

test('an online launch revokes an entitlement that the store does not have', async () => {
  await renderApp({ storedData });

  expect(await readStoredValue('entitlement')).toMatchObject({ full: false, purchaseToken: null });
});

describe('a refund while a paid poem is open and playing', () => {
  const favorites = [createPoemFavorite(lockedPoem)];
  let services: FakeServices;

  beforeEach(async () => {
    services = createFakeServices();
    services.billing.purchase.replaceState('owned');
    await renderApp({ services, storedData: { favorites } });
    await openPoem(lockedPoem);
    await pressButton(t('playback.play'));
    services.billing.purchase.replaceState('notOwned');
    await setAppState('active');
  });

  test('offers the purchase again', () => {
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test('removes the verses from the Reader and from the back stack', () => {
    expect(isTextExposed(getCouplet(lockedPoem, 0).first)).toBe(false);
  });

  test.each([
    ['Close', () => pressButton(t('common.close'))],
    ['Android Back', pressAndroidBack],
  ])('needs one %s to leave Unlock', async (_, leaveUnlock) => {
    await leaveUnlock();

    expect(screen.getByRole('heading', { name: t('home.contents') })).toBeOnTheScreen();
  });

  test('leaves no second Unlock for a back swipe to reveal', () => {
    expect(screen.getAllByText(t('unlock.title'), { includeHiddenElements: true })).toHaveLength(1);
  });

  test('stops playback', () => {
    expect(services.audioPlayer.getSource()).toBeNull();
  });

  test('deletes no user data', async () => {
    expect(await readStoredValue('favorites')).toEqual(favorites);
    expect(await readStoredValue('position')).toMatchObject({ poemId: lockedPoem.id });
  });
});
