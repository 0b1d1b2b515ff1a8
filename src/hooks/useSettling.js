import { useEffect, useState } from "react";

const SETTLING_MS = 400;

/**
 * For an action that removes its row. The next row slides under the finger, so its buttons rest
 * for a moment, or a double tap would act on something unread. Gives `[isSettling, action]`.
 */
export function useSettling(action, { atFirst = false } = {}) {
  const [isSettling, setIsSettling] = useState(atFirst);
  useEffect(() => {
    if (!isSettling) return undefined;
    const timeout = setTimeout(() => setIsSettling(false), SETTLING_MS);
    return () => clearTimeout(timeout);
  }, [isSettling]);

  function act(...args) {
    setIsSettling(true);
    return action(...args);
  }
  return [isSettling, act];
}
