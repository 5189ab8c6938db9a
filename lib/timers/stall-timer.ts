export const STALL_TIMEOUT_MS = 20_000;
const TICK_MS = 1000;

interface StallTimer {
  restart(): void;
  stop(): void;
}

/**
 * Calls `onTimeout` once, `getTimeoutMs()` after the last restart. It counts ticks, so time spent
 * suspended is excluded: one long timeout would fire as the app resumes, ahead of the progress
 * events of a transfer that continued in the background.
 */
export function createStallTimer(
  onTimeout: () => void,
  getTimeoutMs: () => number = () => STALL_TIMEOUT_MS,
): StallTimer {
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(intervalId);
  }

  function restart(): void {
    stop();
    let elapsedMs = 0;
    intervalId = setInterval(() => {
      elapsedMs += TICK_MS;
      if (elapsedMs < getTimeoutMs()) return;
      stop();
      onTimeout();
    }, TICK_MS);
  }

  return { restart, stop };
}
