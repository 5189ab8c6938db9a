import {
  createPurchaseHarness,
  delayResponse,
  OWNED_RESULT,
} from '@/__tests__/support/purchase-harness';
import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import { getRunningOperation } from '@/lib/billing/purchase-state';
import { reportError } from '@/lib/errors/report-error';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('the entitlement', () => {
  test('stores the token of a purchase', async () => {
    const { entitlement, controller } = createPurchaseHarness();

    await controller.runOperation('buy');

    expect(entitlement.getState()).toMatchObject({
      full: true,
      purchaseToken: 'fake-purchase-token',
    });
  });

  describe.each(['pending', 'cancelled', 'unavailable'] as const)('survives %s', (status) => {
    test('from a check', async () => {
      const { billing, entitlement, controller } = createPurchaseHarness(FULL_ENTITLEMENT);
      billing.currentEntitlement = async () => ({ status });

      await controller.verifyEntitlement();

      expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
    });

    test.each(['buy', 'restore'] as const)('from %s', async (operation) => {
      const { billing, entitlement, controller } = createPurchaseHarness(FULL_ENTITLEMENT);
      billing[operation] = async () => ({ status });
      billing.outcome.replaceState('unavailable');

      await controller.runOperation(operation);

      expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
    });
  });

  test('survives a rejected check', async () => {
    const { billing, entitlement, controller } = createPurchaseHarness(FULL_ENTITLEMENT);
    billing.outcome.replaceState('error');

    await controller.verifyEntitlement();

    expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
  });

  test('survives an offline Restore', async () => {
    const { entitlement, controller } = createPurchaseHarness(FULL_ENTITLEMENT);
    controller.setIsOnline(false);

    await controller.runOperation('restore');

    expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
  });

  test('is revoked by a Restore that finds no purchase', async () => {
    const { entitlement, controller } = createPurchaseHarness(FULL_ENTITLEMENT);

    await controller.runOperation('restore');

    expect(entitlement.getState()).toMatchObject({ full: false, purchaseToken: null });
  });

  test('is not written when a check finds no purchase and none is stored', async () => {
    const { entitlement, controller } = createPurchaseHarness();

    await controller.verifyEntitlement();

    expect(entitlement.getState().verifiedAt).toBeNull();
  });

  test('is granted by a Buy during which a check reported pending', async () => {
    const { billing, entitlement, controller } = createPurchaseHarness();
    billing.buy = delayResponse(OWNED_RESULT, 1000);
    billing.purchase.replaceState('pending');
    controller.runOperation('buy');
    await controller.verifyEntitlement();

    await jest.runAllTimersAsync();

    expect(entitlement.getState().full).toBe(true);
  });

  test('survives a slow check that started before the purchase', async () => {
    const { billing, entitlement, controller } = createPurchaseHarness();
    billing.currentEntitlement = delayResponse({ status: 'notOwned' }, 1000);
    controller.verifyEntitlement();

    await controller.runOperation('buy');
    await jest.runAllTimersAsync();

    expect(entitlement.getState().full).toBe(true);
  });

  test.each(['buy', 'restore'] as const)(
    'is granted by %s after its timeout',
    async (operation) => {
      const { billing, entitlement, controller } = createPurchaseHarness();
      billing[operation] = delayResponse(OWNED_RESULT, 60 * 60_000);

      controller.runOperation(operation);
      await jest.runAllTimersAsync();

      expect(entitlement.getState().purchaseToken).toBe('late-token');
    },
  );
});

describe('an operation', () => {
  test('buys once on a double tap', async () => {
    const { billing, controller } = createPurchaseHarness();
    const buy = jest.spyOn(billing, 'buy');

    await Promise.all([controller.runOperation('buy'), controller.runOperation('buy')]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('logs a rejection', async () => {
    const { billing, controller } = createPurchaseHarness();
    const error = new Error('Billing client is disconnected');
    billing.restore = () => Promise.reject(error);

    await controller.runOperation('restore');

    expect(reportError).toHaveBeenCalledWith('call Billing.restore', error);
  });

  test.each([
    ['buy', 599, 'running'],
    ['buy', 600, 'unavailable'],
    ['restore', 24, 'running'],
    ['restore', 25, 'unavailable'],
  ] as const)('%s without a response for %i s is %s', async (name, seconds, expectedStatus) => {
    const { billing, controller } = createPurchaseHarness();
    billing.outcome.replaceState('timeout');
    controller.runOperation(name);

    await jest.advanceTimersByTimeAsync(seconds * 1000);

    expect(controller.getState().operation).toEqual({ name, status: expectedStatus });
  });

  test('keeps running when its screen closes', () => {
    const { billing, controller } = createPurchaseHarness();
    billing.outcome.replaceState('timeout');
    const detachView = controller.attachView();
    controller.runOperation('buy');

    detachView();

    expect(getRunningOperation(controller.getState())).toBe('buy');
  });

  test('keeps running when an earlier Restore responds late', async () => {
    const { billing, controller } = createPurchaseHarness();
    billing.restore = delayResponse({ status: 'notOwned' }, 60_000);
    billing.outcome.replaceState('timeout');
    controller.runOperation('restore');
    await jest.advanceTimersByTimeAsync(30_000);
    controller.runOperation('buy');

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getRunningOperation(controller.getState())).toBe('buy');
  });

  test('keeps running when a check finds no change', async () => {
    const { billing, controller } = createPurchaseHarness();
    billing.buy = delayResponse(OWNED_RESULT, 1000);
    controller.runOperation('buy');

    await controller.verifyEntitlement();

    expect(getRunningOperation(controller.getState())).toBe('buy');
  });
});

test('pollEntitlement sends no check while one is in flight', async () => {
  const { billing, controller } = createPurchaseHarness();
  billing.outcome.replaceState('timeout');
  const currentEntitlement = jest.spyOn(billing, 'currentEntitlement');

  controller.pollEntitlement();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(currentEntitlement).toHaveBeenCalledTimes(1);
});

test('pollEntitlement continues after a check without a response', async () => {
  const { billing, entitlement, controller } = createPurchaseHarness();
  billing.purchase.replaceState('owned');
  jest.spyOn(billing, 'currentEntitlement').mockReturnValueOnce(new Promise(() => {}));

  controller.pollEntitlement();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(entitlement.getState().full).toBe(true);
});

test('the late failure of an earlier price request keeps the current price', async () => {
  const { billing, controller } = createPurchaseHarness();
  jest.spyOn(billing, 'getPrice').mockImplementationOnce(delayResponse(null, 5000));
  controller.loadPrice();
  await controller.loadPrice();

  await jest.runAllTimersAsync();

  expect(controller.getState().price).toBe('4.99 دلار');
});

test('loadPrice applies a price that arrives after its timeout', async () => {
  const { billing, controller } = createPurchaseHarness();
  billing.getPrice = delayResponse('5 دلار', 60_000);

  controller.loadPrice();
  await jest.runAllTimersAsync();

  expect(controller.getState().price).toBe('5 دلار');
});
