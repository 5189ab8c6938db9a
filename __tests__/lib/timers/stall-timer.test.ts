import { createStallTimer } from '@/lib/timers/stall-timer';

jest.useFakeTimers();

test('the stall timer fires once per restart', () => {
  const onTimeout = jest.fn();
  createStallTimer(onTimeout).restart();
  jest.advanceTimersByTime(100_000);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('a stopped stall timer does not fire', () => {
  const onTimeout = jest.fn();
  const timer = createStallTimer(onTimeout);
  timer.restart();
  timer.stop();
  jest.advanceTimersByTime(100_000);
  expect(onTimeout).not.toHaveBeenCalled();
});
