import { getDiscardAction, getPrimaryAction } from '@/lib/downloads/download-actions';

test.each([
  ['downloading', 'pause'],
  ['paused', 'resume'],
  ['failed', 'retry'],
  ['queued', 'pause'],
  ['waitingForWifi', 'pause'],
  ['waitingForConnection', 'pause'],
  ['done', null],
] as const)('the primary action of a %s download with bytes is %s', (status, expectedAction) => {
  expect(getPrimaryAction(status, 1)).toBe(expectedAction);
});

test('the primary action of a queued download without bytes is cancel', () => {
  expect(getPrimaryAction('queued', 0)).toBe('cancel');
});

test.each([
  ['none', null],
  ['downloading', null],
  ['paused', 'cancel'],
  ['failed', 'cancel'],
  ['done', 'delete'],
] as const)('the discard action for the status %s is %s', (status, expectedAction) => {
  expect(getDiscardAction(status)).toBe(expectedAction);
});
