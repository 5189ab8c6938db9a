import { useEffect, useState } from 'react';

/** Returns `initialValue` for `timeoutMs` after mounting, and null from then on. */
export function useTemporaryValue<Value>(
  initialValue: Value | null,
  timeoutMs: number,
): Value | null {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setValue(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs]);

  return value;
}
