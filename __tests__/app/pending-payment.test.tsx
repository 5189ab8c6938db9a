import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { lockedSection } from '@/__tests__/support/sample-content';
import { BUY_LABEL, getButton, pressButton } from '@/__tests__/support/screen';
import type { FakeBilling } from '@/dev/stand-ins/fake-billing';
import { t } from '@/locales/i18n';

let billing: FakeBilling;

beforeEach(async () => {
  ({ billing } = await renderApp());
  await pressButton(lockedSection.title);
  billing.outcome.replaceState('pending');
  await pressButton(BUY_LABEL);
});

async function settlePayment(status: 'owned' | 'notOwned') {
  billing.purchase.replaceState(status);
  await advanceTimers(3000);
}

test('a pending payment disables Buy', () => {
  expect(getButton(t('unlock.buyWithoutPrice'))).toBeDisabled();
});

test('a pending payment unlocks within 3 s of its approval', async () => {
  await settlePayment('owned');

  expect(screen.getByText(t('unlock.successMessage'))).toBeOnTheScreen();
});

test('a pending payment is reported once within 3 s of being declined', async () => {
  await settlePayment('notOwned');

  expect(screen.getByRole('alert')).toHaveTextContent(t('unlock.messages.declined'));
});

test('a pending payment enables Buy when declined', async () => {
  await settlePayment('notOwned');

  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('a pending payment is no longer polled after it has settled', async () => {
  await settlePayment('notOwned');
  const currentEntitlement = jest.spyOn(billing, 'currentEntitlement');

  await advanceTimers(30_000);

  expect(currentEntitlement).not.toHaveBeenCalled();
});

test.each([
  ['owned', t('unlock.messages.approved')],
  ['notOwned', t('unlock.messages.declined')],
] as const)(
  'a pending payment shows a notice on another screen when it becomes %s',
  async (status, expectedText) => {
    await pressButton(t('common.close'));

    await settlePayment(status);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  },
);
