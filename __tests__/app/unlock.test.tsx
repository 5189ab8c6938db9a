import { screen } from '@testing-library/react-native';
import { sampleBook } from '@/__tests__/support/books';
import {
  advanceTimers,
  createFakeServices,
  readStoredValue,
  renderApp,
  setAppState,
} from '@/__tests__/support/render-app';
import { bookPackage, lockedPoem, lockedSection } from '@/__tests__/support/sample-content';
import { BUY_LABEL, completePurchase, getButton, pressButton } from '@/__tests__/support/screen';
import { CONTINUE_DELAY_MS } from '@/components/unlock/PurchaseSuccess';
import type { BillingOutcome } from '@/dev/stand-ins/fake-billing';
import { PRICE_TIMEOUT_MS } from '@/lib/billing/purchase-controller';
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
      screen.getByText(t('unlock.section', { section: lockedSection.title })),
    ).toBeOnTheScreen();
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

describe('price', () => {
  test('is busy while loading', async () => {
    await openUnlock('timeout');

    expect(getButton(t('unlock.priceLoading'))).toBeBusy();
  });

  test.each(['unavailable', 'error', 'timeout'] as const)(
    'is unavailable on %s',
    async (outcome) => {
      await openUnlock(outcome);

      await advanceTimers(PRICE_TIMEOUT_MS);

      expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.outcome.priceUnavailable'));
    },
  );

  test('loads on Retry', async () => {
    const billing = await openUnlock('unavailable');
    billing.outcome.replaceState('success');

    await pressButton(t('common.retry'));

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
    ['pending', t('unlock.outcome.pending')],
    ['unavailable', t('unlock.outcome.unavailable')],
    ['error', t('unlock.outcome.unavailable')],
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

  test('continues to the requested section after the success state', async () => {
    await buyWithOutcome('success');
    expect(screen.getByText(t('unlock.successMessage'))).toBeOnTheScreen();

    await advanceTimers(CONTINUE_DELAY_MS);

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

  expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.outcome.notOwned'));
});

test('the release Billing reports the store as unavailable and grants nothing', async () => {
  await renderApp({ services: { ...createFakeServices(), billing: unavailableBilling } });
  await pressButton(lockedSection.title);

  await pressButton(t('unlock.restore'));

  expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.outcome.unavailable'));
  expect(await readStoredValue('entitlement')).toBeUndefined();
});
