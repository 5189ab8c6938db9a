import { createDoubleTapFilter } from '@/lib/input/double-tap-filter';

const firstPress = { actionId: 'undo', x: 100, y: 500, timeMs: 1000 };
const secondPress = { actionId: 'delete', x: 106, y: 492, timeMs: 1350 };

test.each([
  ['rejects another action at nearly the same point within 350 ms', {}, false],
  ['accepts a repeated press of the same action', { actionId: 'undo' }, true],
  ['accepts another action after 350 ms', { timeMs: 1351 }, true],
  ['accepts a quick press on the adjacent control', { x: 144 }, true],
  ['accepts a quick press on the control below', { y: 544 }, true],
])('the filter %s', (_title, changes, expectedResult) => {
  const acceptPress = createDoubleTapFilter();
  acceptPress(firstPress);

  expect(acceptPress({ ...secondPress, ...changes })).toBe(expectedResult);
});

test('a rejected press does not extend the interval', () => {
  const acceptPress = createDoubleTapFilter();
  acceptPress(firstPress);
  acceptPress(secondPress);

  expect(acceptPress({ ...secondPress, actionId: 'other', timeMs: 1400 })).toBe(true);
});
