export const DOUBLE_TAP_INTERVAL_MS = 350;
/** In dp. Half a touch target, so the centers of two adjacent controls are different points. */
const DOUBLE_TAP_DISTANCE = 22;

export interface Press {
  /** Identifies the control together with its current action. */
  actionId: string;
  x: number;
  y: number;
  timeMs: number;
}

/**
 * Returns a predicate that rejects the second press of a double tap when the first has put another
 * control, or another action of the same control, at that point.
 */
export function createDoubleTapFilter(): (press: Press) => boolean {
  let acceptedPress: Press | null = null;

  return (press) => {
    if (
      acceptedPress &&
      acceptedPress.actionId !== press.actionId &&
      isDoubleTap(acceptedPress, press)
    ) {
      return false;
    }
    acceptedPress = press;
    return true;
  };
}

function isDoubleTap(first: Press, second: Press): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.timeMs - first.timeMs <= DOUBLE_TAP_INTERVAL_MS && distance <= DOUBLE_TAP_DISTANCE;
}
