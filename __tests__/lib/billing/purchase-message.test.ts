import {
  createPurchaseHarness,
  delayResponse,
  OWNED_RESULT,
} from '@/__tests__/support/purchase-harness';
import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import {
  getPaymentNotice,
  getResultMessage,
  getUnlockMessage,
} from '@/lib/billing/purchase-message';

jest.useFakeTimers();

describe('Buy', () => {
  test.each([
    ['cancelled', null],
    ['pending', 'pending'],
    ['notOwned', 'declined'],
    ['unavailable', 'buyUnavailable'],
  ] as const)('with the status %s shows %s', async (status, expectedMessage) => {
    const { billing, controller } = createPurchaseHarness();
    billing.buy = async () => ({ status });

    await controller.runOperation('buy');

    expect(getResultMessage(controller.getState())).toBe(expectedMessage);
  });

  test.each([
    ['pending', 'pending'],
    ['owned', null],
  ] as const)('that fails with a %s payment shows %s', async (purchase, expectedMessage) => {
    const { billing, controller } = createPurchaseHarness();
    billing.buy = async () => ({ status: 'unavailable' });
    billing.purchase.replaceState(purchase);

    await controller.runOperation('buy');

    expect(getResultMessage(controller.getState())).toBe(expectedMessage);
  });
});

describe('Restore', () => {
  test.each(['unavailable', 'error', 'timeout'] as const)(
    'reports its own failure within 30 s on %s',
    async (outcome) => {
      const { billing, controller } = createPurchaseHarness();
      billing.outcome.replaceState(outcome);

      controller.runOperation('restore');
      await jest.advanceTimersByTimeAsync(30_000);

      expect(getResultMessage(controller.getState())).toBe('restoreUnavailable');
    },
  );

  test.each([
    [OWNED_RESULT, 'restored'],
    [{ status: 'notOwned' }, 'nothingToRestore'],
    [{ status: 'cancelled' }, null],
  ] as const)('replaces its failure on the late response %j', async (result, expectedMessage) => {
    const { billing, controller } = createPurchaseHarness();
    billing.restore = delayResponse(result, 60_000);

    controller.runOperation('restore');
    await jest.runAllTimersAsync();

    expect(getResultMessage(controller.getState())).toBe(expectedMessage);
  });

  test.each([
    ['owned', 'notOwned'],
    ['notOwned', 'owned'],
  ] as const)('drops its result %s when a check finds %s', async (purchase, nextPurchase) => {
    const { billing, controller } = createPurchaseHarness();
    billing.purchase.replaceState(purchase);
    await controller.runOperation('restore');
    billing.purchase.replaceState(nextPurchase);

    await controller.verifyEntitlement();

    expect(getResultMessage(controller.getState())).toBeNull();
  });

  test('names the connection while offline', async () => {
    const { controller } = createPurchaseHarness();
    controller.setIsOnline(false);

    await controller.runOperation('restore');

    expect(getResultMessage(controller.getState())).toBe('offline');
  });

  test('drops an offline failure when the connection returns', async () => {
    const { controller } = createPurchaseHarness();
    controller.setIsOnline(false);
    await controller.runOperation('restore');

    controller.setIsOnline(true);

    expect(getResultMessage(controller.getState())).toBeNull();
  });
});

describe('a pending payment', () => {
  test('survives a slow check that started before it', async () => {
    const { billing, controller, startPendingPayment } = createPurchaseHarness();
    billing.currentEntitlement = delayResponse({ status: 'notOwned' }, 1000);
    controller.verifyEntitlement();

    await startPendingPayment();
    await jest.runAllTimersAsync();

    expect(getResultMessage(controller.getState())).toBe('pending');
  });

  test('is mentioned with the connection while offline', async () => {
    const { controller, startPendingPayment } = createPurchaseHarness();
    await startPendingPayment();

    controller.setIsOnline(false);

    expect(getUnlockMessage(controller.getState())).toBe('pendingOffline');
  });

  test('is not mentioned to an owner of the full version', async () => {
    const { controller, startPendingPayment } = createPurchaseHarness(FULL_ENTITLEMENT);

    await startPendingPayment();

    expect(getResultMessage(controller.getState())).toBeNull();
  });
});

describe('a declined payment', () => {
  async function declinePayment(harness = createPurchaseHarness()) {
    await harness.startPendingPayment();
    harness.billing.purchase.replaceState('notOwned');
    await harness.controller.verifyEntitlement();
    return harness;
  }

  test('is still reported after another check', async () => {
    const { controller } = await declinePayment();

    await controller.verifyEntitlement();

    expect(getResultMessage(controller.getState())).toBe('declined');
  });

  test('is no longer reported after its view is detached', async () => {
    const harness = createPurchaseHarness();
    const detachView = harness.controller.attachView();
    const { controller } = await declinePayment(harness);

    detachView();

    expect(getResultMessage(controller.getState())).toBeNull();
  });

  test('is not reported by a view that is attached later', async () => {
    const { controller } = await declinePayment();

    controller.attachView();

    expect(getResultMessage(controller.getState())).toBeNull();
  });

  test('does not hide a later failure to load the price', async () => {
    const { billing, controller } = await declinePayment();
    billing.getPrice = async () => null;

    await controller.loadPrice();

    expect(getUnlockMessage(controller.getState())).toBe('priceUnavailable');
  });

  test('is no longer reported after the next Buy', async () => {
    const { billing, controller } = await declinePayment();
    billing.outcome.replaceState('cancelled');

    await controller.runOperation('buy');

    expect(getResultMessage(controller.getState())).toBeNull();
  });
});

test.each([
  ['pending', 'owned', 'approved'],
  ['pending', 'declined', 'declined'],
  ['pending', 'pending', null],
  ['notOwned', 'pending', null],
  ['notOwned', 'owned', null],
  ['owned', 'notOwned', null],
] as const)(
  'getPaymentNotice from %s to %s is %s',
  (previousOwnership, ownership, expectedMessage) => {
    const state = createPurchaseHarness().controller.getState();

    expect(
      getPaymentNotice({ ...state, ownership }, { ...state, ownership: previousOwnership }),
    ).toBe(expectedMessage);
  },
);
