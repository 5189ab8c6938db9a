import { screen } from '@testing-library/react-native';
import { createTestBook, sampleBook } from '@/__tests__/support/books';
import {
  advanceTimers,
  createFakeServices,
  emitEvent,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import { bookPackage, lockedPoem, lockedSection } from '@/__tests__/support/sample-content';
import { BUY_LABEL, completePurchase, getButton, pressButton } from '@/__tests__/support/screen';
import { createPoemFavorite } from '@/__tests__/support/stored-data';
import type { BillingOutcome } from '@/dev/stand-ins/fake-billing';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { unavailableBilling } from '@/services/billing/unavailable-billing';

async function openUnlock(outcome: BillingOutcome = 'success', testPackage = bookPackage) {
  const services = createFakeServices();
  services.billing.outcome.replaceState(outcome);
  await renderApp({ book: testPackage, services });
  await pressButton(lockedSection.title);
  return services.billing;
}

async function buyWithOutcome(outcome: BillingOutcome) {
  const billing = await openUnlock();
  billing.outcome.replaceState(outcome);
  await pressButton(BUY_LABEL);
  return billing;
}

describe('content', () => {
  test('names the section that led to it', async () => {
    await openUnlock();

    expect(
      screen.getByText(t('unlock.lockedName', { name: lockedSection.title })),
    ).toBeOnTheScreen();
  });

  test('names the poems of that section', async () => {
    await openUnlock();

    expect(screen.getByLabelText(/باب سوم.*، ماهی عاشق، قدر دوست قدیمی$/)).toBeOnTheScreen();
  });

  test('lists the couplet meanings', async () => {
    await openUnlock();

    expect(screen.getByText(/معنی هر بیت/)).toBeOnTheScreen();
  });

  test('counts the locked poems and couplets of the package', async () => {
    await openUnlock();

    expect(screen.getByText('۱۱ شعر، ۴۸ بیت')).toBeOnTheScreen();
  });

  test.each([
    [1, bookPackage],
    [0, sampleBook],
  ])('lists recitations only when the package has them: %i', async (expectedCount, testPackage) => {
    await openUnlock('success', testPackage);

    expect(screen.queryAllByText(t('unlock.recitationsDetail'))).toHaveLength(expectedCount);
  });
});

describe('content for a poem', () => {
  beforeEach(async () => {
    await renderApp({ storedData: { favorites: [createPoemFavorite(lockedPoem)] } });
    await pressButton(t('favorites.title'));
    await pressButton(lockedPoem.name);
  });

  test('names that poem', () => {
    expect(screen.getByText(t('unlock.lockedName', { name: 'ماهی عاشق' }))).toBeOnTheScreen();
  });

  test('lists only the other poems of its section', () => {
    expect(screen.getByLabelText(/در مهر و دوستی، قدر دوست قدیمی$/)).toBeOnTheScreen();
  });
});

test('counts the poems that it does not name', async () => {
  const testPackage = createTestBook({ poemCount: 7, coupletCount: 1 });
  const section = { ...testPackage.sections[0], isFree: false };
  await renderApp({ book: { ...testPackage, sections: [section] } });

  await pressButton(section.title);

  expect(screen.getByText('و ۳ شعر دیگر')).toBeOnTheScreen();
});

test('finds a purchase made elsewhere when it opens', async () => {
  const { billing } = await renderApp();
  billing.purchase.replaceState('owned');

  await pressButton(lockedSection.title);

  expect(screen.getByText(t('unlock.successMessage'))).toBeOnTheScreen();
});

describe('offline', () => {
  async function openUnlockOffline() {
    const services = createFakeServices();
    services.connection.replaceState('offline');
    await renderApp({ services });
    await pressButton(lockedSection.title);
    return services.connection;
  }

  test('asks for a connection', async () => {
    await openUnlockOffline();

    expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.messages.offline'));
  });

  test('fetches the price when the connection returns', async () => {
    const connection = await openUnlockOffline();

    await emitEvent(() => connection.replaceState('wifi'));

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('price', () => {
  test('is busy while loading', async () => {
    await openUnlock('timeout');

    expect(getButton(t('unlock.priceLoading'))).toBeBusy();
  });

  test.each(['unavailable', 'error', 'timeout'] as const)(
    'is unavailable on %s',
    async (outcome) => {
      await openUnlock(outcome);

      await advanceTimers(10_000);

      expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.messages.priceUnavailable'));
    },
  );

  test('loads on Retry', async () => {
    const billing = await openUnlock('unavailable');
    billing.outcome.replaceState('success');

    await pressButton(t('unlock.reloadPrice'));

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('purchase', () => {
  test('is busy while in progress', async () => {
    await buyWithOutcome('timeout');

    expect(getButton(t('unlock.buying'))).toBeBusy();
  });

  test('changes nothing when cancelled', async () => {
    await buyWithOutcome('cancelled');

    expect(getButton(BUY_LABEL)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['pending', t('unlock.messages.pending')],
    ['unavailable', t('unlock.messages.buyUnavailable')],
    ['error', t('unlock.messages.buyUnavailable')],
  ] as const)('explains the outcome %s', async (outcome, expectedMessage) => {
    await buyWithOutcome(outcome);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('that was pending unlocks when the app next becomes active', async () => {
    const billing = await buyWithOutcome('pending');
    billing.purchase.replaceState('owned');

    await setAppState('active');

    expect(screen.getByText(t('unlock.successMessage'))).toBeOnTheScreen();
  });

  test('shows the success state', async () => {
    await buyWithOutcome('success');

    expect(screen.getByText(t('unlock.successMessage'))).toBeOnTheScreen();
  });

  test('continues to the requested section after 2 s', async () => {
    await buyWithOutcome('success');

    await advanceTimers(2000);

    expect(getButton(formatPoemName(lockedPoem))).toBeOnTheScreen();
  });

  test('leaves no Unlock in the back stack', async () => {
    await openUnlock();
    await completePurchase();

    await pressButton(t('common.back'));

    expect(screen.getByRole('heading', { name: t('home.contents') })).toBeOnTheScreen();
  });
});

test('Restore without a purchase shows the no-purchase message', async () => {
  await openUnlock();

  await pressButton(t('unlock.restore'));

  expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.messages.nothingToRestore'));
});

test('a Restore without a response enables Buy within 30 s', async () => {
  const billing = await openUnlock();
  billing.outcome.replaceState('timeout');
  await pressButton(t('unlock.restore'));

  await advanceTimers(30_000);

  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('Settings does not repeat a failure that Unlock has shown', async () => {
  await buyWithOutcome('unavailable');
  await pressButton(t('common.close'));

  await pressButton(t('settings.title'));

  expect(screen.queryByText(t('unlock.messages.buyUnavailable'))).toBeNull();
});

test('the release Billing grants nothing', async () => {
  await renderApp({ services: { ...createFakeServices(), billing: unavailableBilling } });
  await pressButton(lockedSection.title);

  await pressButton(t('unlock.restore'));

  expect(await readStoredValue('entitlement')).toBeUndefined();
});
