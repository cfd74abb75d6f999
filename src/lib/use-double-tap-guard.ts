import { useEffect, useState } from 'react';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns true just after the component mounts. A button that appears where another was tapped
 * ignores presses for that time, so that it does not receive the second tap of a double tap.
 */
export function useDoubleTapGuard(): boolean {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isActive;
}
