import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';
import { createFakeBilling } from '@/dev/stand-ins/fake-billing';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { createPurchaseController } from '@/lib/billing/purchase-controller';
import { createValueStore } from '@/lib/store/store';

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
  jest.useFakeTimers();
  const { billing, entitlement, controller } = createHarness();
  billing.currentEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, { status: 'notOwned' }));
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
