import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import { createFakeBilling } from '@/dev/stand-ins/fake-billing';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import type { BillingResult } from '@/lib/billing/billing';
import { createPurchaseController, OWNERSHIP_TIMEOUT_MS } from '@/lib/billing/purchase-controller';
import { createValueStore } from '@/lib/store/store';

jest.useFakeTimers();

function respondLateWithNotOwned() {
  return new Promise<BillingResult>((resolve) => setTimeout(resolve, 1000, { status: 'notOwned' }));
}

function createHarness(initialEntitlement = FREE_ENTITLEMENT) {
  const billing = createFakeBilling();
  const entitlement = createValueStore(initialEntitlement);
  return { billing, entitlement, controller: createPurchaseController(billing, entitlement) };
}

test('a double tap buys once', async () => {
  const { billing, controller } = createHarness();
  const buy = jest.spyOn(billing, 'buy');

  await Promise.all([controller.runOperation('buy'), controller.runOperation('buy')]);

  expect(buy).toHaveBeenCalledTimes(1);
});

test('a purchase stores its token', async () => {
  const { entitlement, controller } = createHarness();

  await controller.runOperation('buy');

  expect(entitlement.getState()).toMatchObject({
    full: true,
    purchaseToken: 'fake-purchase-token',
  });
});

test.each(['unavailable', 'error'] as const)(
  'verifyEntitlement keeps the stored value on %s',
  async (outcome) => {
    const { billing, entitlement, controller } = createHarness(FULL_ENTITLEMENT);
    billing.outcome.replaceState(outcome);

    await controller.verifyEntitlement();

    expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
  },
);

test('a slow check does not undo a purchase made since it started', async () => {
  const { billing, entitlement, controller } = createHarness();
  billing.currentEntitlement = respondLateWithNotOwned;
  controller.verifyEntitlement();

  await controller.runOperation('buy');
  await jest.runAllTimersAsync();

  expect(entitlement.getState().full).toBe(true);
});

test('a declined payment is no longer pending after the next check', async () => {
  const { billing, controller } = createHarness();
  billing.outcome.replaceState('pending');
  await controller.runOperation('buy');
  billing.purchase.replaceState('notOwned');

  await controller.verifyEntitlement();

  expect(controller.isPaymentPending.getState()).toBe(false);
});

test('a slow check does not clear a payment that became pending since it started', async () => {
  const { billing, controller } = createHarness();
  billing.outcome.replaceState('pending');
  billing.currentEntitlement = respondLateWithNotOwned;
  controller.verifyEntitlement();

  await controller.runOperation('buy');
  await jest.runAllTimersAsync();

  expect(controller.isPaymentPending.getState()).toBe(true);
});

test('an operation without an answer ends as unavailable after the timeout', async () => {
  const { billing, controller } = createHarness();
  billing.outcome.replaceState('timeout');
  const statusPromise = controller.runOperation('restore');

  await jest.advanceTimersByTimeAsync(OWNERSHIP_TIMEOUT_MS);

  expect(await statusPromise).toBe('unavailable');
});
